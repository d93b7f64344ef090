import { useTranslation } from 'react-i18next';

import {
  EmailField,
  FormSheet,
  optionalEmail,
  OptionSheet,
  PasswordField,
  requiredNewPassword,
  showSuccess,
  useAction,
  useForm,
  yup,
} from '@/components/common';
import { languageOptions, type Language } from '@/i18n';
import { useChangeEmailMutation, useChangePasswordMutation, useSetLanguageMutation } from '@/services/api';
import { useProfile } from '@/store';

interface SheetProps {
  onClose: () => void;
}

const passwordSchema = yup.object({
  currentPassword: yup.string().required(),
  newPassword: requiredNewPassword(),
});
const emailSchema = yup.object({ currentPassword: yup.string().required(), email: optionalEmail() });

export function LanguageSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { member } = useProfile();
  const [setLanguage] = useSetLanguageMutation();
  const selection = useAction((value: Language | 'default') => {
    onClose();
    return setLanguage({ languageInput: { language: value === 'default' ? undefined : value } }).unwrap();
  });
  const options = [...languageOptions, { value: 'default' as const, label: t('profile.organizationLanguage') }];
  return (
    <OptionSheet
      title={t('auth.language')}
      options={options}
      selectedValues={[member.language ?? 'default']}
      onSelect={selection.run}
      onClose={onClose}
    />
  );
}

export function PasswordSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordSchema,
    onSubmit: async (changePasswordInput) => {
      await changePassword({ changePasswordInput }).unwrap();
      onClose();
      showSuccess(t('profile.passwordChanged'));
    },
  });
  return (
    <FormSheet title={t('profile.changePassword')} form={form} onClose={onClose}>
      <PasswordField
        label={t('profile.currentPassword')}
        autoComplete="current-password"
        {...form.getField('currentPassword')}
      />
      <PasswordField
        label={t('profile.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        {...form.getField('newPassword')}
      />
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { account } = useProfile();
  const [changeEmail] = useChangeEmailMutation();
  const form = useForm({
    initialValues: { email: account.email ?? '', currentPassword: '' },
    schema: emailSchema,
    onSubmit: async ({ email, currentPassword }) => {
      await changeEmail({ changeEmailInput: { email: email.trim() || undefined, currentPassword } }).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet title={t('profile.email')} form={form} onClose={onClose}>
      <EmailField hint={t('auth.emailHint')} autoComplete="email" {...form.getField('email')} />
      <PasswordField
        label={t('profile.currentPassword')}
        autoComplete="current-password"
        {...form.getField('currentPassword')}
      />
    </FormSheet>
  );
}
