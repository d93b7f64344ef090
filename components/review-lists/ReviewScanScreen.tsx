import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ScannerScreen, type RouteProps } from '@/components/common';
import { useResolveScan } from '@/components/crop';
import { api } from '@/services/api';

/** Returns to the list with the batches that a label stands for. */
export function ReviewScanScreen({ route }: RouteProps<{ reviewListId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolveScan = useResolveScan();
  const { reviewListId } = route.params;
  const items = api.endpoints.getReviewList.useQueryState({ reviewListId }).currentData?.items ?? [];

  async function handleScan(text: string) {
    const result = await resolveScan(text);
    if ('refusal' in result) return result.refusal;
    const scannedBatchIds = items
      .filter(({ batchId, locationId }) =>
        'location' in result ? locationId === result.location.id : result.batches.some(({ id }) => id === batchId),
      )
      .map(({ batchId }) => batchId);
    if (scannedBatchIds.length === 0) return t('reviewLists.notOnList');
    navigation.dispatch(StackActions.popTo('ReviewList', { reviewListId, scannedBatchIds }));
  }

  return (
    <ScannerScreen
      title={t('reviewLists.scan')}
      instruction={t('reviewLists.scanHint')}
      alternative={
        <Button label={t('reviewLists.chooseFromList')} variant="outline" onPress={() => navigation.goBack()} />
      }
      onScan={handleScan}
    />
  );
}
