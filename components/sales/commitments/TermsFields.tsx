import { useTranslation } from 'react-i18next';

import { ChipField, requiredText, TextField, WeekField, yup, type Form } from '@/components/common';
import type { Commitment } from '@/services/api';

import { CustomerField } from './CustomerFields';

export const COMMITMENT_TYPES = ['commitment', 'reservation', 'order'] as const;

export type Terms = Pick<Commitment, 'customerName' | 'week' | 'type' | 'reference'>;

export const termsSchema = yup.object({
  customerName: requiredText(120),
  week: yup.string().required(),
  reference: yup.string().max(60),
});

/** The fields that the commitments of one delivery share. */
export function TermsFields({ form }: { form: Pick<Form<Terms>, 'getField'> }) {
  const { t } = useTranslation();
  const typeField = form.getField('type');
  return (
    <>
      <CustomerField {...form.getField('customerName')} />
      <ChipField
        label={t('sales.type')}
        hint={t(`sales.typeHints.${typeField.value}`)}
        options={COMMITMENT_TYPES.map((value) => ({ value, label: t(`sales.types.${value}`) }))}
        {...typeField}
      />
      <WeekField label={t('sales.deliveryWeek')} {...form.getField('week')} />
      <TextField label={t('sales.form.reference')} autoCorrect={false} {...form.getField('reference')} />
    </>
  );
}
