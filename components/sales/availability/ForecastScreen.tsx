import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FormScreen,
  requiredQuantity,
  RowCard,
  Screen,
  showSuccess,
  useForm,
  useFormat,
  useQueryFallback,
  yup,
  type RouteProps,
} from '@/components/common';
import { useListForecastsQuery, useSetForecastsMutation, type Forecast } from '@/services/api';
import { listWeeks } from '@/utils/dates';

import { ProductHeading } from '../products';
import { QuantityRow, replaceQuantity } from '../QuantityRow';
import { useFreshData } from '../useFreshData';
import { useCurrentWeek } from '../weeks';

const MAX_WEEK_COUNT = 104;
const CHUNK_WEEK_COUNT = 12;

const schema = yup.object({ quantities: yup.array(requiredQuantity(0).optional()) });

interface ForecastParams {
  productId: string;
  /** A week that must be on screen. */
  week?: string;
}

function ForecastForm({ productId, week, forecasts }: ForecastParams & { forecasts: Forecast[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek, formatWeekStart } = useFormat();
  const [setForecasts] = useSetForecastsMutation();
  const currentWeek = useCurrentWeek();
  const [weeks] = useState(() => listWeeks(currentWeek, MAX_WEEK_COUNT));
  const [storedQuantities] = useState(() => weeks.map((other) => forecasts.find((row) => row.week === other)?.qty));
  const [visibleCount, setVisibleCount] = useState(() =>
    Math.max(CHUNK_WEEK_COUNT, weeks.indexOf(week ?? '') + 1, storedQuantities.findLastIndex(Boolean) + 1),
  );
  const form = useForm({
    initialValues: { quantities: storedQuantities },
    schema,
    onSubmit: async ({ quantities }) => {
      // Only edited weeks are sent, so that a batch created meanwhile still reduces the others.
      const changedWeeks = weeks.flatMap((other, index) =>
        quantities[index] === storedQuantities[index] ? [] : { week: other, qty: quantities[index] ?? 0 },
      );
      await setForecasts({ productId, forecastsInput: { weeks: changedWeeks } }).unwrap();
      showSuccess(t('sales.forecast.saved'));
      navigation.goBack();
    },
  });
  const { quantities } = form.values;

  return (
    <FormScreen title={t('sales.forecast.title')} form={form}>
      <View className="flex-row">
        <ProductHeading productId={productId} detail={t('sales.forecast.hint')} />
      </View>
      <RowCard>
        {weeks.slice(0, visibleCount).map((rowWeek, index) => (
          <QuantityRow
            key={rowWeek}
            label={formatWeek(rowWeek)}
            detail={formatWeekStart(rowWeek)}
            value={quantities[index]}
            error={form.getError(`quantities[${index}]`)}
            onChange={(qty) => form.setValue('quantities', replaceQuantity(quantities, index, qty))}
          />
        ))}
      </RowCard>
      {visibleCount < MAX_WEEK_COUNT && (
        <Button
          label={t('sales.forecast.moreWeeks')}
          icon="plus"
          variant="dashed"
          onPress={() => setVisibleCount(visibleCount + CHUNK_WEEK_COUNT)}
        />
      )}
    </FormScreen>
  );
}

export function ForecastScreen({ route: { params } }: RouteProps<ForecastParams>) {
  const { t } = useTranslation();
  const query = useListForecastsQuery({ productId: params.productId });
  const forecasts = useFreshData(query);
  const fallback = useQueryFallback({ ...query, currentData: forecasts }, {});
  if (!forecasts) return <Screen title={t('sales.forecast.title')}>{fallback}</Screen>;
  return <ForecastForm {...params} forecasts={forecasts} />;
}
