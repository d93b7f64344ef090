import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FormScreen,
  PickerField,
  requiredText,
  RowCard,
  SectionHeader,
  SelectField,
  showSuccess,
  SwitchField,
  TextField,
  toggleValue,
  useForm,
  yup,
} from '@/components/common';
import { languageOptions } from '@/i18n';
import { useUpdateOrganizationMutation, type Organization } from '@/services/api';
import { useProfile } from '@/store';
import { moment } from '@/utils/dates';

import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from './weekdays';

type Module = Organization['modules'][number];

const MODULES: Module[] = ['time', 'leave', 'planning', 'crop', 'sales', 'knowledge'];
const schema = yup.object({ name: requiredText(120) });

/** Sales requires crop, so the two switches move together where they must. */
function toggleModule(modules: Module[], module: Module): Module[] {
  const toggled = toggleValue(modules, module);
  if (!toggled.includes('sales') || toggled.includes('crop')) return toggled;
  return toggleValue(toggled, module === 'crop' ? 'sales' : 'crop');
}

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { name, modules, defaultLanguage, timeZone, weekStartsOn, isWeekStartLocked } = useProfile().organization;
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useForm({
    initialValues: { name, modules, defaultLanguage, timeZone, weekStartsOn },
    schema,
    onSubmit: async (settingsInput) => {
      await updateOrganization({ settingsInput }).unwrap();
      showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  const zoneOptions = moment.tz
    .names()
    .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ').replaceAll('/', ' / ') }));
  const weekdayOptions = (isWeekStartLocked ? [weekStartsOn] : WEEKDAYS_FROM_MONDAY).map((value) => ({
    value,
    label: getWeekdayName(value, i18n.language),
  }));

  return (
    <FormScreen title={t('admin.settings.title')} form={form}>
      <TextField label={t('common.name')} {...form.getField('name')} />
      <SelectField
        label={t('admin.settings.language')}
        icon="translate"
        options={languageOptions}
        {...form.getField('defaultLanguage')}
      />
      <SelectField
        label={t('admin.settings.timeZone')}
        icon="earth"
        options={zoneOptions}
        {...form.getField('timeZone')}
      />
      <PickerField
        label={t('admin.settings.weekStart')}
        hint={t('admin.errors.week_start_locked')}
        options={weekdayOptions}
        {...form.getField('weekStartsOn')}
      />
      <SectionHeader title={t('admin.settings.modules')} />
      <Field error={form.getError('modules')} hint={t('admin.settings.modulesHint')}>
        <RowCard>
          {MODULES.map((module) => (
            <SwitchField
              key={module}
              label={t(`admin.modules.${module}`)}
              hint={t(`admin.moduleHints.${module}`)}
              value={form.values.modules.includes(module)}
              onChange={() => form.setValue('modules', toggleModule(form.values.modules, module))}
            />
          ))}
        </RowCard>
      </Field>
    </FormScreen>
  );
}
