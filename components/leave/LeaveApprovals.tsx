import beach from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Chip, ChipRow, List, ListRow, Tag, Text } from '@/components/common';
import type { LeaveRequestSummary } from '@/services/api';
import { useIsOnline } from '@/store';
import { getFirstName, joinParts } from '@/utils/text';

import { DecisionButtons } from './DecisionButtons';
import { approvalPages } from './queries';
import { useLeaveFormat } from './useLeaveFormat';

const MAX_ABSENT_NAME_COUNT = 3;

function listAbsentNames({ absences, absentCount }: LeaveRequestSummary): string {
  const namesByMemberId = new Map(absences.map((absence) => [absence.memberId, getFirstName(absence.memberName)]));
  const names = [...namesByMemberId.values()].slice(0, MAX_ABSENT_NAME_COUNT);
  return names.join(', ') + (absentCount > names.length ? ` +${absentCount - names.length}` : '');
}

function DecisionFacts({ request }: { request: LeaveRequestSummary }) {
  const { t } = useTranslation();
  const { formatDuration } = useLeaveFormat();
  const remainingMin = request.balanceMin === undefined ? undefined : request.balanceMin - request.minutes;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {request.absentCount > 0 ? (
        <Tag
          tone="warning"
          icon="account-multiple-outline"
          label={t('leave.alsoAwayNames', { names: listAbsentNames(request) })}
        />
      ) : (
        <Tag tone="success" icon="account-check-outline" label={t('leave.nobodyAway')} />
      )}
      {remainingMin !== undefined && (
        <Tag
          tone={remainingMin < 0 ? 'danger' : 'neutral'}
          label={t('leave.balanceAfter', { duration: formatDuration(remainingMin) })}
        />
      )}
    </View>
  );
}

function ApprovalCard({ request }: { request: LeaveRequestSummary }) {
  const navigation = useNavigation();
  const { formatDuration, formatPeriod, pickText } = useLeaveFormat();
  return (
    <Card className="gap-2.5">
      <View className="-my-2">
        <ListRow
          title={request.memberName}
          subtitle={`${formatPeriod(request)}\n${joinParts(pickText(request.typeName), formatDuration(request.minutes))}`}
          leading={<Avatar name={request.memberName} size={48} />}
          onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}
        />
      </View>
      {request.status === 'pending' && (
        <>
          {request.reason !== '' && <Text numberOfLines={3}>{request.reason}</Text>}
          <DecisionFacts request={request} />
          <DecisionButtons request={request} />
        </>
      )}
    </Card>
  );
}

/** The leave that a supervisor decides or has approved. It fills a `<Screen isScrollable={false}>`. */
export function LeaveApprovals() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'pending' | 'approved'>('pending');
  const requests = approvalPages.usePages({ status });
  const isPending = status === 'pending';
  const header = isOnline && (
    <>
      <ChipRow>
        <Chip role="radio" label={t('leave.toDecide')} isSelected={isPending} onPress={() => setStatus('pending')} />
        <Chip role="radio" label={t('leave.upcoming')} isSelected={!isPending} onPress={() => setStatus('approved')} />
      </ChipRow>
      <Button
        label={t('leave.record')}
        icon="plus"
        variant="dashed"
        onPress={() => navigation.navigate('LeaveForm', { isForColleague: true })}
      />
    </>
  );
  return (
    <List
      requiresConnection
      query={requests}
      items={requests.currentData}
      getKey={(request) => request.id}
      renderItem={(request) => <ApprovalCard request={request} />}
      header={header}
      empty={{
        picture: beach,
        title: isPending ? t('leave.noRequests') : t('leave.noUpcoming'),
        message: isPending ? t('leave.noApprovalsMessage') : t('leave.noUpcomingMessage'),
      }}
    />
  );
}
