import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  Notice,
  RowCard,
  Screen,
  showSuccess,
  Text,
  useForm,
  useQueryFallback,
  type RouteProps,
} from '@/components/common';
import { useProducts } from '@/components/crop';
import { useCreateDispatchMutation, useGetDeliveryQuery, type Delivery } from '@/services/api';
import { joinParts } from '@/utils/text';

import { buildQuantitiesSchema, QuantityRow, replaceQuantity, sumQuantities } from '../QuantityRow';
import { useFreshData } from '../useFreshData';
import { DeliveryHeading } from './DeliveryHeading';
import { PickingWarnings } from './PickingList';

function DispatchForm({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getProductName } = useProducts();
  const [createDispatch] = useCreateDispatchMutation();
  // The rows keep their order while the form is open, because the quantities are held by index.
  const [pickingLines] = useState(delivery.pickingLines);
  const maximums = pickingLines.map((line) => line.qty);
  const form = useForm<{ quantities: (number | undefined)[] }>({
    initialValues: { quantities: maximums },
    schema: buildQuantitiesSchema(maximums).test(
      ({ quantities = [] }, { createError }) =>
        sumQuantities(quantities) > 0 || createError({ path: 'total', message: t('sales.dispatch.nothing') }),
    ),
    onSubmit: async ({ quantities }, clientId) => {
      const lines = pickingLines
        .map(({ commitmentId, batchId }, index) => ({ commitmentId, batchId, qty: quantities[index] ?? 0 }))
        .filter(({ qty }) => qty > 0);
      const { number } = await createDispatch({ createDispatchInput: { clientId, lines } }).unwrap();
      showSuccess(t('sales.dispatched'), t('sales.dispatch.note', { number }));
      navigation.goBack();
    },
  });
  const { quantities } = form.values;
  const totalError = form.getError('total');

  return (
    <FormScreen
      title={t('sales.dispatch.title')}
      form={form}
      submitLabel={t('sales.dispatch.submit', { qty: sumQuantities(quantities) })}
      summary={totalError && <Notice tone="danger" message={totalError} />}
    >
      <DeliveryHeading terms={delivery.commitments[0]!} />
      <Text variant="detail">{t('sales.dispatch.hint')}</Text>
      <RowCard>
        {pickingLines.map((line, index) => (
          <QuantityRow
            key={line.commitmentId + line.batchId}
            label={getProductName(line.productId)}
            detail={joinParts(line.locationName, line.batchCode)}
            value={quantities[index]}
            error={form.getError(`quantities[${index}]`)}
            onChange={(qty) => form.setValue('quantities', replaceQuantity(quantities, index, qty))}
          >
            <PickingWarnings line={line} className="mt-1" />
          </QuantityRow>
        ))}
      </RowCard>
    </FormScreen>
  );
}

export function DispatchScreen({ route: { params } }: RouteProps<{ commitmentId: string }>) {
  const { t } = useTranslation();
  const query = useGetDeliveryQuery(params);
  const delivery = useFreshData(query);
  const fallback = useQueryFallback({ ...query, currentData: delivery }, {});
  return delivery ? (
    <DispatchForm delivery={delivery} />
  ) : (
    <Screen title={t('sales.dispatch.title')}>{fallback}</Screen>
  );
}
