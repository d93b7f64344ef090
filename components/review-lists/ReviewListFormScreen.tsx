import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FormScreen,
  MultiSelectField,
  Notice,
  requiredList,
  requiredText,
  showSuccess,
  TextField,
  toMemberOption,
  useColleagues,
  useForm,
  useFormat,
  useToday,
  yup,
  type RouteProps,
} from '@/components/common';
import { toLocationOption, useLocations } from '@/components/crop';
import { useCreateReviewListMutation, type CreateReviewListInput } from '@/services/api';
import { useProfile } from '@/store';
import { addDays } from '@/utils/dates';

const MAX_BATCH_COUNT = 500;
const DEFAULT_DUE_DAY_COUNT = 7;

type FormValues = Omit<CreateReviewListInput, 'clientId' | 'batchIds'> & { memberIds: string[] };

const batchSchema = yup.object({ name: requiredText(80) });
const locationSchema = batchSchema.shape({ locationIds: requiredList() });

/** With `batchIds` the list holds those batches. Otherwise the form asks for locations, starting from `locationId`. */
export function ReviewListFormScreen({ route }: RouteProps<{ batchIds?: string[]; locationId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { member } = useProfile();
  const { batchIds, locationId } = route.params;
  const { activeLocations, getLocation } = useLocations();
  const staff = useColleagues().activeColleagues.filter(
    ({ id, roles, startDate }) => id !== member.id && startDate <= today && roles.some((role) => role !== 'sales'),
  );
  const [createList] = useCreateReviewListMutation();
  const form = useForm<FormValues>({
    initialValues: {
      name: t('reviewLists.defaultName', {
        subject: getLocation(locationId)?.name ?? formatDate(today),
      }).slice(0, 80),
      dueOn: addDays(today, DEFAULT_DUE_DAY_COUNT),
      memberIds: [],
      ...(!batchIds && { locationIds: locationId ? [locationId] : [] }),
    },
    schema: batchIds ? batchSchema : locationSchema,
    onSubmit: async (values, clientId) => {
      const list = await createList({ createReviewListInput: { ...values, batchIds, clientId } }).unwrap();
      showSuccess(t('reviewLists.created'));
      navigation.dispatch(StackActions.replace('ReviewList', { reviewListId: list.id }));
    },
  });

  return (
    <FormScreen title={t('reviewLists.create')} submitLabel={t('reviewLists.submit')} form={form}>
      {batchIds && batchIds.length > MAX_BATCH_COUNT && (
        <Notice tone="danger" message={t('reviewLists.errors.too_many_batches', { limit: MAX_BATCH_COUNT })} />
      )}
      {batchIds ? (
        <Notice tone="info" icon="sprout-outline" message={t('reviewLists.batchCount', { count: batchIds.length })} />
      ) : (
        <MultiSelectField
          label={t('reviewLists.locations')}
          hint={t('reviewLists.locationsHint')}
          icon="map-marker-outline"
          options={activeLocations.map(toLocationOption)}
          {...form.getField('locationIds')}
          value={form.values.locationIds ?? []}
        />
      )}
      <TextField label={t('common.name')} maxLength={80} {...form.getField('name')} />
      <DateField
        label={t('reviewLists.dueOn')}
        minimumDate={today}
        {...form.getField('dueOn')}
        onClear={() => form.setValue('dueOn', undefined)}
      />
      <MultiSelectField
        label={t('reviewLists.colleagues')}
        hint={t('reviewLists.colleaguesHint')}
        icon="account-multiple-outline"
        options={staff.map(toMemberOption)}
        {...form.getField('memberIds')}
      />
    </FormScreen>
  );
}
