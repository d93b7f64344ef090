import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  MultiSelectField,
  PictureField,
  requiredTranslatedText,
  showSuccess,
  SwitchField,
  TranslatedTextField,
  useForm,
  useFormat,
  workPictures,
  yup,
  type RouteProps,
} from '@/components/common';
import { useKnowledgeItems } from '@/components/knowledge';
import { useCreateActivityTypeMutation, useUpdateActivityTypeMutation, type ActivityType } from '@/services/api';
import { usePermission } from '@/store';

const schema = yup.object({ name: requiredTranslatedText() });

export function ActivityTypeFormScreen({ route }: RouteProps<{ activityType?: ActivityType }>) {
  const { activityType } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const { safetyItems } = useKnowledgeItems();
  const hasKnowledge = usePermission('knowledge.read');
  const [createActivityType] = useCreateActivityTypeMutation();
  const [updateActivityType] = useUpdateActivityTypeMutation();
  const form = useForm({
    initialValues: {
      name: activityType?.name ?? {},
      unit: activityType?.unit ?? {},
      iconName: activityType?.iconName ?? 'pottedPlant',
      safetyItemIds: activityType?.safetyItemIds ?? [],
      isArchived: Boolean(activityType?.archivedAt),
    },
    schema,
    onSubmit: async ({ isArchived, ...input }, clientId) => {
      await (
        activityType
          ? updateActivityType({ activityTypeId: activityType.id, updateActivityTypeInput: { ...input, isArchived } })
          : createActivityType({ createActivityTypeInput: { ...input, clientId } })
      ).unwrap();
      navigation.goBack();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormScreen title={activityType ? pickText(activityType.name) : t('planner.types.add')} form={form}>
      <TranslatedTextField label={t('common.name')} {...form.getField('name')} />
      <TranslatedTextField
        label={t('planner.types.unit')}
        hint={t('planner.types.unitHint')}
        {...form.getField('unit')}
      />
      {hasKnowledge && (
        <MultiSelectField
          label={t('planner.types.safetyItems')}
          hint={t('planner.types.safetyHint')}
          icon="shield-check-outline"
          options={safetyItems.map(({ id, title }) => ({ value: id, label: pickText(title) }))}
          {...form.getField('safetyItemIds')}
        />
      )}
      <PictureField label={t('planner.types.picture')} pictures={workPictures} {...form.getField('iconName')} />
      {activityType && (
        <SwitchField label={t('common.archived')} hint={t('planner.archivedHint')} {...form.getField('isArchived')} />
      )}
    </FormScreen>
  );
}
