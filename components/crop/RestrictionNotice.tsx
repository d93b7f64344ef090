import { useTranslation } from 'react-i18next';

import { Notice, useFormat, useNow } from '@/components/common';
import { joinParts } from '@/utils/text';

import { useLocations } from './directory';
import { isEntryRestricted } from './restrictions';

/** "Do not enter until tomorrow 07:00", for as long as that holds. */
export function RestrictionNotice({ locationId }: { locationId: string | undefined }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getLocation, isRestrictionPending } = useLocations();
  const location = getLocation(locationId);
  if (!isEntryRestricted(location, useNow()) || !location?.restrictedEntryUntil) return null;
  const title = t('crop.restriction.until', { time: formatDateTime(location.restrictedEntryUntil) });
  const detail = joinParts(
    location.restrictedEntryNote,
    isRestrictionPending(location.id) && t('common.waitingToSend'),
  );
  return (
    <Notice tone="danger" icon="hand-back-right-outline" title={detail ? title : undefined} message={detail || title} />
  );
}
