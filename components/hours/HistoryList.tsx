import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowCard, useColleagues, useFormat, type IconName, type Tone } from '@/components/common';
import type { TimesheetEvent } from '@/services/api';
import { joinParts } from '@/utils/text';

const eventStyles: Record<TimesheetEvent['kind'], { name: IconName; tone: Tone }> = {
  submitted: { name: 'send-outline', tone: 'info' },
  approved: { name: 'check', tone: 'success' },
  rejected: { name: 'undo', tone: 'danger' },
  changed: { name: 'pencil-outline', tone: 'warning' },
};

export function HistoryList({ events }: { events: TimesheetEvent[] }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const { getName } = useColleagues();
  return (
    <RowCard>
      {events.map(({ id, kind, approvedMin, actorId, at, reason }) => (
        <ListRow
          key={id}
          leading={<IconDisc {...eventStyles[kind]} />}
          title={joinParts(
            kind === 'changed' ? t('hours.issues.changed') : t(`hours.statuses.${kind}`),
            approvedMin !== undefined && formatDuration(approvedMin),
          )}
          subtitle={joinParts(getName(actorId), formatDateTime(at), reason)}
        />
      ))}
    </RowCard>
  );
}
