import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button, ListRow, Notice, Sheet, Text, useCameraPermission, useFormat, useServices } from '@/components/common';
import type { BatchSummary } from '@/services/api';

import { BatchPicture } from './BatchCard';
import { useLocations, useProducts } from './directory';
import { useResolveScan, type ScanResult } from './useResolveScan';

interface BatchChoiceSheetProps {
  batches: BatchSummary[];
  onChoose: (batch: BatchSummary) => void;
  onClose: () => void;
}

/** Asks where the member stands, when a scanned label's plants are in several locations. */
export function BatchChoiceSheet({ batches, onChoose, onClose }: BatchChoiceSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { getLocationName } = useLocations();
  const productName = useProducts().getProductName(batches[0]?.productId);
  return (
    <Sheet title={t('crop.scan.whichLocation')} subtitle={productName} onClose={onClose}>
      <Text color="muted">{t('crop.scan.whichLocationHint')}</Text>
      <View>
        {batches.map((batch) => (
          <ListRow
            key={batch.id}
            title={getLocationName(batch.locationId)}
            subtitle={batch.code}
            leading={<BatchPicture batch={batch} size={40} />}
            trailing={<Text variant="heading">{formatNumber(batch.quantity)}</Text>}
            onPress={() => onChoose(batch)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ScanSheetProps {
  kind: 'batch' | 'location';
  onPick: (id: string) => void;
  onClose: () => void;
}

/** Scans one label without leaving the form underneath. */
export function ScanSheet({ kind, onPick, onClose }: ScanSheetProps) {
  const { t } = useTranslation();
  const { scanner } = useServices().adapters;
  const resolveScan = useResolveScan();
  const permission = useCameraPermission();
  const [result, setResult] = useState<ScanResult>();
  // The camera reports a visible code up to 30 times a second.
  const lastText = useRef<string>(undefined);

  function pickId(id: string) {
    onClose();
    onPick(id);
  }

  async function handleScan(text: string) {
    if (text === lastText.current) return;
    lastText.current = text;
    const scanned = await resolveScan(text);
    if ('refusal' in scanned) setResult(scanned);
    else if ('location' in scanned && kind === 'location') pickId(scanned.location.id);
    else if ('location' in scanned || kind === 'location') setResult({ refusal: t(`crop.scan.wrongKind.${kind}`) });
    else if (scanned.batches.length === 1) pickId(scanned.batches[0]!.id);
    else setResult(scanned);
  }

  if (result && 'batches' in result)
    return <BatchChoiceSheet batches={result.batches} onChoose={({ id }) => pickId(id)} onClose={onClose} />;
  const grantAction =
    permission.status === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
      : { label: t('common.camera.allow'), onPress: permission.request };
  return (
    <Sheet title={t('crop.scan.title')} onClose={onClose}>
      {permission.status === 'denied' || permission.status === 'blocked' ? (
        <>
          <Notice title={t('common.camera.deniedTitle')} message={t('common.camera.deniedMessage')} />
          <Button {...grantAction} variant="secondary" />
        </>
      ) : (
        <View className="h-96 overflow-hidden rounded-3xl bg-tab-bar">
          {permission.status === 'granted' && <scanner.View isTorchOn={false} onScan={handleScan} />}
        </View>
      )}
      {result && 'refusal' in result && <Notice tone="danger" message={result.refusal} />}
    </Sheet>
  );
}
