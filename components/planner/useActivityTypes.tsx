import { useMemo } from 'react';

import { ArtDisc, getPicture, useFormat, type Option } from '@/components/common';
import { useListActivityTypesQuery } from '@/services/api';

/** Returns the activity types in the reader's language, offline too. Look-ups by id include archived types. */
export function useActivityTypes() {
  const { data } = useListActivityTypesQuery(undefined, { refetchOnMountOrArgChange: false });
  const { pickText, formatNumber, language } = useFormat();
  return useMemo(() => {
    const activityTypes = [...(data ?? [])].sort((left, right) =>
      pickText(left.name).localeCompare(pickText(right.name), language),
    );
    const getType = (id: string | undefined) => activityTypes.find((activityType) => activityType.id === id);
    const getUnit = (id: string | undefined) => pickText(getType(id)?.unit);
    return {
      activityTypes,
      getType,
      getUnit,
      getTypeName: (id: string | undefined) => pickText(getType(id)?.name),
      getSafetyItemIds: (id: string | undefined) => getType(id)?.safetyItemIds ?? [],
      /** "2,000 pots", or "" without a quantity. */
      formatQty: (id: string | undefined, qty: number | undefined) =>
        qty === undefined ? '' : `${formatNumber(qty)} ${getUnit(id)}`.trim(),
      /** The types that can be picked. An archived type stays listed while it is the selected one. */
      listOptions: (selectedId: string | undefined): Option[] =>
        activityTypes
          .filter(({ id, archivedAt }) => !archivedAt || id === selectedId)
          .map(({ id, name, iconName }) => ({
            value: id,
            label: pickText(name),
            leading: <ArtDisc picture={getPicture(iconName)} size={40} />,
          })),
    };
  }, [data, pickText, formatNumber, language]);
}
