import { useNavigation } from '@react-navigation/native';

import { Notice, useToday } from '@/components/common';
import { joinParts } from '@/utils/text';

import { requestPages } from './queries';
import { useLeaveFormat } from './useLeaveFormat';

/** Today's section for the approved leave whose period includes today. */
export function TodayLeave() {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDuration, formatPeriod, pickText } = useLeaveFormat();
  const requests = requestPages.usePages({}).currentData ?? [];
  return requests
    .filter(({ status, from, to }) => status === 'approved' && from <= today && today <= to)
    .map((request) => (
      <Notice
        key={request.id}
        tone="info"
        icon="beach"
        title={pickText(request.typeName)}
        message={joinParts(formatPeriod(request), formatDuration(request.minutes))}
        onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}
      />
    ));
}
