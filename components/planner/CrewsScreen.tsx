import bustsInSilhouette from '@iconify-icons/fluent-emoji-flat/busts-in-silhouette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AvatarStack,
  FormSheet,
  IconButton,
  IconDisc,
  List,
  ListRow,
  requiredText,
  Screen,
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
  const [editor, setEditor] = useState<{ crew?: Crew }>();
  const addCrew = { label: t('planner.crews.add'), icon: 'plus', onPress: () => setEditor({}) } as const;
  const renderCrew = (crew: Crew) => (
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
      onPress={() => setEditor({ crew })}
    />
  );
  return (
    <Screen title={t('planner.crews.title')} actions={<IconButton {...addCrew} />} isScrollable={false}>
      <List
        query={query}
        items={query.currentData}
        getKey={({ id }) => id}
        renderItem={renderCrew}
        separator="line"
        empty={{
          picture: bustsInSilhouette,
          title: t('planner.crews.emptyTitle'),
          message: t('planner.crews.emptyMessage'),
          action: addCrew,
        }}
      />
      {editor && <CrewSheet crew={editor.crew} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
