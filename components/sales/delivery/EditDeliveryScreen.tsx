import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice, useForm, type RouteProps } from '@/components/common';
import {
  useLazyGetCommitmentQuery,
  useUpdateCommitmentMutation,
  type AvailabilityWarning,
  type CommitmentSummary,
} from '@/services/api';

import { pickTerms, TermsFields, termsSchema } from '../commitments/TermsFields';
import { useSaveOutcome } from '../commitments/useSaveOutcome';

/** Changes the terms of a delivery's open commitments together. Saving again completes an interrupted save. */
export function EditDeliveryScreen({ route: { params } }: RouteProps<{ commitments: CommitmentSummary[] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [getCommitment] = useLazyGetCommitmentQuery();
  const [updateCommitment] = useUpdateCommitmentMutation();
  const { reportSaved, warningSheet } = useSaveOutcome(() => navigation.goBack());
  const { commitments } = params;
  // Commitments of different types keep them, unless one is chosen.
  const sharedType = commitments.every(({ type }) => type === commitments[0]!.type) ? commitments[0]!.type : undefined;
  const form = useForm({
    initialValues: { ...pickTerms(commitments[0]!), type: sharedType },
    schema: termsSchema,
    onSubmit: async (terms) => {
      const warnings: AvailabilityWarning[] = [];
      for (const { id: commitmentId } of commitments) {
        // Read again, so that a quantity that a colleague changed meanwhile is kept.
        const { qty, type, status } = (await getCommitment({ commitmentId }).unwrap()).commitment;
        if (status !== 'open') continue;
        const updateCommitmentInput = { ...terms, type: terms.type ?? type, qty };
        warnings.push(...(await updateCommitment({ commitmentId, updateCommitmentInput }).unwrap()).warnings);
      }
      reportSaved({ warnings }, t('common.saved'));
    },
  });
  return (
    <FormScreen title={t('sales.delivery.edit')} form={form}>
      <Notice tone="info" message={t('sales.delivery.editHint')} />
      <TermsFields form={form} typeField={form.getField('type')} />
      {warningSheet}
    </FormScreen>
  );
}
