import checkMarkButton from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ConfirmSheet,
  IconDisc,
  List,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
  Text,
  useAction,
  useFormat,
  useMemberServices,
  useServices,
} from '@/components/common';
import { translateProblem } from '@/i18n';
import type { Problem } from '@/services/api';
import type { OutboxEntry } from '@/services/outbox';
import { useAppSelector } from '@/store';
import { joinParts } from '@/utils/text';

function EntryRow({ entry }: { entry: OutboxEntry }) {
  const { formatDateTime } = useFormat();
  return (
    <ListRow
      title={entry.summary.title}
      subtitle={joinParts(entry.summary.detail, formatDateTime(entry.createdAt))}
      leading={
        entry.failure ? (
          <IconDisc name="alert-circle-outline" tone="danger" />
        ) : (
          <IconDisc name="cloud-upload-outline" tone="info" />
        )
      }
    />
  );
}

function FailedEntryCard({
  entry,
  failure,
  onDiscard,
}: {
  entry: OutboxEntry;
  failure: Problem;
  onDiscard: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useMemberServices();
  const openEditor = useServices().features.find((feature) => feature.outboxEditors?.[entry.kind])?.outboxEditors?.[
    entry.kind
  ];
  const resending = useAction(() => outbox.resend(entry));
  return (
    <Card className="mb-3 gap-3">
      <EntryRow entry={entry} />
      <Notice tone="danger" message={translateProblem(failure)} />
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('common.discard')} variant="outline" className="grow" onPress={onDiscard} />
        <Button
          label={openEditor ? t('outbox.edit') : t('common.retry')}
          variant="secondary"
          className="grow"
          onPress={openEditor ? () => openEditor(navigation, entry) : resending.run}
        />
      </View>
    </Card>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation();
  const { outbox } = useMemberServices();
  const { pendingEntries, failedEntries } = useAppSelector((state) => state.outbox);
  const [discardedEntry, setDiscardedEntry] = useState<OutboxEntry>();
  const entries = [...failedEntries, ...pendingEntries];

  return (
    <Screen title={t('outbox.title')} isScrollable={false}>
      <List
        query={{ currentData: entries, refetch: () => outbox.flush() }}
        items={entries}
        getKey={(entry) => entry.clientId}
        empty={{ picture: checkMarkButton, title: t('outbox.emptyTitle'), message: t('outbox.emptyMessage') }}
        renderItem={(entry) => (
          <View className="gap-2">
            {entry === failedEntries[0] && <SectionHeader title={t('outbox.failed')} />}
            {entry === pendingEntries[0] && (
              <>
                <SectionHeader title={t('outbox.pending')} />
                <Text variant="detail">{t('outbox.pendingHint')}</Text>
              </>
            )}
            {entry.failure ? (
              <FailedEntryCard entry={entry} failure={entry.failure} onDiscard={() => setDiscardedEntry(entry)} />
            ) : (
              <Card className="gap-3">
                <EntryRow entry={entry} />
                {entry.retryProblem && <Notice message={translateProblem(entry.retryProblem)} />}
              </Card>
            )}
          </View>
        )}
      />
      {discardedEntry && (
        <ConfirmSheet
          isDestructive
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage', { title: discardedEntry.summary.title })}
          confirmLabel={t('common.discard')}
          onConfirm={() => outbox.discard(discardedEntry)}
          onClose={() => setDiscardedEntry(undefined)}
        />
      )}
    </Screen>
  );
}
