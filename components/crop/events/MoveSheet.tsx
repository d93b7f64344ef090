import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { FormSheet, SegmentedControl, Stepper, useForm, yup } from '@/components/common';

import { useLocations } from '../directory';
import { LocationField } from '../fields';
import { RestrictionNotice } from '../RestrictionNotice';
import { buildTakenQuantitySchema, useQuantityCaption } from './parts';
import { useRecordEvent, type EventSheetProps } from './useRecordEvent';

export function MoveSheet(props: EventSheetProps) {
  const { batch, draft, onClose } = props;
  const { t } = useTranslation();
  const { getLocationName } = useLocations();
  const { recordEvent, subtitle } = useRecordEvent(props);
  const form = useForm({
    initialValues: {
      extent: draft?.kind === 'split' ? 'part' : 'all',
      qty: draft?.qty,
      toLocationId: draft?.toLocationId,
    },
    schema: yup.object({
      toLocationId: yup.string().required().notOneOf([batch.locationId], t('crop.errors.same_location')),
      qty: yup.mixed().when('extent', { is: 'part', then: () => buildTakenQuantitySchema(batch) }),
    }),
    onSubmit({ extent, qty, toLocationId }, clientId) {
      // An edited split keeps its child, which later queued events may name.
      const isSplit = extent === 'part' && (qty !== batch.quantity || draft?.kind === 'split');
      const fields = isSplit
        ? ({ kind: 'split', qty, childBatchId: draft?.childBatchId ?? randomUUID() } as const)
        : ({ kind: 'move' } as const);
      const confirmation = t('crop.move.recorded', { location: getLocationName(toLocationId) });
      return recordEvent({ ...fields, toLocationId, clientId }, confirmation);
    },
  });
  const { extent, qty, toLocationId } = form.values;
  const movedQty = extent === 'all' ? batch.quantity : qty;
  const caption = useQuantityCaption(batch.quantity, qty ? batch.quantity - qty : undefined);
  return (
    <FormSheet
      worksOffline
      title={t('crop.move.title')}
      submitLabel={movedQty ? t('crop.move.submit', { qty: movedQty }) : t('crop.move.title')}
      {...{ form, subtitle, onClose }}
    >
      <SegmentedControl
        options={[
          { value: 'all', label: t('crop.move.all') },
          { value: 'part', label: t('crop.move.part') },
        ]}
        {...form.getField('extent')}
      />
      {extent === 'part' && (
        <Stepper label={t('crop.move.qty')} maximum={batch.quantity} caption={caption} {...form.getField('qty')} />
      )}
      <LocationField
        label={t('crop.move.to')}
        hint={t('crop.move.from', { location: getLocationName(batch.locationId) })}
        excludedId={batch.locationId}
        {...form.getField('toLocationId')}
      />
      <RestrictionNotice locationId={toLocationId} />
    </FormSheet>
  );
}
