import { useTranslation } from 'react-i18next';

import { Tag, useFormat, useToday } from '@/components/common';
import type { Colleague } from '@/services/api';

export function MemberStatusTag({
  active,
  hasAccount,
  startDate,
}: Pick<Colleague, 'active' | 'hasAccount' | 'startDate'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  if (!active) return <Tag label={t('admin.members.deactivated')} />;
  if (!hasAccount) return <Tag label={t('admin.members.noAccount')} tone="warning" />;
  return startDate > today ? (
    <Tag label={t('admin.members.starts', { date: formatDate(startDate) })} tone="info" />
  ) : null;
}
