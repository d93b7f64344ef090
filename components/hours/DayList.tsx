import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, RowCard, Tag, Text, useColleagues, useFormat } from '@/components/common';
import type { ClockEvent, ClockShift, TimesheetDay } from '@/services/api';
import { joinParts } from '@/utils/text';

import { getShiftId, listShiftEvents } from './shifts';
import { useShiftFormat } from './useShiftFormat';

export function MarkTags({ events }: { events: ClockEvent[] }) {
  return useShiftFormat()
    .listMarks(events)
    .map((mark) => <Tag key={mark.label} {...mark} />);
}

function ShiftRow({
  shift,
  showsDuration,
  onPress,
}: {
  shift: ClockShift;
  showsDuration: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { formatShiftTimes } = useShiftFormat();
  return (
    <Pressable
      role="button"
      className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border px-3 py-1.5 active:opacity-70"
      onPress={onPress}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text isTabular>{formatShiftTimes(shift)}</Text>
        {shift.isOpen && <Tag label={t('hours.issues.open_shift')} tone="warning" />}
        <MarkTags events={listShiftEvents(shift)} />
      </View>
      {showsDuration && <Text variant="detail">{formatDuration(shift.minutes)}</Text>}
      <Icon name="chevron-right" size={20} color="muted" />
    </Pressable>
  );
}

function VoidedEventLine({ event }: { event: ClockEvent }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { getName } = useColleagues();
  return (
    <Text variant="caption" className="px-1">
      <Text variant="caption" className="line-through">
        {`${t(`hours.eventKinds.${event.kind}`)} ${formatTime(event.at)}`}
      </Text>
      {` ${joinParts(t('hours.removedBy', { name: getName(event.voidedBy) }), event.voidReason)}`}
    </Text>
  );
}

function DayRow({ day, onOpenShift }: { day: TimesheetDay; onOpenShift: (shift: ClockShift) => void }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, pickText } = useFormat();
  const hasShifts = day.shifts.length > 0;
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading" color={hasShifts ? 'ink' : 'muted'}>
            {formatDate(day.date, 'weekdayShort')}
          </Text>
          {day.plannedMin > 0 && (
            <Text variant="caption">{t('hours.plannedDuration', { duration: formatDuration(day.plannedMin) })}</Text>
          )}
        </View>
        <Text variant="heading" color={hasShifts ? 'ink' : 'muted'}>
          {day.recordedMin > 0 ? formatDuration(day.recordedMin) : '–'}
        </Text>
      </View>
      {day.absences.map(({ name, minutes }, index) => (
        <View key={index} className="flex-row">
          <Tag
            tone="info"
            icon={minutes ? 'beach' : 'calendar-star'}
            label={joinParts(pickText(name), !!minutes && formatDuration(minutes))}
          />
        </View>
      ))}
      {day.shifts.map((shift) => (
        <ShiftRow
          key={getShiftId(shift)}
          shift={shift}
          showsDuration={day.shifts.length > 1}
          onPress={() => onOpenShift(shift)}
        />
      ))}
      {day.voidedEvents.map((event) => (
        <VoidedEventLine key={event.id} event={event} />
      ))}
    </View>
  );
}

export function DayList({ days, onOpenShift }: { days: TimesheetDay[]; onOpenShift: (shift: ClockShift) => void }) {
  return (
    <RowCard>
      {days.map((day) => (
        <DayRow key={day.date} day={day} onOpenShift={onOpenShift} />
      ))}
    </RowCard>
  );
}
