import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Tag, Text, useFormat, useToday } from '@/components/common';
import type { ReviewList } from '@/services/api';
import { joinParts } from '@/utils/text';

type ProgressProps = Pick<ReviewList, 'status' | 'dueOn' | 'itemCount' | 'doneCount' | 'skippedCount'>;

function StatusTag({ status, dueOn, itemCount, doneCount, skippedCount }: ProgressProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const today = useToday();
  if (status === 'cancelled') return <Tag label={t('reviewLists.cancelled')} />;
  if (doneCount + skippedCount === itemCount)
    return <Tag label={t('reviewLists.completed')} tone="success" icon="check" />;
  if (!dueOn) return null;
  if (dueOn < today)
    return (
      <Tag label={t('reviewLists.overdue', { date: formatDate(dueOn) })} tone="danger" icon="alert-circle-outline" />
    );
  return (
    <Tag
      label={t('reviewLists.due', { date: formatDay(dueOn) })}
      tone={dueOn === today ? 'warning' : 'info'}
      icon="calendar-outline"
    />
  );
}

export function ListProgress(props: ProgressProps) {
  const { t } = useTranslation();
  const { itemCount, doneCount, skippedCount } = props;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" isTabular>
          {joinParts(
            t('reviewLists.progress', { doneCount, itemCount }),
            skippedCount > 0 && t('reviewLists.skippedCount', { skippedCount }),
          )}
        </Text>
        <StatusTag {...props} />
      </View>
      <ProgressBar value={doneCount + skippedCount} total={itemCount} />
    </View>
  );
}
