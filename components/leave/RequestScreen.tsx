import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArtDisc,
  Avatar,
  Card,
  Divider,
  IconDisc,
  LabeledValue,
  ListRow,
  Notice,
  QueryView,
  RowCard,
  Screen,
  SectionHeader,
  Text,
  type RouteProps,
} from '@/components/common';
import { useGetLeaveRequestQuery, type LeaveRequestDetail } from '@/services/api';
import { useIsOnline, useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { CancelButton } from './CancelButton';
import { DecisionButtons } from './DecisionButtons';
import { getLeavePicture } from './pictures';
import { StatusTag } from './StatusTag';
import { useLeaveFormat } from './useLeaveFormat';

interface SectionProps {
  request: LeaveRequestDetail;
}

function Overview({ request }: SectionProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPeriod, pickText } = useLeaveFormat();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ArtDisc picture={getLeavePicture(request.typeIconName)} size={64} />
        <View className="flex-1 items-start gap-1">
          <Text variant="title">{formatPeriod(request)}</Text>
          <Text variant="detail">
            {joinParts(pickText(request.typeName), request.partDayMin !== undefined && t('leave.partDay'))}
          </Text>
          <StatusTag status={request.status} />
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-3">
        <LabeledValue label={t('leave.timeOff')} value={formatDuration(request.minutes)} />
        <LabeledValue label={t('leave.workingDays')} value={formatNumber(request.days.length)} />
        {request.balanceMin !== undefined && (
          <LabeledValue label={t('leave.currentBalance')} value={formatDuration(request.balanceMin)} />
        )}
      </View>
    </Card>
  );
}

function Absences({ request }: SectionProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useLeaveFormat();
  const { absences, absentCount } = request;
  if (absentCount === 0) return <Notice tone="success" icon="account-check-outline" message={t('leave.nobodyAway')} />;
  return (
    <>
      <SectionHeader title={t('leave.alsoAway')} detail={t('leave.personCount', { count: absentCount })} />
      <RowCard>
        {absences.map((absence) => (
          <ListRow
            key={absence.requestId}
            title={absence.memberName}
            subtitle={joinParts(formatPeriod(absence), absence.isPending && t('leave.statuses.pending'))}
            leading={<Avatar name={absence.memberName} />}
          />
        ))}
      </RowCard>
    </>
  );
}

function History({ request }: SectionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useLeaveFormat();
  const isRecorded = request.createdBy !== request.memberId;
  const isRejected = request.status === 'rejected';
  return (
    <>
      <SectionHeader title={t('leave.history')} />
      <RowCard>
        {request.cancelledAt && (
          <ListRow
            title={t('leave.cancelledBy', { name: request.cancellerName })}
            subtitle={joinParts(formatDateTime(request.cancelledAt), request.cancellationReason)}
            leading={<IconDisc name="cancel" tone="neutral" />}
          />
        )}
        {request.decidedAt && !isRecorded && (
          <ListRow
            title={t(isRejected ? 'leave.rejectedBy' : 'leave.approvedBy', { name: request.deciderName })}
            subtitle={joinParts(formatDateTime(request.decidedAt), request.rejectionReason)}
            leading={isRejected ? <IconDisc name="close" tone="danger" /> : <IconDisc name="check" />}
          />
        )}
        <ListRow
          title={isRecorded ? t('leave.recordedBy', { name: request.deciderName }) : t('leave.requested')}
          subtitle={joinParts(formatDateTime(request.createdAt), request.reason)}
          leading={<IconDisc name="send-outline" tone="info" />}
        />
      </RowCard>
    </>
  );
}

function Details({ request, isOwn }: SectionProps & { isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = request.status === 'pending' || request.status === 'approved';
  return (
    <>
      {!isOwn && (
        <ListRow
          title={request.memberName}
          subtitle={t('leave.balancesAndRequests')}
          leading={<Avatar name={request.memberName} size={48} />}
          onPress={() => navigation.navigate('Leave', { memberId: request.memberId })}
        />
      )}
      <Overview request={request} />
      {!isOwn && isActive && <Absences request={request} />}
      {isActive && !request.canCancel && <Notice tone="info" message={t('leave.hasBegun')} />}
      <History request={request} />
    </>
  );
}

export function RequestScreen({ route }: RouteProps<{ requestId: string }>) {
  const { t } = useTranslation();
  const { member } = useProfile();
  const isOnline = useIsOnline();
  const query = useGetLeaveRequestQuery({ requestId: route.params.requestId });
  const request = query.currentData;
  const isOwn = request?.memberId === member.id;
  const footer =
    isOnline &&
    request?.canCancel &&
    (request.canDecide ? <DecisionButtons request={request} /> : <CancelButton request={request} isOwn={isOwn} />);
  return (
    <Screen title={t('leave.requestTitle')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query} skeleton="detail" requiresConnection>
        {(loaded) => <Details request={loaded} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}
