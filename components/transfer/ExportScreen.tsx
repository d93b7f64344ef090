import outboxTray from '@iconify-icons/fluent-emoji-flat/outbox-tray';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, Notice, RowCard, Screen, useAction, useServices } from '@/components/common';
import { useExportOrganizationMutation } from '@/services/api';
import { useIsOnline } from '@/store';

export function ExportScreen() {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const isOnline = useIsOnline();
  const [includesHistory, setIncludesHistory] = useState(false);
  const [exportOrganization] = useExportOrganizationMutation();
  const sharing = useAction(async () => documents.shareFile(await exportOrganization({ includesHistory }).unwrap()), {
    showsErrorToast: false,
  });
  const errorMessage = isOnline ? sharing.errorMessage : t('common.noConnectionRetry');
  return (
    <Screen
      title={t('transfer.export.title')}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <Button
            label={t('transfer.export.share')}
            icon="share-variant-outline"
            isDisabled={!isOnline}
            isLoading={sharing.isRunning}
            onPress={sharing.run}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        picture={outboxTray}
        title={t('transfer.export.heading')}
        message={t('transfer.export.introduction')}
      />
      <RowCard>
        <ListRow
          isExclusive
          title={t('transfer.export.current')}
          subtitle={t('transfer.export.currentHint')}
          isChecked={!includesHistory}
          onPress={() => setIncludesHistory(false)}
        />
        <ListRow
          isExclusive
          title={t('transfer.export.history')}
          subtitle={t('transfer.export.historyHint')}
          isChecked={includesHistory}
          onPress={() => setIncludesHistory(true)}
        />
      </RowCard>
      <Notice tone="info" icon="lock-outline" message={t('transfer.export.privacy')} />
    </Screen>
  );
}
