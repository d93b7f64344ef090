import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  requiredText,
  SelectField,
  showSuccess,
  SwitchField,
  TextField,
  toAreaOption,
  useAreas,
  useForm,
  yup,
} from '@/components/common';
import { useCreateLocationMutation, useUpdateLocationMutation, type Location } from '@/services/api';

const schema = yup.object({ name: requiredText(120), code: requiredText(60), areaId: yup.string().required() });

interface LocationSheetProps {
  location?: Location;
  onSaved?: (locationId: string) => void;
  onClose: () => void;
}

export function LocationSheet({ location, onSaved, onClose }: LocationSheetProps) {
  const { t } = useTranslation();
  const { activeAreas, supervisedAreas } = useAreas();
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();
  const form = useForm({
    initialValues: {
      name: location?.name ?? '',
      code: location?.code ?? '',
      areaId: location?.areaId ?? (supervisedAreas.length === 1 ? supervisedAreas[0]!.id : ''),
      isArchived: location?.archivedAt !== undefined,
    },
    schema,
    async onSubmit({ isArchived, ...fields }, clientId) {
      const { id } = await (
        location
          ? updateLocation({ locationId: location.id, updateLocationInput: { ...fields, isArchived } })
          : createLocation({ createLocationInput: { ...fields, clientId } })
      ).unwrap();
      onSaved?.(id);
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet title={t(location ? 'crop.locations.edit' : 'crop.locations.add')} form={form} onClose={onClose}>
      <TextField label={t('common.name')} {...form.getField('name')} />
      <TextField
        label={t('crop.code')}
        hint={t('crop.locations.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getField('code')}
      />
      <SelectField
        label={t('common.area')}
        options={activeAreas.map(toAreaOption)}
        hint={activeAreas.length === 0 ? t('crop.locations.noAreas') : undefined}
        {...form.getField('areaId')}
      />
      {location && (
        <SwitchField label={t('common.archived')} hint={t('crop.archivedHint')} {...form.getField('isArchived')} />
      )}
    </FormSheet>
  );
}
