import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  DateField,
  FormSheet,
  IconButton,
  IconDisc,
  List,
  ListRow,
  requiredText,
  Screen,
  showSuccess,
  Text,
  TextField,
  useForm,
  useFormat,
  useToday,
  yup,
} from '@/components/common';
import { useCreateHolidayMutation, useListHolidaysQuery, useUpdateHolidayMutation, type Holiday } from '@/services/api';

const schema = yup.object({ name: requiredText(80), date: yup.string().required() });

function RemoveButton({ holiday, onRemoved }: { holiday: Holiday; onRemoved: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [updateHoliday] = useUpdateHolidayMutation();
  const removeHoliday = async () => {
    const { id: holidayId, name, date } = holiday;
    await updateHoliday({ holidayId, updateHolidayInput: { name, date, isArchived: true } }).unwrap();
    onRemoved();
    showSuccess(t('leave.admin.holidayRemoved'));
  };
  return (
    <>
      <Button label={t('common.remove')} variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('leave.admin.removeHolidayTitle', { name: holiday.name })}
          message={t('leave.admin.holidayHint')}
          confirmLabel={t('common.remove')}
          onConfirm={removeHoliday}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface HolidaySheetProps {
  holiday?: Holiday;
  onSaved: (holiday: Holiday) => void;
  onClose: () => void;
}

function HolidaySheet({ holiday, onSaved, onClose }: HolidaySheetProps) {
  const { t } = useTranslation();
  const [createHoliday] = useCreateHolidayMutation();
  const [updateHoliday] = useUpdateHolidayMutation();
  const form = useForm({
    initialValues: { name: holiday?.name ?? '', date: holiday?.date ?? '' },
    schema,
    onSubmit: async (values, clientId) => {
      const request = holiday
        ? updateHoliday({ holidayId: holiday.id, updateHolidayInput: { ...values, isArchived: false } })
        : createHoliday({ createHolidayInput: { ...values, clientId } });
      onSaved(await request.unwrap());
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet
      title={holiday ? t('leave.admin.editHoliday') : t('leave.admin.addHoliday')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('common.name')} {...form.getField('name')} />
      <DateField label={t('common.date')} hint={t('leave.admin.holidayHint')} {...form.getField('date')} />
      {holiday && <RemoveButton holiday={holiday} onRemoved={onClose} />}
    </FormSheet>
  );
}

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function HolidaysScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [year, setYear] = useState(getYear(today));
  const [editor, setEditor] = useState<{ holiday?: Holiday }>();
  const query = useListHolidaysQuery({ from: `${year}-01-01`, to: `${year}-12-31` });
  const addAction = { label: t('leave.admin.addHoliday'), icon: 'plus', onPress: () => setEditor({}) } as const;
  return (
    <Screen title={t('leave.admin.holidays')} isScrollable={false} actions={<IconButton {...addAction} />}>
      <View className="flex-row items-center justify-center gap-6">
        <IconButton label={t('leave.admin.previousYear')} icon="chevron-left" onPress={() => setYear(year - 1)} />
        <Text isTabular variant="title">
          {year}
        </Text>
        <IconButton label={t('leave.admin.nextYear')} icon="chevron-right" onPress={() => setYear(year + 1)} />
      </View>
      <List
        query={query}
        items={query.currentData}
        getKey={(holiday) => holiday.id}
        renderItem={(holiday) => (
          <ListRow
            title={holiday.name}
            subtitle={formatDate(holiday.date, 'weekdayLong')}
            leading={<IconDisc name="calendar-star" tone={holiday.date < today ? 'neutral' : 'success'} />}
            onPress={() => setEditor({ holiday })}
          />
        )}
        separator="line"
        empty={{
          picture: partyPopper,
          title: t('leave.admin.noHolidays', { year }),
          message: t('leave.admin.noHolidaysMessage'),
          action: addAction,
        }}
      />
      {editor && (
        <HolidaySheet {...editor} onSaved={({ date }) => setYear(getYear(date))} onClose={() => setEditor(undefined)} />
      )}
    </Screen>
  );
}
