import { useTranslation } from 'react-i18next';

import { TextField } from '../fields/TextField';
import { FormSheet } from './FormScreen';
import { requiredText, yup } from './schemas';
import { useForm } from './useForm';

const schema = yup.object({ reason: requiredText(500) });

interface ReasonSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The sheet closes when it resolves. */
  onSubmit: (reason: string, clientId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the reason of a rejection, cancellation, reversal or the like. */
export function ReasonSheet({ onSubmit, onClose, ...props }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    onSubmit: async ({ reason }, clientId) => {
      await onSubmit(reason.trim(), clientId);
      onClose();
    },
  });
  return (
    <FormSheet {...props} isDestructive form={form} onClose={onClose}>
      <TextField label={t('common.reason')} multiline {...form.getField('reason')} />
    </FormSheet>
  );
}
