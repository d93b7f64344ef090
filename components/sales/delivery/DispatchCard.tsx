import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Notice,
  ReasonSheet,
  showSuccess,
  Text,
  useAction,
  useColleagues,
  useFormat,
} from '@/components/common';
import { useReverseDispatchMutation, type DeliveryNote } from '@/services/api';
import { joinParts } from '@/utils/text';

import { Figure } from '../Figure';
import { sumQuantities } from '../QuantityRow';
import { useDeliveryDocuments } from './useDeliveryDocuments';

export function DispatchCard({ dispatch }: { dispatch: DeliveryNote }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const { shareDeliveryNote } = useDeliveryDocuments();
  const [reverseDispatch] = useReverseDispatchMutation();
  const [isReversing, setIsReversing] = useState(false);
  const sharing = useAction(() => shareDeliveryNote(dispatch));

  function describeReversal(): string {
    const countedCodes = dispatch.lines.filter((line) => line.isCountedSince).map((line) => line.batchCode);
    if (countedCodes.length === 0) return t('sales.dispatch.reverseMessage');
    const countedText = t('sales.dispatch.reverseCounted', { batchCodes: countedCodes.join(', ') });
    const hasOtherLines = countedCodes.length < dispatch.lines.length;
    return hasOtherLines ? `${countedText} ${t('sales.dispatch.reverseOthers')}` : countedText;
  }

  async function reverseWithReason(reason: string) {
    await reverseDispatch({ dispatchId: dispatch.id, salesReasonInput: { reason } }).unwrap();
    showSuccess(t('sales.dispatch.reversed'));
  }

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="heading">{t('sales.dispatch.note', { number: dispatch.number })}</Text>
          <Text variant="detail">{joinParts(getName(dispatch.memberId), formatDateTime(dispatch.at))}</Text>
        </View>
        <Figure value={sumQuantities(dispatch.lines.map((line) => line.qty))} />
      </View>
      {dispatch.reversedAt ? (
        <Notice
          icon="undo"
          title={t('sales.dispatch.reversed')}
          message={joinParts(dispatch.reversalReason, getName(dispatch.reversedBy))}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="max-w-full grow"
            label={t('sales.list.sharePdf')}
            icon="file-pdf-box"
            variant="secondary"
            isLoading={sharing.isRunning}
            onPress={sharing.run}
          />
          <Button
            className="max-w-full grow"
            label={t('sales.dispatch.reverse')}
            icon="undo"
            variant="outline"
            onPress={() => setIsReversing(true)}
          />
        </View>
      )}
      {isReversing && (
        <ReasonSheet
          title={t('sales.dispatch.reverseTitle')}
          subtitle={describeReversal()}
          submitLabel={t('sales.dispatch.reverse')}
          onSubmit={reverseWithReason}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Card>
  );
}
