import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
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

import { entryRestrictionKind, isEntryRestricted } from './restrictions';

const PRESET_HOURS = [4, 12, 24, 48];
const HOUR_MS = 3_600_000;
const ROUNDING_MS = 300_000;

/** Rounded up, so that the restriction is never shorter than the spray's label asks. */
function getPresetEndTime(hours: number): number {
  return Math.ceil((Date.now() + hours * HOUR_MS) / ROUNDING_MS) * ROUNDING_MS;
}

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
  // A colleague's change can arrive while the sheet is open, and the form does not show it.
  const [replacedRestrictionId] = useState(location.restrictionId);
  const [preset, setPreset] = useState<{ hours: number; date: string; time: string }>();
  const splitInstant = (instant: string | number) => ({
    date: getDateInZone(instant, timeZone),
    time: getTimeInZone(instant, timeZone),
  });

  const getPresetHours = ({ date, time }: { date?: string; time?: string }) =>
    preset?.date === date && preset?.time === time ? preset?.hours : undefined;

  async function queueRestriction(fields: EntryRestrictionInput) {
    const title = fields.restrictedEntryUntil
      ? t('crop.restriction.until', { time: formatDateTime(fields.restrictedEntryUntil) })
      : t('crop.restriction.lifted');
    const clientId = draft?.clientId ?? fields.clientId;
    const input = { ...fields, clientId, replacedRestrictionId, at: new Date().toISOString() };
    await outbox.enqueue(entryRestrictionKind, {
      clientId,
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
      queueRestriction({
        clientId,
        restrictedEntryUntil: combineDateAndTime(date!, time!, timeZone),
        isFromDuration: getPresetHours({ date, time }) !== undefined,
        note: note.trim(),
      }),
  });
  const lifting = useAction(() => queueRestriction({ clientId: randomUUID() }), { showsErrorToast: false });

  function applyPreset(hours: number) {
    const { date, time } = splitInstant(getPresetEndTime(hours));
    setPreset({ hours, date, time });
    form.setValue('date', date);
    form.setValue('time', time);
  }

  return (
    <FormSheet worksOffline title={t('crop.restriction.title')} subtitle={location.name} form={form} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={formatDuration(hours * 60)}
            isSelected={getPresetHours(form.values) === hours}
            onPress={() => applyPreset(hours)}
          />
        ))}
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
