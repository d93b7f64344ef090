import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  Notice,
  requiredQuantity,
  SectionHeader,
  Stepper,
  useForm,
  type RouteProps,
} from '@/components/common';
import { useProducts } from '@/components/crop';
import { useUpdateCommitmentMutation, type CommitmentSummary } from '@/services/api';

import { useQuantityStep } from '../products';
import { AvailabilityHint } from './AvailabilityHint';
import { pickTerms, TermsFields, termsSchema, type Terms } from './TermsFields';
import { useSaveOutcome } from './useSaveOutcome';

const schema = termsSchema.shape({ qty: requiredQuantity() });

export function EditCommitmentScreen({ route: { params } }: RouteProps<{ commitment: CommitmentSummary }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, productId, week, type, qty, dispatchedQty, allocatedQty } = params.commitment;
  const productName = useProducts().getProductName(productId);
  const step = useQuantityStep()(productId);
  const [updateCommitment] = useUpdateCommitmentMutation();
  const { reportSaved, warningSheet } = useSaveOutcome(() => navigation.goBack());
  const form = useForm<Terms & { qty: number | undefined }>({
    initialValues: { ...pickTerms(params.commitment), qty },
    schema,
    onSubmit: async (values) => {
      const updateCommitmentInput = { ...values, qty: values.qty ?? 0 };
      reportSaved(await updateCommitment({ commitmentId: id, updateCommitmentInput }).unwrap(), t('common.saved'));
    },
  });
  const typedQty = form.values.qty || 0;
  const releasedQty = allocatedQty - Math.max(0, typedQty - dispatchedQty);
  // After a change of week or type, the week's figure no longer moves by just the difference.
  const isSameDemand = form.values.week === week && type !== 'commitment' && form.values.type !== 'commitment';

  return (
    <FormScreen title={t(`sales.editTitles.${type}`)} form={form}>
      <TermsFields form={form} typeField={form.getField('type')} />
      <SectionHeader title={productName} />
      <Card className="gap-3">
        <Stepper label={t('common.quantity')} step={step} {...form.getField('qty')} />
        {!warningSheet && (
          <AvailabilityHint
            productId={productId}
            week={form.values.week}
            addedQty={isSameDemand ? typedQty - qty : 0}
          />
        )}
        {typedQty > 0 && releasedQty > 0 && <Notice message={t('sales.form.willRelease', { qty: releasedQty })} />}
      </Card>
      {warningSheet}
    </FormScreen>
  );
}
