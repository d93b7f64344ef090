import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, requiredText, ScannerScreen, TextField, useForm, yup } from '@/components/common';
import { translateError } from '@/i18n';
import { usePreviewInvitationMutation } from '@/services/api';

const MAX_CODE_LENGTH = 40;
const schema = yup.object({ code: requiredText(MAX_CODE_LENGTH) });

function CodeSheet({ onSubmit, onClose }: { onSubmit: (code: string) => Promise<void>; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { code: '' }, schema, onSubmit: ({ code }) => onSubmit(code) });
  return (
    <FormSheet worksOffline title={t('auth.typeCode')} submitLabel={t('common.continue')} form={form} onClose={onClose}>
      <TextField
        label={t('auth.code')}
        placeholder="ABCD-EFGH-JKLM"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        {...form.getField('code')}
      />
    </FormSheet>
  );
}

export function InvitationScanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isTyping, setIsTyping] = useState(false);
  const [previewInvitation] = usePreviewInvitationMutation();

  async function openInvitation(code: string) {
    const preview = await previewInvitation({ invitationCode: { code } }).unwrap();
    setIsTyping(false);
    navigation.dispatch(StackActions.replace('Invitation', { code, preview }));
  }

  return (
    <ScannerScreen
      title={t('auth.scanInvitation')}
      instruction={t('auth.scanInstruction')}
      onScan={(text) =>
        text.length > MAX_CODE_LENGTH ? t('auth.errors.invalid_invitation') : openInvitation(text).catch(translateError)
      }
      alternative={
        <Button
          label={t('auth.typeCode')}
          icon="keyboard-outline"
          variant="outline"
          onPress={() => setIsTyping(true)}
        />
      }
    >
      {isTyping && <CodeSheet onSubmit={openInvitation} onClose={() => setIsTyping(false)} />}
    </ScannerScreen>
  );
}
