import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  Notice,
  NumberField,
  requiredQuantity,
  Stepper,
  useForm,
  WeekField,
  yup,
} from '@/components/common';

import { ForecastSwitch, LocationField, ProductField, StageField } from '../fields';
import { RestrictionNotice } from '../RestrictionNotice';
import { buildTakenQuantitySchema } from './parts';
import { useRecordEvent, type EventSheetProps } from './useRecordEvent';

interface PottingValues {
  qty?: number;
  potCount?: number;
  productId?: string;
  readyWeek?: string;
  toLocationId: string;
  stage: string;
  isInForecast: boolean;
}

export function PotOnSheet(props: EventSheetProps) {
  const { batch, draft, onClose } = props;
  const { t } = useTranslation();
  const { recordEvent, subtitle } = useRecordEvent(props);
  const form = useForm<PottingValues>({
    initialValues: {
      qty: draft?.qty ?? batch.quantity,
      potCount: draft?.pottingOn?.potCount,
      productId: draft?.pottingOn?.productId,
      readyWeek: draft?.readyWeek,
      toLocationId: draft?.toLocationId ?? batch.locationId,
      stage: draft?.stage ?? batch.stage,
      isInForecast: draft?.pottingOn?.isInForecast ?? true,
    },
    schema: yup.object({
      qty: buildTakenQuantitySchema(batch),
      potCount: requiredQuantity(),
      productId: yup.string().required(),
      readyWeek: yup.string().required(),
    }),
    onSubmit: ({ productId, potCount, isInForecast, ...fields }, clientId) =>
      recordEvent(
        {
          ...fields,
          kind: 'split',
          clientId,
          childBatchId: draft?.childBatchId ?? randomUUID(),
          pottingOn: { productId: productId!, potCount: potCount!, isInForecast },
        },
        t('crop.potOn.recorded'),
      ),
  });
  const { qty = 0, productId, readyWeek, potCount, toLocationId } = form.values;
  const releasedQty = (batch.allocatedQty ?? 0) - Math.max(0, batch.quantity - qty);
  return (
    <FormSheet
      worksOffline
      title={t('crop.potOn.title')}
      submitLabel={t('crop.potOn.title')}
      {...{ form, subtitle, onClose }}
    >
      <Stepper
        label={t('crop.potOn.plantsUsed')}
        maximum={batch.quantity}
        caption={t('crop.potOn.plantsUsedOf', { quantity: batch.quantity })}
        {...form.getField('qty')}
      />
      {releasedQty > 0 && <Notice message={t('crop.potOn.assignedWarning', { qty: releasedQty })} />}
      <ProductField label={t('crop.potOn.product')} pottedProductId={batch.productId} {...form.getField('productId')} />
      <NumberField label={t('crop.potOn.potsMade')} {...form.getField('potCount')} />
      <WeekField label={t('crop.expectedReady')} {...form.getField('readyWeek')} />
      <ForecastSwitch productId={productId} week={readyWeek} qty={potCount} {...form.getField('isInForecast')} />
      <LocationField {...form.getField('toLocationId')} />
      <RestrictionNotice locationId={toLocationId} />
      <StageField {...form.getField('stage')} />
    </FormSheet>
  );
}
