import { useTranslation } from 'react-i18next';

import { Tag, type IconName, type Tone } from '@/components/common';
import type { LeaveRequest } from '@/services/api';

const statusStyles: Record<LeaveRequest['status'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export function StatusTag({ status }: Pick<LeaveRequest, 'status'>) {
  const { t } = useTranslation();
  return <Tag label={t(`leave.statuses.${status}`)} {...statusStyles[status]} />;
}
