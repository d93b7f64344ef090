import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/common';
import { BatchField, LocationField } from '@/components/crop';
import { usePermission } from '@/store';

type OptionalId = Omit<FieldProps<string | undefined>, 'label'>;

/** The optional batch and location of a piece of work. It is absent while the crop module is off. */
export function CropFields({ batch, location }: { batch: OptionalId; location: OptionalId }) {
  const { t } = useTranslation();
  if (!usePermission('crop.read')) return null;
  return (
    <>
      <BatchField label={t('planner.batch')} {...batch} onClear={() => batch.onChange(undefined)} />
      <LocationField label={t('planner.location')} {...location} onClear={() => location.onChange(undefined)} />
    </>
  );
}
