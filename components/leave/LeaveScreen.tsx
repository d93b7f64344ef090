import beach from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArtDisc,
  Button,
  Card,
  List,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useColleagues,
  type RouteProps,
} from '@/components/common';
import { useListLeaveBalancesQuery, type LeaveRequestSummary } from '@/services/api';
import { useIsOnline, useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { BalanceCards } from './BalanceCards';
import { getLeavePicture } from './pictures';
import { requestPages } from './queries';
import { StatusTag } from './StatusTag';
import { useLeaveFormat } from './useLeaveFormat';

function RequestCard({ request }: { request: LeaveRequestSummary }) {
  const navigation = useNavigation();
  const { formatDuration, formatPeriod, pickText } = useLeaveFormat();
  return (
    <Card className="flex-row gap-3" onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}>
      <ArtDisc picture={getLeavePicture(request.typeIconName)} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading">{formatPeriod(request)}</Text>
          <StatusTag status={request.status} />
        </View>
        <Text variant="detail">{joinParts(pickText(request.typeName), formatDuration(request.minutes))}</Text>
        {request.status === 'rejected' && (
          <Text variant="detail" color="danger" numberOfLines={2}>
            {request.rejectionReason}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** The signed-in member's balances and requests, or with `memberId` those of a member whom they supervise. */
export function LeaveScreen({ route }: RouteProps<{ memberId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { getName } = useColleagues();
  const { member } = useProfile();
  const memberId = route.params.memberId === member.id ? undefined : route.params.memberId;
  const balances = useListLeaveBalancesQuery({ memberId });
  const requests = requestPages.usePages({ memberId });
  const refetch = () => Promise.all([balances.refetch(), requests.refetch()]);

  const footer = (
    <>
      {!isOnline && (
        <Text variant="caption" className="text-center">
          {t('leave.needsConnection')}
        </Text>
      )}
      <Button
        label={memberId ? t('leave.record') : t('leave.request')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('LeaveForm', { isForColleague: memberId !== undefined, memberId })}
      />
    </>
  );
  const header = requests.currentData && (
    <>
      <QueryView query={balances} skeleton="card">
        {(items) => (
          <BalanceCards
            balances={items}
            onOpen={(leaveTypeId) => navigation.navigate('LeaveLedger', { leaveTypeId, memberId })}
          />
        )}
      </QueryView>
      <SectionHeader title={t('leave.requests')} />
    </>
  );
  return (
    <Screen title={memberId ? getName(memberId) : t('leave.title')} isScrollable={false} footer={footer}>
      <List
        query={{ ...requests, refetch }}
        items={requests.currentData}
        getKey={(request) => request.id}
        renderItem={(request) => <RequestCard request={request} />}
        header={header}
        empty={{
          picture: beach,
          title: t('leave.noRequests'),
          message: memberId ? t('leave.noColleagueRequestsMessage') : t('leave.noRequestsMessage'),
        }}
      />
    </Screen>
  );
}
