import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  IconDisc,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  showError,
  Text,
  useAction,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useProducts } from '@/components/crop';
import {
  useGetDeliveryQuery,
  useLazyGetCommitmentQuery,
  useSetAllocationsMutation,
  type AvailabilityWarning,
  type CommitmentSummary,
  type Delivery,
} from '@/services/api';
import { useIsOnline } from '@/store';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';
import { CommitmentCard } from '../commitments/CommitmentCard';
import { buildProposalInput, listProposedAdditions } from '../commitments/proposal';
import { useSaveOutcome } from '../commitments/useSaveOutcome';
import { Figure } from '../Figure';
import { DispatchCard } from './DispatchCard';
import { useDeliveryDocuments } from './useDeliveryDocuments';

/** Accepts the proposals one after another, so that each sees what the earlier ones took. */
function AssignAllButton({ commitments }: { commitments: CommitmentSummary[] }) {
  const { t } = useTranslation();
  const [getCommitment] = useLazyGetCommitmentQuery();
  const [setAllocations] = useSetAllocationsMutation();
  const { reportSaved, warningSheet } = useSaveOutcome();
  const outstandingCommitments = commitments.filter((commitment) => commitment.outstandingQty > 0);
  const assignment = useAction(async () => {
    const warningLists: AvailabilityWarning[][] = [];
    for (const { id: commitmentId } of outstandingCommitments) {
      const { batches } = await getCommitment({ commitmentId }).unwrap();
      if (listProposedAdditions(batches).length === 0) continue;
      const saved = await setAllocations({ commitmentId, allocationsInput: buildProposalInput(batches) }).unwrap();
      warningLists.push(saved.warnings);
    }
    if (warningLists.length === 0) showError(t('sales.assign.emptyTitle'));
    else reportSaved({ warnings: warningLists.flat() }, t('sales.assign.saved'));
  });
  return (
    <>
      {outstandingCommitments.length > 0 && (
        <Button
          label={t('sales.assign.accept')}
          icon="lightbulb-on-outline"
          variant="outline"
          isLoading={assignment.isRunning}
          onPress={assignment.run}
        />
      )}
      {warningSheet}
    </>
  );
}

function DeliveryContent({ delivery, terms }: { delivery: Delivery; terms: CommitmentSummary }) {
  const { t } = useTranslation();
  const { formatWeek, formatWeekStart } = useFormat();
  const { getProductName } = useProducts();
  const { sharePickingList } = useDeliveryDocuments();
  const sharing = useAction(() => sharePickingList(terms, delivery.pickingLines));
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconDisc name="truck-outline" size={52} />
        <View className="flex-1">
          <Text variant="title">{terms.customerName}</Text>
          <Text variant="detail">
            {joinParts(formatWeek(terms.week), formatWeekStart(terms.week), terms.reference)}
          </Text>
        </View>
      </View>
      {delivery.commitments.map((commitment) => (
        <CommitmentCard key={commitment.id} commitment={commitment} showsCustomer={false} showsReference={false} />
      ))}
      <AssignAllButton commitments={delivery.commitments} />
      {delivery.pickingLines.length > 0 && (
        <>
          <SectionHeader title={t('sales.delivery.pickingList')} />
          <ChunkedRows
            items={delivery.pickingLines}
            renderItem={(line) => (
              <ListRow
                key={line.commitmentId + line.batchId}
                title={line.locationName}
                subtitle={joinParts(
                  getProductName(line.productId),
                  line.batchCode,
                  line.isLate && t('sales.assign.late'),
                )}
                trailing={<Figure value={line.qty} />}
              />
            )}
          />
          <Button
            label={t('sales.delivery.sharePickingList')}
            icon="file-pdf-box"
            variant="outline"
            isLoading={sharing.isRunning}
            onPress={sharing.run}
          />
        </>
      )}
      {delivery.dispatches.length > 0 && <SectionHeader title={t('sales.dispatched')} />}
      {delivery.dispatches.map((dispatch) => (
        <DispatchCard key={dispatch.id} dispatch={dispatch} />
      ))}
    </>
  );
}

export function DeliveryScreen({ route: { params } }: RouteProps<{ commitmentId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetDeliveryQuery(params);
  const terms = query.currentData?.commitments.find(({ id }) => id === params.commitmentId);
  const canDispatch = useIsOnline() && !query.error && Boolean(query.currentData?.pickingLines.length);
  const addProduct = ({ customerName, week, type, reference }: CommitmentSummary) =>
    navigation.navigate('NewCommitment', { customerName, week, type, reference });
  return (
    <Screen
      title={t('sales.delivery.title')}
      actions={terms && <IconButton label={t('sales.form.addProduct')} icon="plus" onPress={() => addProduct(terms)} />}
      footer={
        canDispatch && (
          <Button
            label={t('sales.dispatch.title')}
            icon="truck-outline"
            onPress={() => navigation.navigate('Dispatch', params)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView requiresConnection skeleton="detail" query={query}>
        {(delivery) => terms && <DeliveryContent delivery={delivery} terms={terms} />}
      </QueryView>
    </Screen>
  );
}
