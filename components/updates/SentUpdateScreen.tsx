import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Notice,
  QueryView,
  ReasonSheet,
  Screen,
  Sheet,
  showSuccess,
  Text,
  useAction,
  useFormat,
  useNow,
  useRoom,
  type RouteProps,
} from '@/components/common';
import { FormattedText } from '@/components/knowledge';
import {
  api,
  useGetSentUpdateQuery,
  useSendUpdateReminderMutation,
  useWithdrawUpdateMutation,
  type Update,
} from '@/services/api';
import { useAppDispatch } from '@/store';

import { ReceiptList } from './ReceiptList';
import { getDoneCount } from './recipients';
import { SentUpdateCard } from './SentUpdateCard';

/** The server ignores a second reminder within this time. */
const MIN_REMINDER_INTERVAL_MS = 10 * 60_000;

function ReminderFooter({ update, missingCount }: { update: Update; missingCount: number }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useNow();
  const [sendReminder] = useSendUpdateReminderMutation();
  const reminding = useAction(async () => {
    await sendReminder({ updateId: update.id }).unwrap();
    showSuccess(t('updates.sent.reminderSent'));
  });
  return (
    <>
      {update.remindedAt && (
        <Text variant="caption" className="text-center">
          {t('updates.sent.lastReminder', { time: formatDateTime(update.remindedAt) })}
        </Text>
      )}
      <Button
        label={t('updates.sent.remind', { count: missingCount })}
        icon="bell-ring-outline"
        isDisabled={update.remindedAt !== undefined && now - Date.parse(update.remindedAt) < MIN_REMINDER_INTERVAL_MS}
        isLoading={reminding.isRunning}
        onPress={reminding.run}
      />
    </>
  );
}

function MessageSheet({ update, onClose }: { update: Update; onClose: () => void }) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const [withdrawUpdate] = useWithdrawUpdateMutation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const withdrawButton = (
    <Button label={t('updates.sent.withdraw')} variant="danger" onPress={() => setIsWithdrawing(true)} />
  );
  return (
    <Sheet title={pickText(update.title)} footer={!update.withdrawnAt && withdrawButton} onClose={onClose}>
      <FormattedText source={pickText(update.body)} />
      {isWithdrawing && (
        <ReasonSheet
          title={t('updates.sent.withdraw')}
          subtitle={t('updates.sent.withdrawHint')}
          submitLabel={t('updates.sent.withdraw')}
          onClose={() => setIsWithdrawing(false)}
          onSubmit={async (reason) => {
            await withdrawUpdate({ updateId: update.id, updateWithdrawalInput: { reason } }).unwrap();
            onClose();
            showSuccess(t('updates.sent.withdrawn'));
          }}
        />
      )}
    </Sheet>
  );
}

export function SentUpdateScreen({ route }: RouteProps<{ updateId: string }>) {
  const { updateId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const polling = useRoom(`update:${updateId}`, () => dispatch(api.util.invalidateTags(['SentUpdates'])));
  const query = useGetSentUpdateQuery({ updateId }, polling);
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  const update = query.currentData;
  const missingCount = update && !update.withdrawnAt ? update.recipientCount - getDoneCount(update) : 0;
  const openMessage = () => setIsMessageOpen(true);

  return (
    <Screen
      title={t('updates.update')}
      isScrollable={false}
      actions={
        update && <IconButton label={t('updates.sent.showMessage')} icon="text-box-outline" onPress={openMessage} />
      }
      footer={update && missingCount > 0 && <ReminderFooter update={update} missingCount={missingCount} />}
    >
      <QueryView query={query} skeleton="detail">
        {(shownUpdate) => (
          <ReceiptList
            {...polling}
            update={shownUpdate}
            header={
              <>
                <SentUpdateCard update={shownUpdate} onPress={openMessage} />
                {shownUpdate.withdrawalReason && (
                  <Notice tone="neutral" title={t('updates.sent.withdrawn')} message={shownUpdate.withdrawalReason} />
                )}
              </>
            }
          />
        )}
      </QueryView>
      {isMessageOpen && update && <MessageSheet update={update} onClose={() => setIsMessageOpen(false)} />}
    </Screen>
  );
}
