import deliveryTruck from '@iconify-icons/fluent-emoji-flat/delivery-truck';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Tag, useIsNarrow } from '@/components/common';
import { api, createPagedQuery, type DemandRow } from '@/services/api';

import { Figure } from '../Figure';
import { ProductHeading } from '../products';
import { WeekList } from './WeekList';

const { usePages } = createPagedQuery(api.endpoints.listDemand, ['Commitments']);

function DemandCard({ row }: { row: DemandRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { productId, week, openQty, allocatedQty, outstandingQty } = row;
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('CommitmentList', { productId, week })}>
      <View className="flex-row items-center gap-2">
        <ProductHeading productId={productId} detail={t('sales.assignedOf', { qty: allocatedQty, total: openQty })} />
        {outstandingQty > 0 ? (
          !isNarrow && <Figure value={outstandingQty} color="warning" caption={t('sales.demand.outstanding')} />
        ) : (
          <Icon name="check-circle" color="primary" />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <ProgressBar className={isNarrow ? 'w-full' : 'flex-1'} value={allocatedQty} total={openQty} />
        {isNarrow && outstandingQty > 0 && <Tag tone="warning" label={t('sales.toAssign', { qty: outstandingQty })} />}
        {row.isOverdue && <Tag tone="danger" icon="clock-alert-outline" label={t('sales.overdue')} />}
      </View>
    </Card>
  );
}

export function DemandView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WeekList
      query={usePages({})}
      getKey={(row) => `${row.week}:${row.productId}`}
      renderItem={(row) => <DemandCard row={row} />}
      empty={{
        picture: deliveryTruck,
        title: t('sales.demand.emptyTitle'),
        message: t('sales.demand.emptyMessage'),
        action: { label: t('sales.form.newTitle'), onPress: () => navigation.navigate('NewCommitment', {}) },
      }}
    />
  );
}
