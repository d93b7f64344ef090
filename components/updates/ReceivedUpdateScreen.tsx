import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  FormSheet,
  ListRow,
  Notice,
  QueryView,
  requiredText,
  Screen,
  showSuccess,
  Text,
  TextField,
  useAction,
  useForm,
  useFormat,
  yup,
  type RouteProps,
} from '@/components/common';
import { FormattedText } from '@/components/knowledge';
import {
  useAcknowledgeUpdateMutation,
  useGetReceivedUpdateQuery,
  useMarkUpdateReadMutation,
  useReplyToUpdateMutation,
  type ReceivedUpdate,
} from '@/services/api';
import { useIsOnline } from '@/store';
import { joinParts } from '@/utils/text';

import { receivedUpdates } from './queries';

const replySchema = yup.object({ reply: requiredText(2000) });

function ReplySheet({ update, onClose }: { update: ReceivedUpdate; onClose: () => void }) {
  const { t } = useTranslation();
  const [replyToUpdate] = useReplyToUpdateMutation();
  const form = useForm({
    initialValues: { reply: update.reply ?? '' },
    schema: replySchema,
    async onSubmit(updateReplyInput) {
      await replyToUpdate({ updateId: update.id, updateReplyInput }).unwrap();
      onClose();
      showSuccess(t('updates.replySent'));
    },
  });
  return (
    <FormSheet
      title={t('updates.reply')}
      subtitle={t('updates.replyHint', { name: update.senderName })}
      submitLabel={t('updates.send')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('updates.yourReply')} multiline autoFocus {...form.getField('reply')} />
    </FormSheet>
  );
}

function ResponseButtons({ update, onReply }: { update: ReceivedUpdate; onReply: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const [acknowledgeUpdate] = useAcknowledgeUpdateMutation();
  const acknowledging = useAction(async () => {
    await acknowledgeUpdate({ updateId: update.id }).unwrap();
    showSuccess(t('updates.acknowledged'));
  });
  const needsAcknowledgement = update.requiresAck && !update.ackAt;
  return (
    <>
      {update.ackAt && (
        <Notice
          tone="success"
          icon="check-circle"
          title={t('updates.acknowledged')}
          message={formatDateTime(update.ackAt)}
        />
      )}
      {!isOnline && (needsAcknowledgement || update.allowsReply) && (
        <Text variant="caption" className="text-center">
          {t('updates.needsConnection')}
        </Text>
      )}
      {needsAcknowledgement && (
        <Button
          label={t('updates.acknowledge')}
          icon="check"
          isDisabled={!isOnline}
          isLoading={acknowledging.isRunning}
          onPress={acknowledging.run}
        />
      )}
      {update.allowsReply && (
        <Button
          label={update.reply ? t('updates.changeReply') : t('updates.reply')}
          icon="reply"
          variant={needsAcknowledgement || update.reply ? 'outline' : 'primary'}
          isDisabled={!isOnline}
          onPress={onReply}
        />
      )}
    </>
  );
}

function UpdateContent({ update }: { update: ReceivedUpdate }) {
  const { t } = useTranslation();
  const { pickText, formatDateTime } = useFormat();
  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {pickText(update.title)}
        </Text>
        <ListRow
          title={update.senderName}
          subtitle={formatDateTime(update.createdAt)}
          leading={<Avatar name={update.senderName} />}
        />
      </View>
      {update.withdrawnAt && <Notice tone="neutral" message={t('updates.errors.withdrawn')} />}
      <FormattedText source={pickText(update.body)} />
      {update.repliedAt && (
        <View className="ml-10 mt-2 gap-1 rounded-2xl bg-field p-3.5">
          <Text variant="caption">{joinParts(t('updates.yourReply'), formatDateTime(update.repliedAt))}</Text>
          <Text>{update.reply}</Text>
        </View>
      )}
    </>
  );
}

export function ReceivedUpdateScreen({ route }: RouteProps<{ updateId: string }>) {
  const { updateId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useGetReceivedUpdateQuery({ updateId });
  // The Inbox's stored copy keeps the update readable offline.
  const listedUpdate = receivedUpdates.usePages({}).currentData?.find(({ id }) => id === updateId);
  const update = query.currentData ?? listedUpdate;
  const [markRead] = useMarkUpdateReadMutation();
  const [isReplying, setIsReplying] = useState(false);

  const isUnread = update !== undefined && !update.readAt && !update.withdrawnAt;
  useEffect(() => {
    if (isUnread && isOnline) void markRead({ updateId });
  }, [isUnread, isOnline, markRead, updateId]);

  const takesResponse = update && !update.withdrawnAt && (update.requiresAck || update.allowsReply);
  return (
    <Screen
      title={t('updates.update')}
      footer={takesResponse && <ResponseButtons update={update} onReply={() => setIsReplying(true)} />}
      onRefresh={query.refetch}
    >
      <QueryView query={{ ...query, currentData: update }} skeleton="detail">
        {(shownUpdate) => <UpdateContent update={shownUpdate} />}
      </QueryView>
      {isReplying && update && <ReplySheet update={update} onClose={() => setIsReplying(false)} />}
    </Screen>
  );
}
