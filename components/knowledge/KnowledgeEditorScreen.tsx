import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipField,
  FormScreen,
  PictureField,
  SwitchField,
  TextField,
  TranslatedTextField,
  type RouteProps,
} from '@/components/common';
import { PhotoField } from '@/components/media';

import { FormattedTextField } from './FormattedTextField';
import { knowledgePictures } from './pictures';
import { useItemForm, type EditKind } from './useItemForm';
import { useKnowledgeItems } from './useKnowledgeItems';

const EDIT_KINDS: EditKind[] = ['correction', 'version'];
const MAX_PHOTO_COUNT = 10;

export function KnowledgeEditorScreen({ route }: RouteProps<{ itemId?: string }>) {
  const { t } = useTranslation();
  const [item] = useState(useKnowledgeItems().getItem(route.params.itemId));
  const form = useItemForm(item);
  const { editKind, isSafety } = form.values;
  return (
    <FormScreen title={item ? t('knowledge.editor.editTitle') : t('knowledge.add')} form={form}>
      {item && (
        <ChipField
          label={t('knowledge.editor.editKind')}
          options={EDIT_KINDS.map((value) => ({ value, label: t(`knowledge.editor.editKinds.${value}`) }))}
          hint={editKind && isSafety ? t(`knowledge.editor.editKindHints.${editKind}`) : undefined}
          {...form.getField('editKind')}
        />
      )}
      {editKind === 'version' && <TextField label={t('knowledge.whatChanged')} {...form.getField('changeNote')} />}
      <TranslatedTextField label={t('knowledge.editor.title')} {...form.getField('title')} />
      <FormattedTextField label={t('knowledge.editor.body')} {...form.getField('body')} />
      <SwitchField
        label={t('knowledge.editor.isSafety')}
        hint={t('knowledge.editor.isSafetyHint')}
        {...form.getField('isSafety')}
      />
      <PhotoField label={t('knowledge.editor.photos')} maxCount={MAX_PHOTO_COUNT} {...form.getField('photos')} />
      <PictureField label={t('knowledge.editor.picture')} pictures={knowledgePictures} {...form.getField('iconName')} />
    </FormScreen>
  );
}
