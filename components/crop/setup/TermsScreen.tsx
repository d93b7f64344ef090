import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSheet,
  IconDisc,
  ListRow,
  PickerField,
  QueryView,
  requiredTranslatedText,
  RowCard,
  Screen,
  SectionHeader,
  showSuccess,
  SwitchField,
  Tag,
  TranslatedTextField,
  useForm,
  useFormat,
  yup,
} from '@/components/common';
import {
  useCreateCropTermMutation,
  useListCropTermsQuery,
  useUpdateCropTermMutation,
  type CreateTermInput,
  type GrowthStage,
} from '@/services/api';

import { eventIcons } from '../events/useDescribeEvent';

const KINDS = ['stage', 'loss', 'adjust'] as const;
const schema = yup.object({ name: requiredTranslatedText() });

interface TermListProps {
  kind: CreateTermInput['kind'];
  terms: GrowthStage[];
}

function TermSheet({ kind, terms, term, onClose }: TermListProps & { term?: GrowthStage; onClose: () => void }) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const [createTerm] = useCreateCropTermMutation();
  const [updateTerm] = useUpdateCropTermMutation();
  const form = useForm({
    initialValues: {
      name: term?.name ?? {},
      index: terms.findIndex(({ id }) => id === term?.id),
      isArchived: term?.archivedAt !== undefined,
    },
    schema,
    async onSubmit(values, clientId) {
      await (
        term
          ? updateTerm({ termId: term.id, updateTermInput: values })
          : createTerm({ createTermInput: { clientId, kind, name: values.name } })
      ).unwrap();
      onClose();
      showSuccess(t('common.saved'));
    },
  });
  const positionLabels = [
    t('crop.terms.first'),
    ...terms.filter(({ id }) => id !== term?.id).map(({ name }) => t('crop.terms.after', { name: pickText(name) })),
  ];
  return (
    <FormSheet title={term ? pickText(term.name) : t(`crop.terms.add.${kind}`)} form={form} onClose={onClose}>
      <TranslatedTextField label={t('common.name')} {...form.getField('name')} />
      {term && (
        <>
          <PickerField
            label={t('crop.terms.position')}
            options={positionLabels.map((label, index) => ({ value: index, label }))}
            {...form.getField('index')}
          />
          <SwitchField label={t('common.archived')} hint={t('crop.archivedHint')} {...form.getField('isArchived')} />
        </>
      )}
    </FormSheet>
  );
}

function TermList({ kind, terms }: TermListProps) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const [editor, setEditor] = useState<{ term?: GrowthStage }>();
  return (
    <>
      <SectionHeader title={t(`crop.terms.lists.${kind}`)} />
      <RowCard>
        {terms.map((term) => (
          <ListRow
            key={term.id}
            title={pickText(term.name)}
            leading={<IconDisc {...eventIcons[kind === 'stage' ? 'growth' : kind]} />}
            trailing={term.archivedAt && <Tag label={t('common.archived')} />}
            onPress={() => setEditor({ term })}
          />
        ))}
      </RowCard>
      <Button label={t(`crop.terms.add.${kind}`)} icon="plus" variant="dashed" onPress={() => setEditor({})} />
      {editor && <TermSheet {...{ kind, terms }} term={editor.term} onClose={() => setEditor(undefined)} />}
    </>
  );
}

export function TermsScreen() {
  const { t } = useTranslation();
  const query = useListCropTermsQuery();
  return (
    <Screen title={t('crop.terms.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ stages, reasons }) =>
          KINDS.map((kind) => (
            <TermList
              key={kind}
              kind={kind}
              terms={kind === 'stage' ? stages : reasons.filter((reason) => reason.kind === kind)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
