import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DatePickerSheet, Icon, Text, useFormat, useToday, type IconName } from '@/components/common';
import { useListPlansQuery, type Plan } from '@/services/api';
import { useProfile } from '@/store';
import { addDays, getStartOfWeek, getWeekOfDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

const DOT_CLASSES = { published: 'bg-primary', draft: 'border border-info' };

function WeekArrow({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="h-12 w-12 items-center justify-center active:opacity-70"
      onPress={onPress}
    >
      <Icon name={icon} color="muted" />
    </Pressable>
  );
}

interface DayProps {
  date: string;
  status?: Plan['status'];
  isSelected: boolean;
  onPress: () => void;
}

function Day({ date, status, isSelected, onPress }: DayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const restingColor = date === useToday() ? 'success' : undefined;
  const color = isSelected ? 'white' : restingColor;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(formatDate(date, 'weekdayLong'), status && t(`planner.status.${status}`))}
      className={`flex-1 items-center rounded-3xl pb-2 pt-2.5 active:opacity-70 ${isSelected ? 'bg-primary' : ''}`}
      onPress={onPress}
    >
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="header" color={color} maxFontSizeMultiplier={1.1}>
        {Number(date.slice(-2))}
      </Text>
      <View className={`mt-0.5 h-1.5 w-1.5 rounded-full ${status && !isSelected ? DOT_CLASSES[status] : ''}`} />
    </Pressable>
  );
}

interface WeekStripProps {
  areaId: string;
  date: string;
  onChange: (date: string) => void;
}

/** The days of one week. A filled dot marks a published plan, and a ring a draft. */
export function WeekStrip({ areaId, date, onChange }: WeekStripProps) {
  const { t } = useTranslation();
  const { formatDate, formatWeek } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const from = getStartOfWeek(date, useProfile().organization.weekStartsOn);
  const { currentData: plans } = useListPlansQuery({ areaId, from, to: addDays(from, 6) });
  const dates = Array.from({ length: 7 }, (_, index) => addDays(from, index));
  const caption = joinParts(formatWeek(getWeekOfDate(date)), formatDate(date, 'monthYear'));
  return (
    <View className="-mx-1 -mt-3">
      <View className="flex-row items-center">
        <WeekArrow label={t('planner.previousWeek')} icon="chevron-left" onPress={() => onChange(addDays(from, -1))} />
        <Pressable
          role="button"
          aria-label={`${t('common.date')}: ${caption}`}
          className="min-h-12 flex-1 items-center justify-center active:opacity-70"
          onPress={() => setIsPicking(true)}
        >
          <Text variant="label" color="muted" className="text-center" maxFontSizeMultiplier={1.1}>
            {caption}
          </Text>
        </Pressable>
        <WeekArrow label={t('planner.nextWeek')} icon="chevron-right" onPress={() => onChange(addDays(from, 7))} />
      </View>
      <View role="radiogroup" aria-label={t('common.date')} className="flex-row">
        {dates.map((day) => (
          <Day
            key={day}
            date={day}
            status={plans?.find((plan) => plan.date === day)?.status}
            isSelected={day === date}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
      {isPicking && (
        <DatePickerSheet
          title={t('common.date')}
          mode="date"
          initialValue={date}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
