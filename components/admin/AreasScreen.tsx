import worldMap from '@iconify-icons/fluent-emoji-flat/world-map';
import { useTranslation } from 'react-i18next';

import {
  EditableListScreen,
  FormSheet,
  IconDisc,
  ListRow,
  requiredText,
  showSuccess,
  SwitchField,
  Tag,
  TextField,
  useColleagues,
  useForm,
  yup,
} from '@/components/common';
import { useCreateAreaMutation, useListAreasQuery, useUpdateAreaMutation, type Area } from '@/services/api';

const schema = yup.object({ name: requiredText(80) });

function AreaSheet({ area, onClose }: { area?: Area; onClose: () => void }) {
  const { t } = useTranslation();
  const [createArea] = useCreateAreaMutation();
  const [updateArea] = useUpdateAreaMutation();
  const form = useForm({
    initialValues: { name: area?.name ?? '', isArchived: area?.archivedAt !== undefined },
    schema,
    onSubmit: async (values, clientId) => {
      await (
        area
          ? updateArea({ areaId: area.id, updateAreaInput: values })
          : createArea({ createAreaInput: { clientId, name: values.name } })
      ).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet title={area?.name ?? t('admin.areas.add')} form={form} onClose={onClose}>
      <TextField label={t('common.name')} autoFocus={!area} {...form.getField('name')} />
      {area && (
        <SwitchField
          label={t('common.archived')}
          hint={t('admin.areas.archivedHint')}
          {...form.getField('isArchived')}
        />
      )}
    </FormSheet>
  );
}

export function AreasScreen() {
  const { t } = useTranslation();
  const query = useListAreasQuery();
  const { activeColleagues } = useColleagues();
  return (
    <EditableListScreen
      title={t('admin.areas.title')}
      addLabel={t('admin.areas.add')}
      query={query}
      empty={{ picture: worldMap, title: t('admin.areas.emptyTitle'), message: t('admin.areas.emptyMessage') }}
      renderRow={(area, openEditor) => (
        <ListRow
          title={area.name}
          subtitle={t('admin.members.count', {
            count: activeColleagues.filter(({ areaIds }) => areaIds.includes(area.id)).length,
          })}
          leading={<IconDisc name="map-marker-outline" tone={area.archivedAt ? 'neutral' : 'success'} />}
          trailing={area.archivedAt && <Tag label={t('common.archived')} />}
          onPress={openEditor}
        />
      )}
      renderEditor={(area, closeEditor) => <AreaSheet area={area} onClose={closeEditor} />}
    />
  );
}
