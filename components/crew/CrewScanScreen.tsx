import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseBadgeCode } from '@/components/clock';
import { Button, Chip, ChipRow, ScannerScreen, showSuccess } from '@/components/common';
import { useProfile } from '@/store';

import { CrewActions } from './CrewActions';
import { useRoster } from './useRoster';

export function CrewScanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization } = useProfile();
  const { members } = useRoster();
  const [scannedIds, setScannedIds] = useState<string[]>([]);
  const scannedMembers = scannedIds.flatMap((id) => members.filter(({ memberId }) => memberId === id));

  function handleScan(text: string): string | undefined {
    const code = parseBadgeCode(text);
    if (!code) return t('crew.notBadge');
    if (code.orgId !== organization.id) return t('clock.errors.foreign_code');
    const member = members.find(({ badgeId }) => badgeId === code.id);
    if (!member) return t('crew.unknownBadge');
    setScannedIds((ids) => [...new Set([member.memberId, ...ids])]);
    showSuccess(member.displayName);
    return undefined;
  }

  return (
    <ScannerScreen
      isContinuous
      title={t('crew.scanBadges')}
      instruction={t('crew.scanInstruction')}
      onScan={handleScan}
      alternative={
        scannedMembers.length > 0 ? (
          <CrewActions isScanned members={scannedMembers} onClocked={() => navigation.goBack()} />
        ) : (
          <Button
            label={t('crew.pickFromList')}
            icon="format-list-checks"
            variant="outline"
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      {scannedMembers.length > 0 && (
        <ChipRow>
          {scannedMembers.map(({ memberId, displayName }) => (
            <Chip
              key={memberId}
              label={displayName}
              trailingIcon="close"
              onPress={() => setScannedIds(scannedIds.filter((id) => id !== memberId))}
            />
          ))}
        </ChipRow>
      )}
    </ScannerScreen>
  );
}
