import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, showSuccess, Text, useAction, useColleagues, useFormat } from '@/components/common';
import { useResolveClockFlagsMutation, type FlaggedClockEvent } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useTimesheetNavigation } from './useTimesheetNavigation';

/** Returns the flag that put an event on the board. */
export function getMainFlag({ flags }: FlaggedClockEvent) {
  return (['unpaired', 'typed_time'] as const).find((flag) => flags.includes(flag)) ?? 'retired_code';
}

export function FlagSheet({ event, onClose }: { event: FlaggedClockEvent; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const { openWeek } = useTimesheetNavigation();
  const [resolveClockFlags] = useResolveClockFlagsMutation();
  const flag = getMainFlag(event);
  const resolving = useAction(
    async () => {
      await resolveClockFlags({ eventId: event.id }).unwrap();
      showSuccess(t('attendance.accepted'));
      onClose();
    },
    { showsErrorToast: false },
  );

  function openCorrection() {
    onClose();
    openWeek(event.memberId, event.shiftStartAt);
  }

  return (
    <Sheet
      title={getName(event.memberId)}
      subtitle={joinParts(t(`hours.eventKinds.${event.kind}`), formatDateTime(event.at))}
      onClose={onClose}
      footer={
        <>
          {flag !== 'unpaired' && (
            <Button
              label={t('attendance.accept')}
              icon="check"
              isLoading={resolving.isRunning}
              onPress={resolving.run}
            />
          )}
          <Button label={t('attendance.correct')} icon="pencil-outline" variant="outline" onPress={openCorrection} />
        </>
      }
    >
      <Text>{t(`attendance.flagExplanations.${flag}`)}</Text>
      {resolving.errorMessage && <Notice tone="danger" message={resolving.errorMessage} />}
    </Sheet>
  );
}
