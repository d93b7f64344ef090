import { useTranslation } from 'react-i18next';

import { FormSheet, Stepper, useForm, yup } from '@/components/common';
import { toSelectedPhotos } from '@/components/media';

import { buildTakenQuantitySchema, NoteLine, noteSchema, ReasonField, reasonSchema, useQuantityCaption } from './parts';
import { useRecordEvent, type EventSheetProps } from './useRecordEvent';

export function LossSheet(props: EventSheetProps) {
  const { batch, draft, onClose } = props;
  const { t } = useTranslation();
  const { recordEvent, subtitle } = useRecordEvent(props);
  const form = useForm({
    initialValues: {
      qty: draft?.qty,
      reasonId: draft?.reasonId,
      note: draft?.note ?? '',
      photos: toSelectedPhotos(draft?.photoKeys),
    },
    schema: yup.object({ qty: buildTakenQuantitySchema(batch), reasonId: reasonSchema, note: noteSchema }),
    onSubmit: ({ photos, ...fields }, clientId) =>
      recordEvent({ ...fields, kind: 'loss', clientId }, t('crop.loss.recorded'), photos),
  });
  const { qty } = form.values;
  const caption = useQuantityCaption(batch.quantity, qty ? batch.quantity - qty : undefined);
  return (
    <FormSheet
      worksOffline
      title={t('crop.loss.title')}
      submitLabel={qty ? t('crop.loss.submit', { qty }) : t('crop.loss.title')}
      {...{ form, subtitle, onClose }}
    >
      <Stepper label={t('crop.loss.qty')} maximum={batch.quantity} caption={caption} {...form.getField('qty')} />
      <ReasonField kind="loss" {...form.getField('reasonId')} />
      <NoteLine note={form.getField('note')} photos={form.getField('photos')} />
    </FormSheet>
  );
}
