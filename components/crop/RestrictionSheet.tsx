import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  DateField,
  FormSheet,
  Notice,
  showSuccess,
  TextField,
  TimeField,
  useAction,
  useForm,
  useFormat,
  useMemberServices,
  useNow,
  yup,
} from '@/components/common';
import type { EntryRestrictionInput, Location } from '@/services/api';
import { combineDateAndTime, getDateInZone, getTimeInZone } from '@/utils/dates';

import { isEntryRestricted } from './directory';
import { entryRestrictionKind } from './events/outboxKinds';

const PRESET_HOURS = [4, 12, 24, 48];
const HOUR_MS = 3_600_000;
const ROUNDING_MS = 300_000;

interface RestrictionSheetProps {
  location: Location;
  /** A refused entry to edit and resend. */
  draft?: EntryRestrictionInput;
  onClose: () => void;
}

export function RestrictionSheet({ location, draft, onClose }: RestrictionSheetProps) {
  const { t } = useTranslation();
  const { outbox } = useMemberServices();
  const { timeZone, formatDateTime, formatDuration } = useFormat();
  const now = useNow();
  const isRestricted = isEntryRestricted(location, now);
  const splitInstant = (instant: string | number) => ({
    date: getDateInZone(instant, timeZone),
    time: getTimeInZone(instant, timeZone),
  });

  async function queueRestriction(clientId: string, restrictedEntryUntil?: string, note?: string) {
    const title = restrictedEntryUntil
      ? t('crop.restriction.until', { time: formatDateTime(restrictedEntryUntil) })
      : t('crop.restriction.lifted');
    const input = { clientId: draft?.clientId ?? clientId, restrictedEntryUntil, note, at: new Date().toISOString() };
    await outbox.enqueue(entryRestrictionKind, {
      clientId: input.clientId,
      payload: { locationId: location.id, entryRestrictionInput: input },
      summary: { title, detail: location.name },
    });
    onClose();
    showSuccess(title);
  }

  const initialInstant = draft?.restrictedEntryUntil ?? (isRestricted ? location.restrictedEntryUntil : undefined);
  const form = useForm<{ date?: string; time?: string; note: string }>({
    initialValues: {
      ...(initialInstant ? splitInstant(initialInstant) : { date: undefined, time: undefined }),
      note: draft?.note ?? (isRestricted ? (location.restrictedEntryNote ?? '') : ''),
    },
    schema: yup.object({
      date: yup.string().required(),
      time: yup
        .string()
        .required()
        .test('future', t('crop.restriction.past'), (time, { parent }) => {
          const { date } = parent as { date?: string };
          return !date || !time || Date.parse(combineDateAndTime(date, time, timeZone)) > now;
        }),
      note: yup.string().max(200),
    }),
    onSubmit: ({ date, time, note }, clientId) =>
      queueRestriction(clientId, combineDateAndTime(date!, time!, timeZone), note.trim()),
  });
  const lifting = useAction(() => queueRestriction(randomUUID()), { showsErrorToast: false });

  return (
    <FormSheet worksOffline title={t('crop.restriction.title')} subtitle={location.name} form={form} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_HOURS.map((hours) => {
          // Rounded up, so that the restriction is never shorter than the spray's label asks.
          const { date, time } = splitInstant(Math.ceil((now + hours * HOUR_MS) / ROUNDING_MS) * ROUNDING_MS);
          const applyPreset = () => {
            form.setValue('date', date);
            form.setValue('time', time);
          };
          const isSelected = form.values.date === date && form.values.time === time;
          return <Chip key={hours} label={formatDuration(hours * 60)} isSelected={isSelected} onPress={applyPreset} />;
        })}
      </View>
      <DateField label={t('common.date')} minimumDate={getDateInZone(now, timeZone)} {...form.getField('date')} />
      <TimeField label={t('crop.restriction.time')} {...form.getField('time')} />
      <TextField label={t('crop.restriction.note')} {...form.getField('note')} />
      {isRestricted && (
        <Button
          label={t('crop.restriction.lift')}
          variant="outline"
          isLoading={lifting.isRunning}
          onPress={lifting.run}
        />
      )}
      {lifting.errorMessage && <Notice tone="danger" message={lifting.errorMessage} />}
    </FormSheet>
  );
}
