import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useStockPolling } from '@/components/crop';
import {
  useGetAvailabilityBreakdownQuery,
  type AvailabilityBreakdown,
  type CommitmentShare,
  type WeekAvailability,
} from '@/services/api';
import { addDays, getMondayOfWeek } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';
import { Figure, getAvailabilityColor } from '../Figure';
import { ProductHeading } from '../products';

function Calculation({ figures }: { figures: WeekAvailability }) {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormat();
  const terms = [
    { label: t('sales.columns.physical'), text: formatNumber(figures.physical) },
    { label: t('sales.columns.forecast'), text: formatSignedNumber(figures.forecast) },
    { label: t('sales.columns.reserved'), text: formatSignedNumber(-figures.reserved) },
    { label: t('sales.columns.ordered'), text: formatSignedNumber(-figures.ordered) },
    { label: t('sales.week.held'), text: formatSignedNumber(-figures.otherWeekDemand) },
  ];
  return (
    <Card className="gap-1.5">
      {terms.map(({ label, text }) => (
        <View key={label} accessible className="flex-row gap-3">
          <Text color="muted" className="flex-1">
            {label}
          </Text>
          <Text isTabular>{text}</Text>
        </View>
      ))}
      <Divider />
      <View accessible className="flex-row items-center gap-3">
        <Text variant="heading" className="flex-1">
          {t('sales.columns.available')}
        </Text>
        <Text isTabular variant="display" color={getAvailabilityColor(figures.available)}>
          {formatNumber(figures.available)}
        </Text>
      </View>
    </Card>
  );
}

function ShareSection({ title, shares }: { title: string; shares: CommitmentShare[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek } = useFormat();
  if (shares.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ChunkedRows
        items={shares}
        renderItem={({ commitment, qty }) => (
          <ListRow
            key={commitment.id}
            title={commitment.customerName}
            subtitle={joinParts(t(`sales.types.${commitment.type}`), formatWeek(commitment.week))}
            trailing={<Figure value={qty} color={commitment.type === 'commitment' ? 'muted' : 'ink'} />}
            onPress={() => navigation.navigate('Commitment', { commitmentId: commitment.id })}
          />
        )}
      />
    </>
  );
}

function Breakdown({ productId, breakdown }: { productId: string; breakdown: AvailabilityBreakdown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { figures, batches, commitments, held } = breakdown;
  return (
    <>
      <Calculation figures={figures} />
      <Button
        label={t('sales.forecast.edit')}
        icon="chart-timeline-variant"
        variant="outline"
        onPress={() => navigation.navigate('Forecast', { productId, week: figures.week })}
      />
      <ShareSection title={t('sales.week.commitments')} shares={commitments} />
      <ShareSection title={t('sales.week.held')} shares={held} />
      <SectionHeader title={t('sales.week.batches')} />
      {batches.length === 0 ? (
        <Text variant="detail">{t('sales.week.noBatches')}</Text>
      ) : (
        <ChunkedRows
          items={batches}
          renderItem={(batch) => (
            <ListRow
              key={batch.id}
              title={batch.code}
              subtitle={batch.locationName}
              trailing={<Figure value={batch.quantity} caption={t('sales.assign.free', { qty: batch.freeQty })} />}
              onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
            />
          )}
        />
      )}
    </>
  );
}

export function AvailabilityWeekScreen({ route: { params } }: RouteProps<{ productId: string; week: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek, formatDateRange } = useFormat();
  const query = useGetAvailabilityBreakdownQuery(params, useStockPolling());
  const monday = getMondayOfWeek(params.week);
  return (
    <Screen
      title={formatWeek(params.week)}
      actions={
        <IconButton
          isDark
          label={t('sales.form.newTitle')}
          icon="plus"
          onPress={() => navigation.navigate('NewCommitment', params)}
        />
      }
      onRefresh={query.refetch}
    >
      <View className="flex-row">
        <ProductHeading productId={params.productId} detail={formatDateRange(monday, addDays(monday, 6))} />
      </View>
      <QueryView requiresConnection skeleton="detail" query={query}>
        {(breakdown) => <Breakdown productId={params.productId} breakdown={breakdown} />}
      </QueryView>
    </Screen>
  );
}
