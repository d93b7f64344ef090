import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  EmailField,
  FormSheet,
  Notice,
  optionalEmail,
  ReasonSheet,
  showSuccess,
  useForm,
  useToday,
  yup,
} from '@/components/common';
import {
  useDeactivateMemberMutation,
  useInviteMemberMutation,
  useReactivateMemberMutation,
  type Member,
} from '@/services/api';

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

const invitationSchema = yup.object({ email: optionalEmail() });

export function InviteSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [inviteMember] = useInviteMemberMutation();
  const form = useForm({
    initialValues: { email: '' },
    schema: invitationSchema,
    onSubmit: async ({ email }) => {
      const invitation = await inviteMember({
        memberId: member.id,
        invitationInput: { email: email.trim() || undefined },
      }).unwrap();
      onClose();
      navigation.navigate('MemberInvitation', { invitation });
    },
  });
  return (
    <FormSheet
      title={t('admin.invitation.create')}
      subtitle={member.displayName}
      submitLabel={t('common.continue')}
      form={form}
      onClose={onClose}
    >
      <Notice
        tone="info"
        message={member.userId ? t('admin.invitation.movesAccount') : t('admin.invitation.replacesCodes')}
      />
      <EmailField hint={t('admin.invitation.emailHint')} {...form.getField('email')} />
    </FormSheet>
  );
}

export function DeactivationSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const [deactivateMember] = useDeactivateMemberMutation();
  return (
    <ReasonSheet
      title={t('admin.members.deactivate')}
      subtitle={t('admin.members.deactivateHint', { name: member.displayName })}
      submitLabel={t('admin.members.deactivate')}
      onSubmit={async (reason) => {
        await deactivateMember({ memberId: member.id, deactivationInput: { reason } }).unwrap();
        showSuccess(t('admin.members.deactivated'));
      }}
      onClose={onClose}
    />
  );
}

export function ReactivationSheet({ member, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const [reactivateMember] = useReactivateMemberMutation();
  const form = useForm({
    initialValues: { startDate: useToday() },
    onSubmit: async (reactivationInput) => {
      await reactivateMember({ memberId: member.id, reactivationInput }).unwrap();
      onClose();
      showSuccess(t('admin.members.reactivated'));
    },
  });
  return (
    <FormSheet
      title={t('admin.members.reactivate')}
      subtitle={member.displayName}
      submitLabel={t('admin.members.reactivate')}
      form={form}
      onClose={onClose}
    >
      <DateField
        label={t('admin.members.startDate')}
        hint={t('admin.members.reactivateHint')}
        {...form.getField('startDate')}
      />
    </FormSheet>
  );
}
