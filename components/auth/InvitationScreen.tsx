import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmailField,
  EmptyState,
  FormScreen,
  optionalEmail,
  PasswordField,
  requiredNewPassword,
  requiredText,
  Screen,
  TextField,
  useAction,
  useForm,
  useServices,
  yup,
  type RouteProps,
} from '@/components/common';
import { getLanguage } from '@/i18n';
import { useCreateAccountMutation, type InvitationPreview } from '@/services/api';
import { getFirstName } from '@/utils/text';

const schema = yup.object({
  username: requiredText(40),
  password: requiredNewPassword(),
  email: optionalEmail(),
});

export function InvitationScreen({ route }: RouteProps<{ code: string; preview: InvitationPreview }>) {
  const { code, preview } = route.params;
  const { t } = useTranslation();
  const { adapters, apiUrl, token, signIn, acceptInvitation } = useServices();
  const [createAccount] = useCreateAccountMutation();

  const form = useForm({
    initialValues: { username: '', password: '', email: '' },
    schema,
    onSubmit: async ({ username, password, email }) => {
      const session = await createAccount({
        createAccountInput: { code, username, password, email: email.trim() || undefined },
      }).unwrap();
      await signIn(session.token);
    },
  });
  const acceptance = useAction(async () => {
    const accountToken = token ?? (await adapters.authorize(apiUrl, getLanguage()));
    if (accountToken) await acceptInvitation(accountToken, code);
  });

  const greeting = {
    picture: wavingHand,
    title: t('auth.welcome', { name: getFirstName(preview.displayName) }),
    message: t('auth.invitedTo', { organization: preview.organizationName }),
  };
  if (token) {
    return (
      <Screen
        title={t('auth.invitationTitle')}
        footer={
          <Button
            label={t('auth.join', { organization: preview.organizationName })}
            isLoading={acceptance.isRunning}
            onPress={acceptance.run}
          />
        }
      >
        <EmptyState {...greeting} />
      </Screen>
    );
  }
  return (
    <FormScreen worksOffline title={t('auth.invitationTitle')} submitLabel={t('auth.createAccount')} form={form}>
      <EmptyState {...greeting} isCompact />
      <TextField
        label={t('auth.username')}
        hint={t('auth.usernameHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        {...form.getField('username')}
      />
      <PasswordField
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        {...form.getField('password')}
      />
      <EmailField hint={t('auth.emailHint')} autoComplete="email" {...form.getField('email')} />
      <Button label={t('auth.haveAccount')} variant="text" isLoading={acceptance.isRunning} onPress={acceptance.run} />
    </FormScreen>
  );
}
