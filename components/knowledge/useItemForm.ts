import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requiredTranslatedText, showSuccess, useForm, yup } from '@/components/common';
import { toSelectedPhotos, useUploadPhotos } from '@/components/media';
import {
  getProblem,
  useCreateKnowledgeItemMutation,
  useUpdateKnowledgeItemMutation,
  type KnowledgeItem,
} from '@/services/api';

export type EditKind = 'correction' | 'version';

const creationSchema = yup.object({ title: requiredTranslatedText(), body: requiredTranslatedText() });
const editSchema = creationSchema.shape({ editKind: yup.string().required(), changeNote: yup.string().max(500) });

/** The form that adds an item, or edits `item` as it was when the editor opened. */
export function useItemForm(item: KnowledgeItem | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploadPhotos = useUploadPhotos('knowledge');
  const [createItem] = useCreateKnowledgeItemMutation();
  const [updateItem] = useUpdateKnowledgeItemMutation();
  const baseRevision = useRef(item?.revision ?? 0);

  function rebaseAfterConflict(error: unknown): never {
    // The message tells the admin that saving again replaces the colleague's text.
    const problem = getProblem(error);
    if (problem?.code === 'knowledge.stale_edit') baseRevision.current = Number(problem.parameters?.revision);
    throw error;
  }

  return useForm({
    initialValues: {
      title: item?.title ?? {},
      body: item?.body ?? {},
      photos: toSelectedPhotos(item?.photoKeys),
      iconName: item?.iconName ?? '',
      isSafety: item?.isSafety ?? false,
      editKind: undefined as EditKind | undefined,
      changeNote: '',
    },
    schema: item ? editSchema : creationSchema,
    async onSubmit({ photos, editKind, changeNote, ...fields }, clientId) {
      const content = { ...fields, photoKeys: await uploadPhotos(photos) };
      if (item) {
        const edit = { changeNote, isNewVersion: editKind === 'version', baseRevision: baseRevision.current };
        await updateItem({ itemId: item.id, updateKnowledgeItemInput: { ...content, ...edit } })
          .unwrap()
          .catch(rebaseAfterConflict);
      } else {
        await createItem({ createKnowledgeItemInput: { ...content, clientId } }).unwrap();
      }
      showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
}
