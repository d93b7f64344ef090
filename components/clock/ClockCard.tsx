import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Gradient, Icon, QueryView, Text, useAction, useFormat, useNow } from '@/components/common';
import { useProfile } from '@/store';
import { getDateInZone, getStartOfWeek } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { MissedFinishSheet } from './MissedFinishSheet';
import { countMinutes, isOverdue, sumMinutesSince, type KnownEvent } from './shifts';
import { useClock } from './useClock';
import { useSites } from './useSites';

/** The button reverses its meaning under the finger, so it stays locked for the length of a double tap. */
const DOUBLE_TAP_MS = 600;

function StateLabel({ latestEvent }: { latestEvent?: KnownEvent }) {
  const { t } = useTranslation();
  const { getSiteName } = useSites();
  const kind = latestEvent?.kind ?? 'out';
  return (
    <View className="flex-row items-center gap-2 self-start rounded-2xl bg-black/25 px-2.5 py-1">
      <View className={`h-2 w-2 rounded-full ${kind === 'in' ? 'bg-accent' : 'border border-white'}`} />
      <Text variant="captionStrong" color="white" className="shrink">
        {joinParts(t(`clock.state.${kind}`), kind === 'in' && getSiteName(latestEvent?.siteId))}
      </Text>
    </View>
  );
}

function WorkedTime({ events }: { events: KnownEvent[] }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatTime, timeZone } = useFormat();
  const { weekStartsOn } = useProfile().organization;
  const now = useNow();
  const today = getDateInZone(now, timeZone);
  const latestEvent = events.at(-1);
  const startAt = latestEvent?.kind === 'in' ? latestEvent.at : undefined;

  if (startAt && isOverdue(startAt, now)) {
    return (
      <View className="gap-0.5 py-1">
        <Text variant="display" color="white">
          {t('clock.forgotTitle')}
        </Text>
        <Text color="white">{t('clock.inSince', { time: formatDateTime(startAt) })}</Text>
      </View>
    );
  }
  const minutes = startAt ? countMinutes(startAt, now) : sumMinutesSince(events, today, now, timeZone);
  const weekMin = sumMinutesSince(events, getStartOfWeek(today, weekStartsOn), now, timeZone);
  return (
    <View>
      <Text variant="figure" color="white" numberOfLines={1} adjustsFontSizeToFit>
        {minutes > 0 ? formatDuration(minutes) : t('common.duration.minutes', { minutes })}
      </Text>
      <Text color="white">
        {joinParts(
          startAt ? t('clock.since', { time: formatTime(startAt) }) : t('clock.workedToday'),
          t('clock.thisWeek', { duration: formatDuration(weekMin) }),
        )}
      </Text>
    </View>
  );
}

export function ClockCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, events, nextKind, isPending, toggleClock, questionedShift, closeQuestion } = useClock();
  const clocking = useAction(async () => {
    if (await toggleClock()) await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  });

  return (
    <QueryView query={query} skeleton="card">
      {() => (
        <View className="gap-1.5 overflow-hidden rounded-3xl bg-primary p-[18px]">
          <Gradient />
          <StateLabel latestEvent={events.at(-1)} />
          <WorkedTime events={events} />
          {isPending && (
            <View className="flex-row items-center gap-1.5">
              <Icon name="cloud-upload-outline" size={18} color="white" />
              <Text variant="captionStrong" color="white" className="shrink">
                {t('clock.savedOnPhone')}
              </Text>
            </View>
          )}
          <View className="mt-2 flex-row flex-wrap gap-2.5">
            <Button
              label={t(`clock.action.${nextKind}`)}
              variant="light"
              className="grow-[4]"
              isLoading={clocking.isRunning}
              onPress={clocking.run}
            />
            <Button
              label={t('clock.scan')}
              icon="qrcode-scan"
              variant="translucent"
              className="grow"
              onPress={() => navigation.navigate('ClockScan')}
            />
          </View>
          {questionedShift && <MissedFinishSheet shift={questionedShift} onClose={closeQuestion} />}
        </View>
      )}
    </QueryView>
  );
}
