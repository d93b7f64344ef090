import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale';
import beach from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';

import type { Feature, Navigation } from '@/components/common';
import { useListLeaveBalancesQuery } from '@/services/api';

import { requestPages } from './queries';
import { TodayLeave } from './TodayLeave';

function LeaveSync() {
  useListLeaveBalancesQuery({});
  requestPages.usePages({});
  return null;
}

function openRequest(navigation: Navigation, { requestId }: Record<string, unknown>) {
  navigation.navigate('LeaveRequest', { requestId: String(requestId) });
}

export const leaveFeature: Feature = {
  background: { permission: 'leave.request', Component: LeaveSync },
  offlineEndpoints: ['listLeaveBalances', requestPages.endpointName],
  todaySection: { permission: 'leave.request', Component: TodayLeave },
  todayTiles: [
    {
      permission: 'leave.request',
      picture: beach,
      getLabel: (t) => t('leave.title'),
      open: (navigation) => navigation.navigate('Leave', {}),
    },
  ],
  adminRows: [
    {
      permission: 'leave.administer',
      picture: balanceScale,
      getLabel: (t) => t('leave.admin.balances'),
      open: (navigation) => navigation.navigate('LeaveBalances'),
    },
    {
      permission: 'leave.administer',
      picture: beach,
      getLabel: (t) => t('leave.admin.types'),
      open: (navigation) => navigation.navigate('LeaveTypes'),
    },
    {
      permission: 'leave.administer',
      picture: partyPopper,
      getLabel: (t) => t('leave.admin.holidays'),
      open: (navigation) => navigation.navigate('Holidays'),
    },
  ],
  notificationTargets: {
    'leave.requested': openRequest,
    'leave.approved': openRequest,
    'leave.rejected': openRequest,
    'leave.recorded': openRequest,
    'leave.cancelled': openRequest,
    'leave.withdrawn': openRequest,
  },
};
