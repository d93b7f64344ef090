import { useTranslation } from 'react-i18next';

import { MultiSelectField, toMemberOption, useColleagues, type FieldProps } from '@/components/common';
import type { PlanMember } from '@/services/api';

type PeopleFieldProps = Omit<FieldProps<string[]>, 'label'> & {
  /** Says beside each name whether the person is free, and lists those who are first. */
  planMembers?: PlanMember[];
};

const AVAILABILITY_ORDER = ['unassigned', 'assigned', 'day_off', 'leave', undefined];

/** Picks among the supervisor's people. Anyone else who is already selected stays listed. */
export function PeopleField({ planMembers = [], ...field }: PeopleFieldProps) {
  const { t } = useTranslation();
  const { colleagues, supervisedColleagues } = useColleagues();
  const listedIds = new Set([...field.value, ...supervisedColleagues.map(({ id }) => id)]);
  const availabilities = new Map(planMembers.map(({ memberId, availability }) => [memberId, availability]));
  const getRank = (memberId: string) => AVAILABILITY_ORDER.indexOf(availabilities.get(memberId));
  const options = colleagues
    .filter(({ id }) => listedIds.has(id))
    .sort((left, right) => getRank(left.id) - getRank(right.id))
    .map((colleague) => {
      const availability = availabilities.get(colleague.id);
      return { ...toMemberOption(colleague), detail: availability && t(`planner.availability.${availability}`) };
    });
  return <MultiSelectField label={t('planner.people')} icon="account-multiple-outline" options={options} {...field} />;
}
