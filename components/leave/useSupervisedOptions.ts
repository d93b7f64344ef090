import { useTranslation } from 'react-i18next';

import { toMemberOption, useColleagues } from '@/components/common';
import { useProfile } from '@/store';

/** Returns the other members whom the signed-in member supervises. Deactivated ones come last: their past can still be corrected. */
export function useSupervisedOptions() {
  const { t } = useTranslation();
  const { member } = useProfile();
  return useColleagues()
    .colleagues.filter(({ id }) => id !== member.id)
    .filter(
      ({ areaIds }) => member.roles.includes('admin') || areaIds.some((areaId) => member.areaIds.includes(areaId)),
    )
    .sort((left, right) => Number(right.active) - Number(left.active))
    .map((colleague) => ({
      ...toMemberOption(colleague),
      detail: colleague.active ? undefined : t('hours.deactivated'),
    }));
}
