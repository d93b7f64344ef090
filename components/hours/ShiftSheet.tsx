import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSites } from '@/components/clock';
import {
  Button,
  IconDisc,
  Notice,
  ReasonSheet,
  Sheet,
  showSuccess,
  Text,
  useAction,
  useColleagues,
  useFormat,
} from '@/components/common';
import {
  useCorrectClockEventsMutation,
  useResolveClockFlagsMutation,
  type ClockEvent,
  type ClockShift,
} from '@/services/api';
import { useProfile } from '@/store';
import { getStartOfWeek } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { MarkTags } from './DayList';
import { getShiftId, listShiftEvents, needsAcceptance } from './shifts';
import { useShiftFormat } from './useShiftFormat';

function EventRow({ event }: { event: ClockEvent }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const { getSiteName } = useSites();
  const notes = [
    event.siteId && getSiteName(event.siteId),
    event.enteredBy && joinParts(t('hours.enteredBy', { name: getName(event.enteredBy) }), event.reason),
    event.flags.includes('late') && t('hours.receivedAt', { time: formatDateTime(event.receivedAt) }),
    event.rawAt && t('hours.phoneTime', { time: formatDateTime(event.rawAt) }),
    event.resolvedBy && t('hours.acceptedBy', { name: getName(event.resolvedBy) }),
  ].filter((note) => typeof note === 'string' && note !== '');
  return (
    <View className="flex-row gap-3">
      <IconDisc name={event.kind === 'in' ? 'login' : 'logout'} tone={event.kind === 'in' ? 'success' : 'info'} />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="heading">{`${t(`hours.eventKinds.${event.kind}`)} ${formatTime(event.at)}`}</Text>
          <MarkTags events={[event]} />
        </View>
        {notes.map((note, index) => (
          <Text key={index} variant="detail">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

function CorrectionButtons({ shift, onClose }: { shift: ClockShift; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShiftTimes } = useShiftFormat();
  const [correctEvents] = useCorrectClockEventsMutation();
  const [resolveFlags] = useResolveClockFlagsMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { memberId } = shift;
  const weekStart = getStartOfWeek(shift.workDate, useProfile().organization.weekStartsOn);
  const events = listShiftEvents(shift);
  const flaggedEvents = events.filter(needsAcceptance);

  const acceptance = useAction(
    async () => {
      for (const event of flaggedEvents) await resolveFlags({ eventId: event.id }).unwrap();
      onClose();
      showSuccess(t('hours.timesAccepted'));
    },
    { showsErrorToast: false },
  );
  async function removeShift(reason: string) {
    const clockCorrectionInput = { reason, voidEventIds: events.map((event) => event.id), addEvents: [] };
    await correctEvents({ memberId, clockCorrectionInput }).unwrap();
    onClose();
    showSuccess(t('hours.shiftRemoved'));
  }
  function openCorrection() {
    onClose();
    navigation.navigate('ShiftCorrection', { memberId, weekStart, shiftId: getShiftId(shift) });
  }

  return (
    <>
      {acceptance.errorMessage && <Notice tone="danger" message={acceptance.errorMessage} />}
      <Button label={t('hours.correctTimes')} icon="pencil-outline" onPress={openCorrection} />
      {flaggedEvents.length > 0 && (
        <Button
          label={t('hours.acceptTimes')}
          variant="outline"
          isLoading={acceptance.isRunning}
          onPress={acceptance.run}
        />
      )}
      <Button label={t('hours.removeShift')} variant="danger" onPress={() => setIsRemoving(true)} />
      {isRemoving && (
        <ReasonSheet
          title={t('hours.removeShift')}
          subtitle={formatShiftTimes(shift)}
          submitLabel={t('common.remove')}
          onSubmit={removeShift}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

interface ShiftSheetProps {
  shift: ClockShift;
  isOwn: boolean;
  onReport: () => void;
  onClose: () => void;
}

export function ShiftSheet({ shift, isOwn, onReport, onClose }: ShiftSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  return (
    <Sheet
      title={formatDate(shift.workDate, 'weekdayLong')}
      subtitle={shift.in && shift.out ? formatDuration(shift.minutes) : t('hours.incompleteShift')}
      footer={
        isOwn ? (
          <Button label={t('hours.report.title')} icon="flag-outline" variant="outline" onPress={onReport} />
        ) : (
          <CorrectionButtons shift={shift} onClose={onClose} />
        )
      }
      onClose={onClose}
    >
      {listShiftEvents(shift).map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Sheet>
  );
}
