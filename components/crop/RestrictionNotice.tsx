import { useTranslation } from 'react-i18next';

import { Notice, useFormat, useNow } from '@/components/common';
import { joinParts } from '@/utils/text';

import { useLocations } from './directory';
import { isEntryRestricted } from './restrictions';

/** Returns a function that gives "Do not enter until 07:00" while that holds. Paper needs its own time format. */
export function useDescribeRestriction() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getLocation } = useLocations();
  const now = useNow();
  return (
    locationId: string | undefined,
    formatInstant: (instant: string) => string = formatDateTime,
  ): string | undefined => {
    const location = getLocation(locationId);
    if (!location?.restrictedEntryUntil || !isEntryRestricted(location, now)) return undefined;
    return t('crop.restriction.until', { time: formatInstant(location.restrictedEntryUntil) });
  };
}

export function RestrictionNotice({ locationId }: { locationId: string | undefined }) {
  const { t } = useTranslation();
  const { getLocation, isRestrictionPending } = useLocations();
  const title = useDescribeRestriction()(locationId);
  if (!title || !locationId) return null;
  const detail = joinParts(
    getLocation(locationId)?.restrictedEntryNote,
    isRestrictionPending(locationId) && t('common.waitingToSend'),
  );
  return (
    <Notice tone="danger" icon="hand-back-right-outline" title={detail ? title : undefined} message={detail || title} />
  );
}
