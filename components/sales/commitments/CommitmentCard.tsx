import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Tag, Text, useIsNarrow, type Tone } from '@/components/common';
import { ProductPicture, useProducts } from '@/components/crop';
import type { Commitment, CommitmentSummary } from '@/services/api';
import { joinParts } from '@/utils/text';

import { Figure } from '../Figure';

const typeTones: Record<Commitment['type'], Tone> = {
  commitment: 'neutral',
  reservation: 'info',
  order: 'illustration',
};

/** Shows the one fact about a commitment that most needs attention. */
function ProgressTag({ commitment }: { commitment: CommitmentSummary }) {
  const { t } = useTranslation();
  const { status, shortQty, isOverdue, lateQty, outstandingQty } = commitment;
  if (status !== 'open')
    return <Tag tone={status === 'fulfilled' ? 'success' : 'neutral'} label={t(`sales.statuses.${status}`)} />;
  if (shortQty > 0)
    return <Tag tone="danger" icon="alert-circle-outline" label={t('sales.shortage.title', { qty: shortQty })} />;
  if (isOverdue) return <Tag tone="danger" icon="clock-alert-outline" label={t('sales.overdue')} />;
  if (lateQty > 0) return <Tag tone="warning" label={t('sales.assign.late')} />;
  if (outstandingQty > 0) return <Tag tone="warning" label={t('sales.toAssign', { qty: outstandingQty })} />;
  return <Tag tone="success" icon="check" label={t('sales.assigned')} />;
}

export function CommitmentTags({ commitment, caption }: { commitment: CommitmentSummary; caption?: string }) {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap items-center gap-1.5">
      <Tag tone={typeTones[commitment.type]} label={t(`sales.types.${commitment.type}`)} />
      <ProgressTag commitment={commitment} />
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

interface CommitmentCardProps {
  commitment: CommitmentSummary;
  /** These two are false where the screen already names the customer or the reference. */
  showsCustomer?: boolean;
  showsReference?: boolean;
}

export function CommitmentCard({ commitment, showsCustomer = true, showsReference = true }: CommitmentCardProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isPartlyDispatched = commitment.dispatchedQty > 0 && commitment.status !== 'fulfilled';
  const caption = joinParts(
    isPartlyDispatched && t('sales.dispatchedQty', { qty: commitment.dispatchedQty }),
    showsReference && commitment.reference,
  );
  const productName = useProducts().getProductName(commitment.productId);
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Commitment', { commitmentId: commitment.id })}
    >
      {!isNarrow && <ProductPicture productId={commitment.productId} size={44} />}
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap gap-x-2">
          <View className="shrink grow basis-[160px]">
            <Text variant="heading">{showsCustomer ? commitment.customerName : productName}</Text>
            {showsCustomer && <Text variant="detail">{productName}</Text>}
          </View>
          <Figure value={commitment.qty} />
        </View>
        <CommitmentTags commitment={commitment} caption={caption} />
      </View>
    </Card>
  );
}
