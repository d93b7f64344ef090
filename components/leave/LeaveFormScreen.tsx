import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ChipField,
  Columns,
  DateField,
  FormScreen,
  HoursField,
  Notice,
  Screen,
  SelectField,
  StatTile,
  SwitchField,
  Text,
  TextField,
  useFormat,
  useIsNarrow,
  useQueryFallback,
  useSupervisedOptions,
  type RouteProps,
} from '@/components/common';
import { useListLeaveTypesQuery, type LeaveQuote, type LeaveType } from '@/services/api';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { useLeaveForm } from './useLeaveForm';

interface LeaveFormParams {
  /** A supervisor records approved leave for another member, instead of asking for their own. */
  isForColleague: boolean;
  memberId?: string;
}

/** On a narrow screen it is one line, because stacked tiles would leave no room for the form. */
function QuoteSummary({ quote, isPartDay }: { quote: LeaveQuote; isPartDay: boolean }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const isNarrow = useIsNarrow();
  const cost = formatDuration(quote.minutes);
  const remainingMin = quote.availableMin === undefined ? undefined : quote.availableMin - quote.minutes;
  if (isNarrow) {
    const remainder = remainingMin !== undefined && t('leave.balanceAfter', { duration: formatDuration(remainingMin) });
    return (
      <Text aria-live="polite" variant="label" className="text-center">
        {joinParts(cost, remainder)}
      </Text>
    );
  }
  return (
    <Columns aria-live="polite">
      <StatTile
        tone="info"
        value={cost}
        label={isPartDay ? t('leave.partDay') : t('leave.workingDayCount', { count: quote.days.length })}
      />
      {remainingMin !== undefined && (
        <StatTile
          tone={remainingMin < 0 ? 'danger' : 'success'}
          value={formatDuration(remainingMin)}
          label={t('leave.leftAfterwards')}
        />
      )}
    </Columns>
  );
}

function LeaveForm({ title, leaveTypes, ...params }: LeaveFormParams & { title: string; leaveTypes: LeaveType[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const ownId = useProfile().member.id;
  const memberOptions = useSupervisedOptions().filter(({ value }) => value !== ownId);
  const form = useLeaveForm({ ...params, defaultTypeId: leaveTypes[0]?.id ?? '', onSaved: () => navigation.goBack() });
  const { values, quote } = form;
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={params.isForColleague ? t('leave.record') : t('leave.sendRequest')}
      offlineMessage={t('leave.needsConnection')}
      summary={
        quote && quote.minutes > 0 && <QuoteSummary quote={quote} isPartDay={form.isSingleDay && values.isPartDay} />
      }
    >
      {params.isForColleague && (
        <SelectField
          label={t('leave.person')}
          icon="account-outline"
          hint={t('leave.recordHint')}
          options={memberOptions}
          {...form.getField('memberId')}
        />
      )}
      <ChipField
        label={t('leave.type')}
        options={leaveTypes.map(({ id, name }) => ({ value: id, label: pickText(name) }))}
        {...form.getField('leaveTypeId')}
      />
      <DateField label={t('leave.firstDay')} {...form.getField('from')} />
      <DateField
        label={t('leave.lastDay')}
        minimumDate={values.from || undefined}
        {...form.getField('to')}
        value={form.lastDay}
      />
      {quote && quote.holidays.length > 0 && (
        <Notice
          tone="info"
          icon="party-popper"
          message={t('leave.holidaysNotCounted', { names: quote.holidays.map(({ name }) => name).join(', ') })}
        />
      )}
      {form.isSingleDay && <SwitchField label={t('leave.partDay')} {...form.getField('isPartDay')} />}
      {form.isSingleDay && values.isPartDay && (
        <HoursField label={t('leave.hoursOff')} {...form.getField('partDayMin')} />
      )}
      <TextField label={t('leave.optionalReason')} {...form.getField('reason')} />
    </FormScreen>
  );
}

export function LeaveFormScreen({ route }: RouteProps<LeaveFormParams>) {
  const { t } = useTranslation();
  const query = useListLeaveTypesQuery();
  const fallback = useQueryFallback(query, { skeleton: 'detail' });
  const title = route.params.isForColleague ? t('leave.record') : t('leave.request');
  if (fallback) return <Screen title={title}>{fallback}</Screen>;
  const leaveTypes = (query.currentData ?? []).filter((leaveType) => !leaveType.archivedAt);
  return <LeaveForm {...route.params} title={title} leaveTypes={leaveTypes} />;
}
