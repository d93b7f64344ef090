import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  QueryView,
  Screen,
  SectionHeader,
  showError,
  useAction,
  type RouteProps,
} from '@/components/common';
import { useStockPolling } from '@/components/crop';
import {
  useGetDeliveryQuery,
  useLazyGetCommitmentQuery,
  useSetAllocationsMutation,
  type AvailabilityWarning,
  type CommitmentSummary,
  type Delivery,
} from '@/services/api';
import { useIsOnline } from '@/store';

import { CommitmentCard } from '../commitments/CommitmentCard';
import { buildProposalInput, listProposedAdditions } from '../commitments/proposal';
import { pickTerms } from '../commitments/TermsFields';
import { useSaveOutcome } from '../commitments/useSaveOutcome';
import { DeliveryHeading } from './DeliveryHeading';
import { DispatchCard } from './DispatchCard';
import { PickingList } from './PickingList';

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
    if (warningLists.length === 0) showError(t('sales.assign.noProposal'));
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
  const navigation = useNavigation();
  const openCommitments = delivery.commitments.filter(({ status }) => status === 'open');
  const editButton = openCommitments.length > 0 && (
    <IconButton
      label={t('sales.delivery.edit')}
      icon="pencil-outline"
      onPress={() => navigation.navigate('EditDelivery', { commitments: openCommitments })}
    />
  );
  return (
    <>
      <DeliveryHeading terms={terms} action={editButton} />
      {delivery.commitments.map((commitment) => (
        <CommitmentCard key={commitment.id} commitment={commitment} showsCustomer={false} showsReference={false} />
      ))}
      <AssignAllButton commitments={delivery.commitments} />
      <PickingList terms={terms} lines={delivery.pickingLines} />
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
  const query = useGetDeliveryQuery(params, useStockPolling());
  const terms = query.currentData?.commitments.find(({ id }) => id === params.commitmentId);
  const canDispatch = useIsOnline() && !query.error && Boolean(query.currentData?.pickingLines.length);
  const addProduct = (commitment: CommitmentSummary) => navigation.navigate('NewCommitment', pickTerms(commitment));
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
