import { useTranslation } from 'react-i18next';

import { MultiSelectField, toMemberOption, useColleagues, type FieldProps } from '@/components/common';
import { useProfile } from '@/store';

/** Lists deactivated members last, so that a supervisor can enter the work that their phones could not send. */
export function CrewPeopleField(field: Omit<FieldProps<string[]>, 'label'>) {
  const { t } = useTranslation();
  const { member } = useProfile();
  const options = useColleagues()
    .colleagues.filter(
      ({ id, areaIds }) =>
        field.value.includes(id) ||
        member.roles.includes('admin') ||
        areaIds.some((areaId) => member.areaIds.includes(areaId)),
    )
    .sort((left, right) => Number(right.active) - Number(left.active))
    .map((colleague) => ({
      ...toMemberOption(colleague),
      detail: colleague.active ? undefined : t('hours.deactivated'),
    }));
  return <MultiSelectField label={t('planner.people')} icon="account-multiple-outline" options={options} {...field} />;
}
