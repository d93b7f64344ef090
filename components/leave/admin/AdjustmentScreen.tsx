import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipField,
  ChipRow,
  Columns,
  FormScreen,
  HoursField,
  MultiSelectField,
  requiredList,
  requiredText,
  showSuccess,
  StatTile,
  SwitchField,
  TextField,
  toMemberOption,
  useAreas,
  useColleagues,
  useForm,
  yup,
  type FieldProps,
  type RouteProps,
} from '@/components/common';
import { t as translate } from '@/i18n';
import { useAdjustLeaveBalancesMutation, useListMemberLeaveBalancesQuery } from '@/services/api';

import { useLeaveFormat } from '../useLeaveFormat';
import {
  isDeduction,
  listChanges,
  toAdjustmentInput,
  usesLimit,
  type AdjustmentKind,
  type AdjustmentValues,
} from './adjustment';
import { useBalanceTypes } from './useBalanceTypes';

const KINDS: AdjustmentKind[] = ['grant', 'correction', 'expiry', 'payout'];
const MAX_HOURS = 4000;

const schema = yup.object({
  memberIds: requiredList(),
  minutes: yup
    .number()
    .required()
    .test(
      'range',
      () => translate('leave.admin.hoursRange', { limit: MAX_HOURS }),
      (minutes, { parent }) => minutes >= (usesLimit(parent as AdjustmentValues) ? 0 : 1) && minutes <= MAX_HOURS * 60,
    ),
  note: yup
    .string()
    .max(500)
    .when('kind', { is: 'correction', then: () => requiredText(500) }),
});

/** The members to adjust, with one-tap selections of everyone or of an area. */
function MembersField(field: Omit<FieldProps<string[]>, 'label'>) {
  const { t } = useTranslation();
  const { colleagues, activeColleagues } = useColleagues();
  const { activeAreas } = useAreas();
  const groups = [
    { id: 'everyone', name: t('leave.admin.everyone'), members: activeColleagues },
    ...activeAreas.map((area) => ({
      ...area,
      members: activeColleagues.filter(({ areaIds }) => areaIds.includes(area.id)),
    })),
  ];
  const selectedIds = new Set(field.value);
  return (
    <>
      <MultiSelectField
        label={t('leave.admin.people')}
        icon="account-multiple-outline"
        options={colleagues.filter(({ id, active }) => active || selectedIds.has(id)).map(toMemberOption)}
        {...field}
      />
      <ChipRow>
        {groups.map(({ id, name, members }) => {
          const memberIds = members.map((member) => member.id);
          const isSelected =
            memberIds.length === selectedIds.size && memberIds.every((memberId) => selectedIds.has(memberId));
          return (
            memberIds.length > 0 && (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={isSelected}
                onPress={() => field.onChange(isSelected ? [] : memberIds)}
              />
            )
          );
        })}
      </ChipRow>
    </>
  );
}

function Preview({ values }: { values: AdjustmentValues }) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedDuration } = useLeaveFormat();
  const { currentData: balances } = useListMemberLeaveBalancesQuery({ leaveTypeId: values.leaveTypeId });
  if (!balances || values.memberIds.length === 0 || !Number.isFinite(values.minutes)) return null;
  const minutesByMemberId = new Map(balances.map(({ memberId, minutes }) => [memberId, minutes]));
  const changes = listChanges(
    values,
    values.memberIds.map((memberId) => minutesByMemberId.get(memberId) ?? 0),
  );
  const totalMin = changes.reduce((sum, change) => sum + change, 0);
  return (
    <Columns aria-live="polite">
      <StatTile tone="info" value={formatNumber(changes.length)} label={t('leave.admin.people')} />
      <StatTile
        tone={totalMin < 0 ? 'warning' : 'success'}
        value={formatSignedDuration(totalMin)}
        label={t('leave.admin.total')}
      />
    </Columns>
  );
}

export function AdjustmentScreen({ route }: RouteProps<{ leaveTypeId: string; memberId?: string }>) {
  const { leaveTypeId, memberId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rethrowFormatted } = useLeaveFormat();
  const { options: typeOptions } = useBalanceTypes();
  const [adjustBalances] = useAdjustLeaveBalancesMutation();
  const form = useForm<AdjustmentValues>({
    initialValues: {
      kind: 'grant',
      leaveTypeId,
      memberIds: memberId ? [memberId] : [],
      minutes: undefined,
      direction: 'add',
      isAboveLimit: false,
      note: '',
    },
    schema,
    onSubmit: async (values, clientId) => {
      const leaveAdjustmentInput = toAdjustmentInput(values, clientId);
      const { memberCount } = await adjustBalances({ leaveAdjustmentInput }).unwrap().catch(rethrowFormatted);
      showSuccess(t('common.saved'), t('leave.personCount', { count: memberCount }));
      navigation.goBack();
    },
  });
  const { values } = form;
  const isCorrection = values.kind === 'correction';
  return (
    <FormScreen title={t('leave.admin.changeBalances')} form={form} summary={<Preview values={values} />}>
      <ChipField
        label={t('leave.admin.change')}
        hint={t(`leave.admin.kindHints.${values.kind}`)}
        options={KINDS.map((kind) => ({ value: kind, label: t(`leave.entryKinds.${kind}`) }))}
        {...form.getField('kind')}
      />
      <ChipField label={t('leave.type')} options={typeOptions} {...form.getField('leaveTypeId')} />
      <MembersField {...form.getField('memberIds')} />
      {isCorrection && (
        <ChipField<AdjustmentValues['direction']>
          label={t('leave.admin.direction')}
          options={[
            { value: 'add', label: t('common.add') },
            { value: 'subtract', label: t('leave.admin.subtract') },
          ]}
          {...form.getField('direction')}
        />
      )}
      {isDeduction(values.kind) && (
        <SwitchField label={t('leave.admin.aboveLimit')} {...form.getField('isAboveLimit')} />
      )}
      <HoursField
        label={usesLimit(values) ? t('leave.admin.hoursKept') : t('leave.admin.hoursPerPerson')}
        {...form.getField('minutes')}
      />
      <TextField label={isCorrection ? t('common.reason') : t('common.note')} {...form.getField('note')} />
    </FormScreen>
  );
}
