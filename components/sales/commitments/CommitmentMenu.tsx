import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, MenuSheet, ReasonSheet, showSuccess, useAction } from '@/components/common';
import { useCancelCommitmentMutation, useUpdateCommitmentMutation, type CommitmentSummary } from '@/services/api';

import { COMMITMENT_TYPES, pickTerms } from './TermsFields';
import { useSaveOutcome } from './useSaveOutcome';

export function CommitmentMenu({ commitment }: { commitment: CommitmentSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateCommitment] = useUpdateCommitmentMutation();
  const [cancelCommitment] = useCancelCommitmentMutation();
  const { reportSaved, warningSheet } = useSaveOutcome();
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { id: commitmentId, customerName, qty } = commitment;
  const cancelLabel = t(`sales.cancel.actions.${commitment.type}`);
  const typeChange = useAction(async (type: CommitmentSummary['type']) => {
    const updateCommitmentInput = { ...pickTerms(commitment), qty, type };
    reportSaved(await updateCommitment({ commitmentId, updateCommitmentInput }).unwrap(), t('common.saved'));
  });

  async function cancelWithReason(reason: string) {
    await cancelCommitment({ commitmentId, salesReasonInput: { reason } }).unwrap();
    showSuccess(t('sales.statuses.cancelled'));
  }

  return (
    <>
      {commitment.status === 'open' && (
        <IconButton label={t('common.more')} icon="dots-horizontal" onPress={() => setOpenSheet('menu')} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={customerName}
          onClose={closeSheet}
          actions={[
            {
              label: t('common.edit'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('EditCommitment', { commitment }),
            },
            ...COMMITMENT_TYPES.filter((type) => type !== commitment.type)
              .reverse()
              .map((type) => ({
                label: t(`sales.changeType.${type}`),
                icon: 'swap-horizontal' as const,
                onPress: () => typeChange.run(type),
              })),
            { label: cancelLabel, icon: 'close', onPress: () => setOpenSheet('cancel') },
          ]}
        />
      )}
      {openSheet === 'cancel' && (
        <ReasonSheet
          title={cancelLabel}
          subtitle={t('sales.cancel.message')}
          submitLabel={cancelLabel}
          onSubmit={cancelWithReason}
          onClose={closeSheet}
        />
      )}
      {warningSheet}
    </>
  );
}
