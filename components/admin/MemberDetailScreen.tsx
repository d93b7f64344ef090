import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  IconButton,
  IconDisc,
  LabeledValue,
  ListRow,
  QueryView,
  RowCard,
  Screen,
  SectionHeader,
  Tag,
  Text,
  useAreas,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useGetMemberQuery, type MemberChange, type MemberDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { DeactivationSheet, InviteSheet, ReactivationSheet } from './MemberSheets';
import { MemberStatusTag } from './MemberStatusTag';

const changeIcons = {
  contract: 'file-document-edit-outline',
  deactivation: 'account-off-outline',
  reactivation: 'account-check-outline',
} as const;

function ChangeRow({ change }: { change: MemberChange }) {
  const { t } = useTranslation();
  const { formatDuration, formatDateTime } = useFormat();
  const contract = change.contractMin ? formatDuration(change.contractMin) : t('common.notSet');
  const titles = {
    contract: joinParts(t('admin.members.contract'), contract),
    deactivation: joinParts(t('admin.members.deactivated'), change.reason),
    reactivation: t('admin.members.reactivated'),
  };
  return (
    <ListRow
      title={titles[change.kind]}
      subtitle={joinParts(change.actorName, formatDateTime(change.at))}
      leading={<IconDisc name={changeIcons[change.kind]} tone="info" />}
    />
  );
}

function MemberFacts({ detail: { member, username, invitationExpiresAt } }: { detail: MemberDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatDateTime } = useFormat();
  const { getAreaName } = useAreas();
  const facts = [
    { label: t('admin.areas.title'), value: member.areaIds.map(getAreaName).join(', ') },
    { label: t('admin.members.startDate'), value: formatDate(member.startDate, 'full') },
    { label: t('admin.members.contractHours'), value: member.contractMin && formatDuration(member.contractMin) },
    {
      label: t('admin.members.workingWeek'),
      value: formatDuration(member.workingMinutes.reduce((sum, minutes) => sum + minutes, 0)),
    },
    { label: t('admin.members.payrollNumber'), value: member.payrollNumber },
    { label: t('auth.username'), value: username },
  ];
  return (
    <Card className="flex-row flex-wrap gap-y-3">
      {facts.map(({ label, value }) => (
        <LabeledValue key={label} className="w-1/2 pr-2" label={label} value={value || t('common.notSet')} />
      ))}
      {invitationExpiresAt && (
        <LabeledValue
          label={t('admin.invitation.title')}
          value={t('admin.invitation.validUntil', { time: formatDateTime(invitationExpiresAt) })}
        />
      )}
    </Card>
  );
}

function MemberContent({ detail }: { detail: MemberDetail }) {
  const { t } = useTranslation();
  const { member, changes } = detail;
  const [openSheet, setOpenSheet] = useState<'invite' | 'deactivate' | 'reactivate'>();
  const sheetProps = { member, onClose: () => setOpenSheet(undefined) };
  return (
    <>
      <View className="flex-row items-center gap-3.5">
        <Avatar name={member.displayName} size={68} />
        <View className="flex-1 gap-1.5">
          <Text variant="title">{member.displayName}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            {member.roles.map((role) => (
              <Tag key={role} label={t(`common.roles.${role}`)} tone="success" />
            ))}
            <MemberStatusTag {...member} hasAccount={member.userId !== undefined} />
          </View>
        </View>
      </View>
      <MemberFacts detail={detail} />
      {member.active ? (
        <>
          <Button
            label={t('admin.invitation.create')}
            icon="qrcode"
            variant={member.userId ? 'outline' : 'primary'}
            onPress={() => setOpenSheet('invite')}
          />
          <Button
            label={t('admin.members.deactivate')}
            icon="account-off-outline"
            variant="danger"
            onPress={() => setOpenSheet('deactivate')}
          />
        </>
      ) : (
        <Button
          label={t('admin.members.reactivate')}
          icon="account-check-outline"
          onPress={() => setOpenSheet('reactivate')}
        />
      )}
      {changes.length > 0 && (
        <>
          <SectionHeader title={t('admin.members.history')} />
          <RowCard>
            {changes.map((change) => (
              <ChangeRow key={change.id} change={change} />
            ))}
          </RowCard>
        </>
      )}
      {openSheet === 'invite' && <InviteSheet {...sheetProps} />}
      {openSheet === 'deactivate' && <DeactivationSheet {...sheetProps} />}
      {openSheet === 'reactivate' && <ReactivationSheet {...sheetProps} />}
    </>
  );
}

export function MemberDetailScreen({ route }: RouteProps<{ memberId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetMemberQuery({ memberId: route.params.memberId });
  const member = query.currentData?.member;
  return (
    <Screen
      title={t('admin.members.member')}
      onRefresh={query.refetch}
      actions={
        member && (
          <IconButton
            label={t('common.edit')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('MemberForm', { member })}
          />
        )
      }
    >
      <QueryView query={query} skeleton="detail">
        {(detail) => <MemberContent detail={detail} />}
      </QueryView>
    </Screen>
  );
}
