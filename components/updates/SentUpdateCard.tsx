import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Tag, Text, useAreas, useColleagues, useFormat } from '@/components/common';
import type { Update } from '@/services/api';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { getDoneCount } from './recipients';

/** A sent update's title, audience and progress. */
export function SentUpdateCard({ update, onPress }: { update: Update; onPress?: () => void }) {
  const { t } = useTranslation();
  const { pickText, formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const { getAreaName } = useAreas();
  const isOwn = update.senderId === useProfile().member.id;
  const progress = { doneCount: getDoneCount(update), total: update.recipientCount };
  const audience = joinParts(
    update.targetRoles.map((role) => t(`common.roles.${role}`)).join(', '),
    update.targetAreaIds.map(getAreaName).join(', '),
  );
  return (
    <Card className="gap-2.5" onPress={onPress}>
      <View>
        <Text variant="heading">{pickText(update.title)}</Text>
        <Text variant="caption">
          {joinParts(
            !isOwn && getName(update.senderId),
            formatDateTime(update.createdAt),
            audience || t('updates.sent.everyone'),
          )}
        </Text>
      </View>
      <ProgressBar value={progress.doneCount} total={progress.total} />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" className="grow">
          {update.requiresAck ? t('updates.sent.ackProgress', progress) : t('updates.sent.readProgress', progress)}
        </Text>
        {update.replyCount > 0 && (
          <Tag label={t('updates.sent.replyCount', { count: update.replyCount })} tone="info" icon="reply" />
        )}
        {update.withdrawnAt && <Tag label={t('updates.sent.withdrawn')} />}
      </View>
    </Card>
  );
}
