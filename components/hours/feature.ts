import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';

import type { Feature, Navigation } from '@/components/common';

/** A notification about one's own week has no `memberId`. */
function openTimesheet(navigation: Navigation, { memberId, date }: Record<string, unknown>) {
  navigation.navigate('TimesheetDetail', { memberId: memberId as string | undefined, weekStart: String(date) });
}

export const hoursFeature: Feature = {
  todayTiles: [
    {
      permission: 'time.record',
      picture: stopwatch,
      getLabel: (t) => t('hours.title'),
      open: (navigation) => navigation.navigate('Hours', {}),
    },
  ],
  adminRows: [
    {
      permission: 'time.administer',
      picture: moneyBag,
      getLabel: (t) => t('hours.payroll.title'),
      open: (navigation) => navigation.navigate('Payroll'),
    },
  ],
  notificationTargets: {
    'hours.approved': openTimesheet,
    'hours.adjusted': openTimesheet,
    'hours.rejected': openTimesheet,
    'hours.reported': openTimesheet,
    'hours.resolved': openTimesheet,
  },
};
