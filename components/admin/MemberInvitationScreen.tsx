import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconButton,
  Notice,
  QrCode,
  Screen,
  Text,
  useAction,
  useFormat,
  type RouteProps,
} from '@/components/common';
import type { Invitation } from '@/services/api';

import { usePrintInvitationSlips } from './invitationSlips';

export function MemberInvitationScreen({ route }: RouteProps<{ invitation: Invitation }>) {
  const { invitation } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const printing = useAction(usePrintInvitationSlips());
  return (
    <Screen
      title={t('admin.invitation.title')}
      actions={
        <IconButton label={t('common.print')} icon="printer-outline" onPress={() => printing.run([invitation])} />
      }
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Card className="items-center gap-1">
        <Text variant="title" className="text-center">
          {invitation.displayName}
        </Text>
        <QrCode text={invitation.code} label={t('auth.code')} size={240} />
        <Text selectable variant="title" isTabular>
          {invitation.code}
        </Text>
        <Text variant="caption" className="text-center">
          {t('admin.invitation.validUntil', { time: formatDateTime(invitation.expiresAt) })}
        </Text>
      </Card>
      <Text color="muted" className="text-center">
        {t('admin.invitation.instruction')}
      </Text>
      {invitation.mailStatus === 'queued' && (
        <Notice tone="success" icon="email-outline" message={t('admin.invitation.mailQueued')} />
      )}
      {invitation.mailStatus === 'failed' && <Notice tone="warning" message={t('admin.invitation.mailFailed')} />}
    </Screen>
  );
}
