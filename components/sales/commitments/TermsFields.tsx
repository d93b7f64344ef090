import { useTranslation } from 'react-i18next';

import { ChipField, requiredText, TextField, WeekField, yup, type FieldProps, type Form } from '@/components/common';
import type { Commitment } from '@/services/api';

import { CustomerField } from './CustomerFields';

export const COMMITMENT_TYPES = ['commitment', 'reservation', 'order'] as const;

export type Terms = Pick<Commitment, 'customerName' | 'week' | 'type' | 'reference'>;

export function pickTerms({ customerName, week, type, reference }: Terms): Terms {
  return { customerName, week, type, reference };
}

export const termsSchema = yup.object({
  customerName: requiredText(120),
  week: yup.string().required(),
  reference: yup.string().max(60),
});

interface TermsFieldsProps {
  form: Pick<Form<Omit<Terms, 'type'>>, 'getField'>;
  /** It has no value for commitments of different types. */
  typeField: Omit<FieldProps<Terms['type'] | undefined, Terms['type']>, 'label'>;
}

/** The fields that the commitments of one delivery share. */
export function TermsFields({ form, typeField }: TermsFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <CustomerField {...form.getField('customerName')} />
      <ChipField
        label={t('sales.type')}
        hint={typeField.value && t(`sales.typeHints.${typeField.value}`)}
        options={COMMITMENT_TYPES.map((value) => ({ value, label: t(`sales.types.${value}`) }))}
        {...typeField}
      />
      <WeekField label={t('sales.deliveryWeek')} {...form.getField('week')} />
      <TextField label={t('sales.form.reference')} autoCorrect={false} {...form.getField('reference')} />
    </>
  );
}
