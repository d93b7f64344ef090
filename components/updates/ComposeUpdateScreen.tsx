import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  MultiChipField,
  MultiSelectField,
  requiredTranslatedText,
  showSuccess,
  SwitchField,
  Text,
  toAreaOption,
  TranslatedTextField,
  useAreas,
  useColleagues,
  useForm,
  useToday,
  yup,
} from '@/components/common';
import { FormattedTextField } from '@/components/knowledge';
import { useSendUpdateMutation, type SendUpdateInput } from '@/services/api';
import { useProfile } from '@/store';

import { filterRecipients } from './recipients';

const ROLES = ['worker', 'supervisor', 'sales', 'admin'] as const;
const schema = yup.object({ title: requiredTranslatedText(), body: requiredTranslatedText() });
const initialValues: Omit<SendUpdateInput, 'clientId'> = {
  title: {},
  body: {},
  targetRoles: [],
  targetAreaIds: [],
  requiresAck: false,
  allowsReply: false,
};

export function ComposeUpdateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useProfile();
  const { supervisedAreas } = useAreas();
  const { supervisedColleagues } = useColleagues();
  const today = useToday();
  const [sendUpdate] = useSendUpdateMutation();
  const form = useForm({
    initialValues,
    schema,
    async onSubmit(values, clientId) {
      const { id } = await sendUpdate({ sendUpdateInput: { ...values, clientId } }).unwrap();
      showSuccess(t('updates.compose.sent'));
      navigation.dispatch(StackActions.replace('SentUpdate', { updateId: id }));
    },
  });
  const recipients = filterRecipients(supervisedColleagues, form.values, { senderId: member.id, today });

  return (
    <FormScreen
      title={t('updates.compose.title')}
      form={form}
      submitLabel={t('updates.send')}
      summary={
        <Text variant="label" className="text-center">
          {t('updates.compose.recipientCount', { count: recipients.length })}
        </Text>
      }
    >
      <TranslatedTextField label={t('updates.compose.subject')} {...form.getField('title')} />
      <FormattedTextField label={t('updates.compose.message')} {...form.getField('body')} />
      <MultiChipField
        label={t('updates.compose.roles')}
        hint={form.values.targetRoles.length === 0 ? t('updates.compose.rolesHint') : undefined}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        {...form.getField('targetRoles')}
      />
      <MultiSelectField
        label={t('updates.compose.areas')}
        placeholder={member.roles.includes('admin') ? t('updates.compose.allAreas') : t('updates.compose.ownAreas')}
        options={supervisedAreas.map(toAreaOption)}
        {...form.getField('targetAreaIds')}
      />
      <SwitchField label={t('updates.compose.requiresAck')} {...form.getField('requiresAck')} />
      <SwitchField label={t('updates.compose.allowsReply')} {...form.getField('allowsReply')} />
    </FormScreen>
  );
}
