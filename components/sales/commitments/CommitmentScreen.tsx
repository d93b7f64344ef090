import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconButton,
  IconDisc,
  LabeledValue,
  ListRow,
  MenuSheet,
  Notice,
  ProgressBar,
  QueryView,
  ReasonSheet,
  RowCard,
  Screen,
  SectionHeader,
  showSuccess,
  Text,
  useAction,
  useFormat,
  type RouteProps,
} from '@/components/common';
import {
  useCancelCommitmentMutation,
  useGetCommitmentQuery,
  useUpdateCommitmentMutation,
  type CommitmentDetail,
  type CommitmentSummary,
} from '@/services/api';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';
import { Figure } from '../Figure';
import { ProductHeading } from '../products';
import { CommitmentTags } from './CommitmentCard';
import { CommitmentHistory } from './CommitmentHistory';
import { ProposalCard } from './ProposalCard';
import { COMMITMENT_TYPES } from './TermsFields';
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
  return (
    <>
      <SectionHeader title={t('sales.assign.assignedBatches')} />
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

function CommitmentMenu({ commitment }: { commitment: CommitmentSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateCommitment] = useUpdateCommitmentMutation();
  const [cancelCommitment] = useCancelCommitmentMutation();
  const { reportSaved, warningSheet } = useSaveOutcome();
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { id: commitmentId, customerName, week, reference, qty } = commitment;
  const typeChange = useAction(async (type: CommitmentSummary['type']) => {
    const updateCommitmentInput = { customerName, week, reference, qty, type };
    reportSaved(await updateCommitment({ commitmentId, updateCommitmentInput }).unwrap(), t('common.saved'));
  });

  async function cancelWithReason(reason: string) {
    await cancelCommitment({ commitmentId, salesReasonInput: { reason } }).unwrap();
    showSuccess(t('sales.statuses.cancelled'));
  }

  return (
    <>
      {commitment.status === 'open' && (
        <IconButton label={t('common.more')} icon="dots-horizontal" onPress={() => setOpenSheet('menu')} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={customerName}
          onClose={closeSheet}
          actions={[
            {
              label: t('common.edit'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('EditCommitment', { commitment }),
            },
            ...COMMITMENT_TYPES.filter((type) => type !== commitment.type)
              .reverse()
              .map((type) => ({
                label: t(`sales.changeType.${type}`),
                icon: 'swap-horizontal' as const,
                onPress: () => typeChange.run(type),
              })),
            { label: t('sales.cancel.action'), icon: 'close', onPress: () => setOpenSheet('cancel') },
          ]}
        />
      )}
      {openSheet === 'cancel' && (
        <ReasonSheet
          title={t('sales.cancel.action')}
          subtitle={t('sales.cancel.message')}
          submitLabel={t('sales.cancel.action')}
          onSubmit={cancelWithReason}
          onClose={closeSheet}
        />
      )}
      {warningSheet}
    </>
  );
}

export function CommitmentScreen({ route: { params } }: RouteProps<{ commitmentId: string }>) {
  const { t } = useTranslation();
  const query = useGetCommitmentQuery(params);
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
