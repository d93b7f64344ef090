import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipField, Field, requiredQuantity, TextField, useFormat, yup, type FieldProps } from '@/components/common';
import { PhotoSourceButton, RemovablePhotos, usePhotoPicker, type SelectedPhoto } from '@/components/media';
import { t as translate } from '@/i18n';
import type { Batch, BatchReason } from '@/services/api';

import { useCropTerms } from '../directory';

const MAX_PHOTO_COUNT = 6;

export const noteSchema = yup.string().max(20_000);
export const reasonSchema = yup.string().required(() => translate('crop.errors.reason_required'));

/** The number of plants to take from a batch. */
export function buildTakenQuantitySchema({ quantity }: Batch) {
  return requiredQuantity().max(quantity, () => translate('crop.errors.exceeds_quantity', { quantity }));
}

/** "500 now, 480 after", or only the first part while the input gives no valid result. */
export function useQuantityCaption(quantity: number, quantityAfter: number | undefined): string {
  const { t } = useTranslation();
  return quantityAfter !== undefined && Number.isInteger(quantityAfter) && quantityAfter >= 0
    ? t('crop.nowAndAfter', { quantity, quantityAfter })
    : t('crop.now', { quantity });
}

export function ReasonField({
  kind,
  ...field
}: Omit<FieldProps<string | undefined, string>, 'label'> & Pick<BatchReason, 'kind'>) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const options = useCropTerms()
    .activeReasons.filter((reason) => reason.kind === kind)
    .map(({ id, name }) => ({ value: id, label: pickText(name) }));
  return <ChipField label={t('common.reason')} options={options} {...field} />;
}

interface NoteLineProps {
  note: Omit<FieldProps<string>, 'label'>;
  photos: Omit<FieldProps<SelectedPhoto[]>, 'label'>;
}

/** An optional note with a camera button beside it. */
export function NoteLine({ note, photos }: NoteLineProps) {
  const { t } = useTranslation();
  const picker = usePhotoPicker((photo) => photos.onChange([...photos.value, photo]));
  return (
    <Field error={picker.errorMessage}>
      <View className="flex-row items-center gap-2">
        <TextField label={t('crop.addNote')} isLabelHidden className="flex-1" {...note} />
        {photos.value.length < MAX_PHOTO_COUNT && <PhotoSourceButton source="camera" onPick={picker.pickPhoto} />}
      </View>
      {photos.value.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <RemovablePhotos {...photos} />
        </View>
      )}
      {picker.permissionSheet}
    </Field>
  );
}
