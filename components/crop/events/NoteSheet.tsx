import { useTranslation } from 'react-i18next';

import { FormSheet, TextField, useForm, yup } from '@/components/common';
import { PhotoField, toSelectedPhotos } from '@/components/media';

import { noteSchema } from './parts';
import { useRecordEvent, type EventSheetProps } from './useRecordEvent';

export function NoteSheet(props: EventSheetProps) {
  const { draft, onClose } = props;
  const { t } = useTranslation();
  const { recordEvent, subtitle } = useRecordEvent(props);
  const form = useForm({
    initialValues: { note: draft?.note ?? '', photos: toSelectedPhotos(draft?.photoKeys) },
    schema: yup.object({
      note: noteSchema.when('photos', {
        is: (photos: unknown[]) => photos.length === 0,
        then: (schema) => schema.trim().required(t('crop.note.required')),
      }),
    }),
    onSubmit: ({ note, photos }, clientId) => recordEvent({ kind: 'note', note, clientId }, t('common.saved'), photos),
  });
  return (
    <FormSheet worksOffline title={t('crop.note.title')} {...{ form, subtitle, onClose }}>
      <PhotoField {...form.getField('photos')} />
      <TextField label={t('common.note')} multiline {...form.getField('note')} />
    </FormSheet>
  );
}
