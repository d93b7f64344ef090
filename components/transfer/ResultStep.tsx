import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintInvitationsSheet } from '@/components/admin';
import { Button, EmptyState, Screen } from '@/components/common';
import type { ImportSummary } from '@/services/api';

import { ImportTotals } from './ImportTotals';
import type { ImportKind } from './kinds';
import { RefusalSection } from './PreviewLists';

export function ResultStep({ kind, summary }: { kind: ImportKind; summary: ImportSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPrinting, setIsPrinting] = useState(false);
  const hasNewMembers = summary.createdMemberIds.length > 0;
  return (
    <Screen
      title={t(`transfer.kinds.${kind}`)}
      footer={
        <>
          {hasNewMembers && (
            <Button label={t('transfer.result.print')} icon="printer-outline" onPress={() => setIsPrinting(true)} />
          )}
          <Button
            label={t('common.done')}
            variant={hasNewMembers ? 'outline' : 'primary'}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        picture={partyPopper}
        title={t('transfer.result.title')}
        message={hasNewMembers ? t('transfer.result.printHint') : t('transfer.result.repeatHint')}
      />
      <ImportTotals summary={summary} />
      <RefusalSection summary={summary} />
      {isPrinting && (
        <PrintInvitationsSheet memberIds={summary.createdMemberIds} onClose={() => setIsPrinting(false)} />
      )}
    </Screen>
  );
}
