import checkMarkButton from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import speechBalloon from '@iconify-icons/fluent-emoji-flat/speech-balloon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, List, ListRow, SegmentedControl, Text, useColleagues, useFormat } from '@/components/common';
import type { ListUpdateReceiptsApiArg, Update, UpdateReceipt } from '@/services/api';

import { updateReceipts } from './queries';

type Status = ListUpdateReceiptsApiArg['status'];

const emptyPictures = { missing: checkMarkButton, done: hourglass, replied: speechBalloon };

interface ReceiptListProps {
  update: Update;
  header: ReactNode;
  pollingInterval: number;
}

/** An update's recipients: who is missing, who has responded, and the replies. */
export function ReceiptList({ update, header, pollingInterval }: ReceiptListProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { colleagues } = useColleagues();
  const [status, setStatus] = useState<Status>(update.replyCount > 0 ? 'replied' : 'missing');
  const query = updateReceipts.usePages({ updateId: update.id, status }, { pollingInterval });

  function describeReceipt({ memberId, readAt, ackAt, repliedAt }: UpdateReceipt): string {
    const respondedAt = { missing: undefined, done: ackAt ?? readAt, replied: repliedAt }[status];
    if (respondedAt) return formatDateTime(respondedAt);
    const colleague = colleagues.find(({ id }) => id === memberId);
    if (colleague && !colleague.active) return t('updates.receipts.deactivated');
    if (colleague && !colleague.hasAccount) return t('updates.receipts.noAccount');
    return readAt ? t('updates.receipts.opened', { time: formatDateTime(readAt) }) : t('updates.receipts.notOpened');
  }

  const options: { value: Status; label: string }[] = [
    { value: 'missing', label: t('updates.receipts.missing') },
    { value: 'done', label: update.requiresAck ? t('updates.receipts.acknowledged') : t('updates.receipts.read') },
  ];
  if (update.allowsReply) options.push({ value: 'replied', label: t('updates.receipts.replies') });

  return (
    <List
      query={query}
      items={query.currentData}
      getKey={(receipt) => receipt.memberId}
      separator="line"
      header={
        <>
          {header}
          <SegmentedControl options={options} value={status} onChange={setStatus} />
        </>
      }
      empty={{ isCompact: true, picture: emptyPictures[status], title: t(`updates.receipts.empty.${status}`) }}
      renderItem={(receipt) => (
        <View>
          <ListRow
            title={receipt.displayName}
            subtitle={describeReceipt(receipt)}
            leading={<Avatar name={receipt.displayName} />}
          />
          {status === 'replied' && (
            <View className="mb-3 ml-[52px] rounded-2xl bg-field px-3.5 py-2.5">
              <Text>{receipt.reply}</Text>
            </View>
          )}
        </View>
      )}
    />
  );
}
