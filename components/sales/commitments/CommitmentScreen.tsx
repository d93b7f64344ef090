import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconDisc,
  LabeledValue,
  ListRow,
  Notice,
  ProgressBar,
  QueryView,
  RowCard,
  Screen,
  SectionHeader,
  Text,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useStockPolling } from '@/components/crop';
import { useGetCommitmentQuery, type CommitmentDetail, type CommitmentSummary } from '@/services/api';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';
import { Figure } from '../Figure';
import { ProductHeading } from '../products';
import { CommitmentTags } from './CommitmentCard';
import { CommitmentHistory } from './CommitmentHistory';
import { CommitmentMenu } from './CommitmentMenu';
import { listProposedAdditions } from './proposal';
import { ProposalCard } from './ProposalCard';
import { useSaveOutcome } from './useSaveOutcome';

function Quantities({ commitment }: { commitment: CommitmentSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { qty, allocatedQty, dispatchedQty, outstandingQty } = commitment;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure">{formatNumber(qty)}</Text>
        <CommitmentTags commitment={commitment} />
      </View>
      <ProgressBar value={allocatedQty + dispatchedQty} total={qty} />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-2">
        <LabeledValue label={t('sales.assigned')} value={formatNumber(allocatedQty)} />
        <LabeledValue label={t('sales.outstanding')} value={formatNumber(outstandingQty)} />
        <LabeledValue label={t('sales.dispatched')} value={formatNumber(dispatchedQty)} />
      </View>
    </Card>
  );
}

function AssignedBatches({ detail: { commitment, batches } }: { detail: CommitmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assignedBatches = batches.filter((batch) => batch.allocatedQty > 0);
  // After a shortage, the alert already says so.
  const lacksProposal =
    commitment.outstandingQty > 0 && commitment.shortQty === 0 && listProposedAdditions(batches).length === 0;
  return (
    <>
      <SectionHeader title={t('sales.assign.assignedBatches')} />
      {lacksProposal && <Notice tone="info" message={t('sales.assign.noProposal')} />}
      {commitment.lateQty > 0 && <Notice message={t('sales.assign.lateWarning', { qty: commitment.lateQty })} />}
      {assignedBatches.length > 0 && (
        <ChunkedRows
          items={assignedBatches}
          renderItem={(batch) => (
            <ListRow
              key={batch.id}
              title={batch.code}
              subtitle={joinParts(batch.locationName, batch.isLate && t('sales.assign.late'))}
              trailing={<Figure value={batch.allocatedQty} />}
              onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
            />
          )}
        />
      )}
      <Button
        label={t('sales.assign.byHand')}
        icon="playlist-edit"
        variant="dashed"
        onPress={() => navigation.navigate('AssignBatches', { commitmentId: commitment.id })}
      />
    </>
  );
}

function CommitmentContent({ detail }: { detail: CommitmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek, formatWeekStart } = useFormat();
  const { reportSaved, warningSheet } = useSaveOutcome();
  const { commitment } = detail;
  const { id, productId, customerName, week, reference } = commitment;
  return (
    <>
      <View className="flex-row">
        <ProductHeading productId={productId} detail={joinParts(formatWeek(week), formatWeekStart(week), reference)} />
      </View>
      <Quantities commitment={commitment} />
      <ProposalCard detail={detail} onSaved={reportSaved} />
      <RowCard>
        <ListRow
          title={t('sales.delivery.title')}
          subtitle={t('sales.delivery.hint')}
          leading={<IconDisc name="truck-outline" />}
          onPress={() => navigation.navigate('Delivery', { commitmentId: id })}
        />
        <ListRow
          title={customerName}
          subtitle={t('sales.commitments.ofCustomer')}
          leading={<IconDisc name="storefront-outline" />}
          onPress={() => navigation.navigate('CommitmentList', { customerName })}
        />
      </RowCard>
      {commitment.status === 'open' && <AssignedBatches detail={detail} />}
      <CommitmentHistory changes={detail.changes} />
      {warningSheet}
    </>
  );
}

export function CommitmentScreen({ route: { params } }: RouteProps<{ commitmentId: string }>) {
  const { t } = useTranslation();
  const query = useGetCommitmentQuery(params, useStockPolling());
  const commitment = query.currentData?.commitment;
  return (
    <Screen
      title={commitment?.customerName ?? t('sales.types.commitment')}
      actions={commitment && <CommitmentMenu commitment={commitment} />}
      onRefresh={query.refetch}
    >
      <QueryView requiresConnection skeleton="detail" query={query}>
        {(detail) => <CommitmentContent detail={detail} />}
      </QueryView>
    </Screen>
  );
}
