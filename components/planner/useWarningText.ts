import { useTranslation } from 'react-i18next';

import { useColleagues, useFormat } from '@/components/common';
import type { PlanWarning } from '@/services/api';
import { getFirstName } from '@/utils/text';

const MAX_NAME_COUNT = 3;

/** Returns a function that words a warning, such as "Luis is on leave". */
export function useWarningText() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getName } = useColleagues();
  return ({ kind, memberIds, until }: PlanWarning): string => {
    if (kind === 'restricted_entry') return t('planner.restrictedEntry', { time: until && formatDateTime(until) });
    const listedNames = memberIds.slice(0, MAX_NAME_COUNT).map((memberId) => getFirstName(getName(memberId)));
    const hiddenCount = memberIds.length - listedNames.length;
    const names = listedNames.join(', ') + (hiddenCount > 0 ? ` +${hiddenCount}` : '');
    return t(`planner.warnings.${kind}`, { names, count: memberIds.length });
  };
}
