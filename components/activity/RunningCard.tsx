import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text, useFormat, useNow } from '@/components/common';
import { WorkHeading } from '@/components/planner';

import { MINUTE_MS } from './periods';
import type { RunningActivity } from './runningActivity';

export function RunningCard({ running, onFinish }: { running: RunningActivity; onFinish?: () => void }) {
  const { t } = useTranslation();
  const { formatDuration, formatDateTime } = useFormat();
  const minutes = Math.max(0, Math.floor((useNow() - Date.parse(running.start)) / MINUTE_MS));
  return (
    <View className="gap-3 rounded-2xl bg-success-soft p-3.5">
      <WorkHeading activityTypeId={running.activityTypeId} subtitle={running.cropLabel} />
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="grow">
          <Text variant="title" color="success" isTabular>
            {minutes === 0 ? t('common.duration.minutes', { minutes }) : formatDuration(minutes)}
          </Text>
          <Text variant="caption">{t('activity.runningSince', { time: formatDateTime(running.start) })}</Text>
        </View>
        {onFinish && <Button label={t('activity.finish')} icon="stop" variant="secondary" onPress={onFinish} />}
      </View>
    </View>
  );
}
