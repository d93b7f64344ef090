import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  FormScreen,
  ProgressBar,
  Screen,
  Tag,
  Text,
  useForm,
  useFormat,
  useQueryFallback,
  type RouteProps,
} from '@/components/common';
import { useGetCommitmentQuery, useSetAllocationsMutation, type CommitmentDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';
import { ProductHeading } from '../products';
import { buildQuantitiesSchema, QuantityRow, replaceQuantity, sumQuantities } from '../QuantityRow';
import { useFreshData } from '../useFreshData';
import { listProposedAdditions } from './proposal';
import { useSaveOutcome } from './useSaveOutcome';

function AssignmentForm({ detail }: { detail: CommitmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek, formatWeekNumber } = useFormat();
  const [setAllocations] = useSetAllocationsMutation();
  const { reportSaved, warningSheet } = useSaveOutcome(() => navigation.goBack());
  const { commitment } = detail;
  // The rows keep their order while the form is open, because the quantities are held by index.
  const [batches] = useState(detail.batches);
  const maximums = batches.map((batch) => batch.freeQty + batch.allocatedQty);
  const form = useForm({
    initialValues: { quantities: batches.map((batch) => batch.allocatedQty || undefined) },
    schema: buildQuantitiesSchema(maximums),
    onSubmit: async ({ quantities }) => {
      const allocations = batches
        .map((batch, index) => ({ batchId: batch.id, qty: quantities[index] ?? 0 }))
        .filter(({ qty }) => qty > 0);
      const saved = await setAllocations({ commitmentId: commitment.id, allocationsInput: { allocations } }).unwrap();
      reportSaved(saved, t('sales.assign.saved'));
    },
  });
  const { quantities } = form.values;
  const [totalQty, openQty] = [sumQuantities(quantities), commitment.qty - commitment.dispatchedQty];
  const applyProposal = () =>
    form.setValue(
      'quantities',
      batches.map((batch) => batch.proposedQty || undefined),
    );

  return (
    <FormScreen
      title={t('sales.assign.title')}
      form={form}
      summary={
        <>
          <Text variant="label" color={totalQty > openQty ? 'danger' : 'ink'} className="text-center">
            {t('sales.assignedOf', { qty: totalQty, total: openQty })}
          </Text>
          <ProgressBar className="mb-1" value={totalQty} total={openQty} />
        </>
      }
    >
      <View className="flex-row">
        <ProductHeading
          productId={commitment.productId}
          detail={joinParts(commitment.customerName, formatWeek(commitment.week))}
        />
      </View>
      {listProposedAdditions(batches).length > 0 && (
        <Button label={t('sales.assign.fill')} icon="lightbulb-on-outline" variant="outline" onPress={applyProposal} />
      )}
      <ChunkedRows
        items={batches}
        renderItem={({ id, code, locationName, readyWeek, isLate }, index) => (
          <QuantityRow
            key={id}
            label={code}
            detail={joinParts(locationName, t('sales.assign.free', { qty: maximums[index] }))}
            value={quantities[index]}
            error={form.getError(`quantities[${index}]`)}
            onChange={(qty) => form.setValue('quantities', replaceQuantity(quantities, index, qty))}
          >
            <Text variant="caption">
              {readyWeek
                ? t('sales.assign.ready', { week: formatWeekNumber(readyWeek) })
                : t('sales.assign.noReadyWeek')}
            </Text>
            {isLate && <Tag tone="warning" label={t('sales.assign.late')} />}
          </QuantityRow>
        )}
      />
      {warningSheet}
    </FormScreen>
  );
}

export function AssignBatchesScreen({ route: { params } }: RouteProps<{ commitmentId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetCommitmentQuery(params);
  const detail = useFreshData(query);
  const fallback = useQueryFallback({ ...query, currentData: detail }, {});
  if (detail && detail.batches.length > 0) return <AssignmentForm detail={detail} />;
  return (
    <Screen title={t('sales.assign.title')}>
      {fallback ?? (
        <EmptyState
          picture={seedling}
          title={t('sales.assign.emptyTitle')}
          message={t('sales.assign.emptyMessage')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
