import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DateField,
  EmailField,
  Field,
  FormScreen,
  HoursField,
  MultiChipField,
  Notice,
  optionalEmail,
  requiredList,
  requiredText,
  SectionHeader,
  SelectField,
  showSuccess,
  TextField,
  toAreaOption,
  useAreas,
  useForm,
  useFormat,
  useIsNarrow,
  useToday,
  yup,
  type FieldProps,
  type RouteProps,
} from '@/components/common';
import { languageOptions, t as translate } from '@/i18n';
import { useCreateMemberMutation, useInviteMemberMutation, useUpdateMemberMutation, type Member } from '@/services/api';

import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from './weekdays';

const ROLES: Member['roles'] = ['worker', 'supervisor', 'sales', 'admin'];
const DEFAULT_WORKING_MINUTES = [480, 480, 480, 480, 480, 0, 0];

function limitHours(minutes: number | undefined, maxHours: number): boolean {
  return minutes === undefined || (minutes >= 0 && minutes <= maxHours * 60);
}

const schema = yup.object({
  displayName: requiredText(120),
  roles: requiredList(),
  email: optionalEmail(),
  payrollNumber: yup.string().max(40),
  contractMin: yup.number().test(
    'hours',
    () => translate('admin.members.hoursRange', { limit: 168 }),
    (minutes) => limitHours(minutes, 168),
  ),
  workingMinutes: yup.mixed<(number | undefined)[]>().test(
    'hours',
    () => translate('admin.members.hoursRange', { limit: 24 }),
    (week) => week?.every((minutes) => limitHours(minutes, 24)),
  ),
});

function WorkingWeekField({ value, onChange, ...frame }: FieldProps<(number | undefined)[]>) {
  const { language } = useTranslation().i18n;
  const isNarrow = useIsNarrow();
  return (
    <Field {...frame}>
      <View className="flex-row flex-wrap gap-2">
        {WEEKDAYS_FROM_MONDAY.map((weekday, index) => (
          <HoursField
            key={weekday}
            className={isNarrow ? 'w-[48%]' : 'w-[31%]'}
            label={getWeekdayName(weekday, language, 'ddd')}
            value={value[index]}
            onChange={(minutes) => onChange(value.map((other, otherIndex) => (otherIndex === index ? minutes : other)))}
          />
        ))}
      </View>
    </Field>
  );
}

interface ContractValues {
  contractMin?: number;
  workingMinutes: (number | undefined)[];
}

/** Leave is priced by the working week, so a week that differs from the contract is usually an oversight. */
function ContractMismatchNotice({ contractMin, workingMinutes }: ContractValues) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const weekMin = workingMinutes.reduce<number>((sum, minutes = 0) => sum + minutes, 0);
  if (!contractMin || !Number.isFinite(weekMin) || weekMin === contractMin) return null;
  const durations = { week: formatDuration(weekMin), contract: formatDuration(contractMin) };
  return <Notice tone="warning" message={t('admin.members.contractMismatch', durations)} />;
}

function useMemberForm(member: Member | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { activeAreas } = useAreas();
  const [createMember] = useCreateMemberMutation();
  const [updateMember] = useUpdateMemberMutation();
  const [inviteMember] = useInviteMemberMutation();
  const workingMinutes: (number | undefined)[] = member?.workingMinutes ?? DEFAULT_WORKING_MINUTES;
  return useForm({
    initialValues: {
      displayName: member?.displayName ?? '',
      roles: member?.roles ?? ROLES.slice(0, 1),
      areaIds: member?.areaIds ?? (activeAreas.length === 1 ? activeAreas.map((area) => area.id) : []),
      startDate: member?.startDate ?? today,
      language: member?.language,
      contractMin: member?.contractMin,
      workingMinutes,
      payrollNumber: member?.payrollNumber ?? '',
      email: '',
    },
    schema,
    onSubmit: async ({ email, ...values }, clientId) => {
      const memberInput = {
        ...values,
        contractMin: values.contractMin || undefined,
        workingMinutes: values.workingMinutes.map((minutes) => minutes ?? 0),
      };
      if (member) {
        await updateMember({ memberId: member.id, memberInput }).unwrap();
        navigation.goBack();
      } else {
        const { id } = await createMember({ createMemberInput: { ...memberInput, clientId } }).unwrap();
        const invitation = await inviteMember({
          memberId: id,
          invitationInput: { email: email.trim() || undefined },
        }).unwrap();
        navigation.dispatch(StackActions.replace('MemberInvitation', { invitation }));
      }
      showSuccess(t('common.saved'));
    },
  });
}

export function MemberFormScreen({ route }: RouteProps<{ member?: Member }>) {
  const { member } = route.params;
  const { t } = useTranslation();
  const { activeAreas } = useAreas();
  const form = useMemberForm(member);
  return (
    <FormScreen
      title={member?.displayName ?? t('admin.members.add')}
      submitLabel={member ? undefined : t('admin.members.addAndInvite')}
      form={form}
    >
      <TextField label={t('admin.members.name')} autoCapitalize="words" {...form.getField('displayName')} />
      <MultiChipField
        label={t('admin.members.roles')}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        {...form.getField('roles')}
      />
      {activeAreas.length > 0 && (
        <MultiChipField
          label={t('admin.areas.title')}
          hint={t('admin.members.areasHint')}
          options={activeAreas.map(toAreaOption)}
          {...form.getField('areaIds')}
        />
      )}
      <DateField
        label={t('admin.members.startDate')}
        hint={t('admin.members.startDateHint')}
        {...form.getField('startDate')}
      />
      <SelectField
        label={t('auth.language')}
        icon="translate"
        placeholder={t('profile.organizationLanguage')}
        options={languageOptions}
        onClear={() => form.setValue('language', undefined)}
        {...form.getField('language')}
      />
      {!member && <EmailField hint={t('admin.invitation.emailHint')} {...form.getField('email')} />}
      <SectionHeader title={t('admin.members.contract')} />
      <HoursField
        label={t('admin.members.contractHours')}
        hint={t('admin.members.contractHint')}
        {...form.getField('contractMin')}
      />
      <ContractMismatchNotice contractMin={form.values.contractMin} workingMinutes={form.values.workingMinutes} />
      <WorkingWeekField
        label={t('admin.members.workingWeek')}
        hint={t('admin.members.workingWeekHint')}
        {...form.getField('workingMinutes')}
      />
      <TextField label={t('admin.members.payrollNumber')} autoCapitalize="none" {...form.getField('payrollNumber')} />
    </FormScreen>
  );
}
