import { useTranslation } from 'react-i18next';

import {
  Columns,
  FormSheet,
  MAX_QUANTITY,
  NumberField,
  requiredQuantity,
  SegmentedControl,
  Stepper,
  useForm,
  yup,
} from '@/components/common';
import { toSelectedPhotos } from '@/components/media';

import { useProducts } from '../directory';
import { NoteLine, noteSchema, ReasonField, reasonSchema, useQuantityCaption } from './parts';
import { useRecordEvent, type EventSheetProps } from './useRecordEvent';

interface Count {
  unit: 'plants' | 'trays';
  qty?: number;
  trayCount?: number;
  unitsPerTray?: number;
  looseCount?: number;
}

function getTotal({ unit, qty, trayCount, unitsPerTray, looseCount = 0 }: Count): number | undefined {
  if (unit === 'plants') return qty;
  return trayCount === undefined || unitsPerTray === undefined ? undefined : trayCount * unitsPerTray + looseCount;
}

const buildSchema = ({ unit, unitsPerTray, looseCount }: Count) =>
  yup.object({
    ...(unit === 'plants'
      ? { qty: requiredQuantity(0) }
      : {
          trayCount: requiredQuantity(0).max(Math.floor((MAX_QUANTITY - (looseCount || 0)) / (unitsPerTray || 1))),
          unitsPerTray: requiredQuantity(),
          looseCount: requiredQuantity(0).optional(),
        }),
    reasonId: reasonSchema,
    note: noteSchema,
  });
const schema = yup.object().when([], (_values, _schema, { value }) => buildSchema(value as Count));

/** Records the counted total, as plants or as trays × units. */
export function CountSheet(props: EventSheetProps) {
  const { batch, draft, onClose } = props;
  const { t } = useTranslation();
  const { recordEvent, subtitle } = useRecordEvent(props);
  const count: Count = {
    unit: 'plants',
    qty: draft?.qty ?? batch.quantity,
    unitsPerTray: useProducts().getProduct(batch.productId)?.unitsPerTray,
  };
  const form = useForm({
    initialValues: {
      ...count,
      reasonId: draft?.reasonId,
      note: draft?.note ?? '',
      photos: toSelectedPhotos(draft?.photoKeys),
    },
    schema,
    onSubmit: ({ reasonId, note, photos, ...counted }, clientId) =>
      recordEvent(
        { kind: 'adjust', qty: getTotal(counted), reasonId, note, clientId },
        t('crop.count.recorded'),
        photos,
      ),
  });
  const total = getTotal(form.values);
  const caption = useQuantityCaption(batch.quantity, total);
  return (
    <FormSheet
      worksOffline
      title={t('crop.count.title')}
      submitLabel={Number.isInteger(total) ? t('crop.count.submit', { qty: total }) : t('common.save')}
      {...{ form, subtitle, onClose }}
    >
      <SegmentedControl
        options={[
          { value: 'plants', label: t('crop.count.plants') },
          { value: 'trays', label: t('crop.count.trays') },
        ]}
        {...form.getField('unit')}
      />
      {form.values.unit === 'plants' ? (
        <Stepper key="plants" label={t('crop.count.qty')} caption={caption} {...form.getField('qty')} />
      ) : (
        <>
          <Stepper key="trays" label={t('crop.count.trays')} caption={caption} {...form.getField('trayCount')} />
          <Columns>
            <NumberField label={t('crop.unitsPerTray')} {...form.getField('unitsPerTray')} />
            <NumberField label={t('crop.count.loose')} {...form.getField('looseCount')} />
          </Columns>
        </>
      )}
      <ReasonField kind="adjust" {...form.getField('reasonId')} />
      <NoteLine note={form.getField('note')} photos={form.getField('photos')} />
    </FormSheet>
  );
}
