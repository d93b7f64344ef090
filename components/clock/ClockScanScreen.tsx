import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScannerScreen, useAction } from '@/components/common';
import { translateError } from '@/i18n';
import { useProfile } from '@/store';

import { parseSiteCode } from './codes';
import { MissedFinishSheet } from './MissedFinishSheet';
import { useClock } from './useClock';

export function ClockScanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization } = useProfile();
  const { nextKind, toggleClock, questionedShift, closeQuestion } = useClock();
  // The camera and the manual button stay active while the screen slides away.
  const hasClocked = useRef(false);

  async function clockOnce(code?: string) {
    if (hasClocked.current) return;
    hasClocked.current = true;
    try {
      if (await toggleClock(code)) navigation.goBack();
    } catch (error) {
      hasClocked.current = false;
      throw error;
    }
  }
  const manualClocking = useAction(() => clockOnce());

  function handleScan(text: string) {
    const code = parseSiteCode(text);
    if (!code) return t('clock.notSiteCode');
    if (code.orgId !== organization.id) return t('clock.errors.foreign_code');
    return clockOnce(text).catch(translateError);
  }

  return (
    <ScannerScreen
      title={t(`clock.action.${nextKind}`)}
      instruction={t('clock.scanInstruction')}
      onScan={handleScan}
      alternative={
        <Button
          label={t(`clock.withoutScan.${nextKind}`)}
          icon="gesture-tap"
          variant="outline"
          onPress={manualClocking.run}
        />
      }
    >
      {questionedShift && (
        <MissedFinishSheet
          shift={questionedShift}
          onClose={() => {
            closeQuestion();
            navigation.goBack();
          }}
        />
      )}
    </ScannerScreen>
  );
}
