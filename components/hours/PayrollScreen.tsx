import moneyBag from '@iconify-icons/fluent-emoji-flat/money-bag';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  DateField,
  IconDisc,
  List,
  ListRow,
  Screen,
  SectionHeader,
  useColleagues,
  useFormat,
  useToday,
} from '@/components/common';
import { api, createPagedQuery, type PayrollPeriod } from '@/services/api';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { getFollowingPeriod, getMonthPeriod, getRecentWeeksPeriod, type PeriodDates } from './payrollPeriods';

const periodPages = createPagedQuery(api.endpoints.listPayrollPeriods, ['Payroll']);

function PeriodPicker({ latestPeriod }: { latestPeriod?: PayrollPeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { weekStartsOn } = useProfile().organization;
  const [pickedDates, setPickedDates] = useState<PeriodDates>();
  const presets = [
    ...(latestPeriod ? [{ label: t('hours.payroll.nextPeriod'), ...getFollowingPeriod(latestPeriod) }] : []),
    { label: t('hours.payroll.lastMonth'), ...getMonthPeriod(today, -1) },
    { label: t('hours.payroll.thisMonth'), ...getMonthPeriod(today) },
    { label: t('hours.payroll.lastWeek'), ...getRecentWeeksPeriod(today, weekStartsOn, 1) },
    { label: t('hours.payroll.lastFourWeeks'), ...getRecentWeeksPeriod(today, weekStartsOn, 4) },
  ];
  const { from, to } = pickedDates ?? presets[0]!;
  return (
    <>
      <ChipRow>
        {presets.map(({ label, ...dates }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={dates.from === from && dates.to === to}
            onPress={() => setPickedDates(dates)}
          />
        ))}
      </ChipRow>
      <DateField
        label={t('common.from')}
        value={from}
        onChange={(date) => setPickedDates({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label={t('common.to')}
        hint={t('hours.payroll.periodHint')}
        minimumDate={from}
        value={to}
        onChange={(date) => setPickedDates({ from, to: date })}
      />
      <Button
        label={t('hours.payroll.preview')}
        onPress={() => navigation.navigate('PayrollStatement', { from, to })}
      />
    </>
  );
}

function PeriodRow({ period }: { period: PayrollPeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormat();
  const { getName } = useColleagues();
  const { from, to } = period;
  const title = `${formatDate(from)} – ${formatDate(to, 'full')}`;
  return period.voidedAt ? (
    <ListRow
      leading={<IconDisc name="undo" tone="neutral" />}
      title={title}
      subtitle={joinParts(t('hours.payroll.undoneBy', { name: getName(period.voiderId) }), period.voidReason)}
    />
  ) : (
    <ListRow
      leading={<IconDisc name="check" />}
      title={title}
      subtitle={joinParts(formatDuration(period.payableMin), getName(period.payerId))}
      onPress={() => navigation.navigate('PayrollStatement', { from, to })}
    />
  );
}

export function PayrollScreen() {
  const { t } = useTranslation();
  const query = periodPages.usePages({});
  const periods = query.currentData;
  return (
    <Screen title={t('hours.payroll.title')} isScrollable={false}>
      <List
        query={query}
        items={periods}
        separator="line"
        getKey={(period) => period.id}
        renderItem={(period) => <PeriodRow period={period} />}
        empty={{
          isCompact: true,
          picture: moneyBag,
          title: t('hours.payroll.noPeriods'),
          message: t('hours.payroll.noPeriodsMessage'),
        }}
        header={
          periods && (
            <>
              <PeriodPicker latestPeriod={periods.find((period) => !period.voidedAt)} />
              <SectionHeader title={t('hours.payroll.paidPeriods')} />
            </>
          )
        }
      />
    </Screen>
  );
}
