import { array, mixed, number, setLocale, string } from 'yup';

import { t, type TranslatedText } from '@/i18n';

import { MAX_QUANTITY } from '../fields/NumberField';

// Messages are functions, so that they follow a change of language.
const getRequiredMessage = () => t('common.errors.required');
setLocale({
  mixed: { required: getRequiredMessage, defined: getRequiredMessage, notType: () => t('common.notANumber') },
  string: {
    min: ({ min }) => t('common.errors.too_short', { limit: min }),
    max: ({ max }) => t('common.errors.too_long', { limit: max }),
    email: () => t('common.notAnEmail'),
  },
  number: {
    min: ({ min }) => t('common.errors.too_low', { limit: min }),
    max: ({ max }) => t('common.errors.too_high', { limit: max }),
    integer: () => t('common.notAWholeNumber'),
  },
});

/** Yup with translated messages. Import it from here, so that they are set before a schema is built. */
export * as yup from 'yup';

export const requiredText = (maxLength: number) => string().trim().required().max(maxLength);
export const optionalEmail = () => string().trim().email();
export const requiredNewPassword = () => string().required().min(8);
export const requiredQuantity = (minimum = 1) => number().required().integer().min(minimum).max(MAX_QUANTITY);
export const requiredList = () => array().min(1, getRequiredMessage);
export const requiredTranslatedText = () =>
  mixed<TranslatedText>().test('required', getRequiredMessage, (text) =>
    Object.values(text ?? {}).some((value) => value?.trim()),
  );
