import { useFormat, type Option } from '@/components/common';
import { useListLeaveTypesQuery } from '@/services/api';

/** Returns the leave types that have a balance, archived ones last, as options. */
export function useBalanceTypes() {
  const { pickText } = useFormat();
  const query = useListLeaveTypesQuery();
  const options = (query.currentData ?? [])
    .filter((leaveType) => !leaveType.isUnpaid)
    .sort((left, right) => Number(left.archivedAt !== undefined) - Number(right.archivedAt !== undefined))
    .map(({ id, name }): Option => ({ value: id, label: pickText(name) }));
  return { query, options };
}
