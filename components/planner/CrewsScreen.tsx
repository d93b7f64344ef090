import bustsInSilhouette from '@iconify-icons/fluent-emoji-flat/busts-in-silhouette';
import { useTranslation } from 'react-i18next';

import {
  AvatarStack,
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
import { useCreateCrewMutation, useListCrewsQuery, useUpdateCrewMutation, type Crew } from '@/services/api';

import { PeopleField } from './PeopleField';

const schema = yup.object({ name: requiredText(80) });

function CrewSheet({ crew, onClose }: { crew?: Crew; onClose: () => void }) {
  const { t } = useTranslation();
  const [createCrew] = useCreateCrewMutation();
  const [updateCrew] = useUpdateCrewMutation();
  const form = useForm({
    initialValues: { name: crew?.name ?? '', memberIds: crew?.memberIds ?? [], isArchived: Boolean(crew?.archivedAt) },
    schema,
    onSubmit: async ({ isArchived, ...input }, clientId) => {
      await (
        crew
          ? updateCrew({ crewId: crew.id, updateCrewInput: { ...input, isArchived } })
          : createCrew({ createCrewInput: { ...input, clientId } })
      ).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  return (
    <FormSheet title={crew?.name ?? t('planner.crews.add')} form={form} onClose={onClose}>
      <TextField label={t('common.name')} {...form.getField('name')} />
      <PeopleField hint={crew && t('planner.crews.membersHint')} {...form.getField('memberIds')} />
      {crew && (
        <SwitchField label={t('common.archived')} hint={t('planner.archivedHint')} {...form.getField('isArchived')} />
      )}
    </FormSheet>
  );
}

export function CrewsScreen() {
  const { t } = useTranslation();
  const query = useListCrewsQuery();
  const { getName } = useColleagues();
  const renderCrew = (crew: Crew, openEditor: () => void) => (
    <ListRow
      title={crew.name}
      subtitle={t('planner.peopleCount', { count: crew.memberIds.length })}
      leading={<IconDisc name="account-group-outline" tone={crew.archivedAt ? 'neutral' : 'success'} />}
      trailing={
        crew.archivedAt ? (
          <Tag label={t('common.archived')} />
        ) : (
          crew.memberIds.length > 0 && <AvatarStack names={crew.memberIds.map(getName).sort()} />
        )
      }
      onPress={openEditor}
    />
  );
  return (
    <EditableListScreen
      title={t('planner.crews.title')}
      addLabel={t('planner.crews.add')}
      query={query}
      empty={{
        picture: bustsInSilhouette,
        title: t('planner.crews.emptyTitle'),
        message: t('planner.crews.emptyMessage'),
      }}
      renderRow={renderCrew}
      renderEditor={(crew, closeEditor) => <CrewSheet crew={crew} onClose={closeEditor} />}
    />
  );
}
