import camera from '@iconify-icons/fluent-emoji-flat/camera';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, View } from 'react-native';

import type { PermissionStatus } from '@/services/device/adapters';

import { Button, IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { useServices } from './services';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { Text } from './Text';

interface ScannerScreenProps {
  title: string;
  instruction: string;
  /**
   * Called once per scan. Return a message to refuse the code and offer another try.
   * Otherwise the scanner stays locked, unless `isContinuous` is set.
   */
  onScan: (text: string) => string | void | Promise<string | void>;
  /** Keeps scanning, and reports each different code once. */
  isContinuous?: boolean;
  /** The way to do the job without a camera. It is shown in every state. */
  alternative: ReactNode;
  children?: ReactNode;
}

/** Asks for the camera on mount when the user has not decided yet. */
export function useCameraPermission() {
  const { scanner } = useServices().adapters;
  const [status, setStatus] = useState<PermissionStatus>();
  useEffect(() => {
    void scanner
      .getPermission()
      .then((current) => (current === 'undetermined' ? scanner.requestPermission() : current))
      .then(setStatus);
    // The user may grant it in the phone's settings and come back.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void scanner.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [scanner]);
  return { status, request: () => scanner.requestPermission().then(setStatus) };
}

export function ScannerScreen({ title, instruction, onScan, isContinuous, alternative, children }: ScannerScreenProps) {
  const { t } = useTranslation();
  const { scanner } = useServices().adapters;
  const { status, request } = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  // The camera reports a visible code up to 30 times a second, faster than state updates.
  const isLocked = useRef(false);
  const lastText = useRef<string>(undefined);

  async function handleScan(text: string) {
    if (isLocked.current || text === lastText.current) return;
    isLocked.current = true;
    lastText.current = text;
    setRefusal((await onScan(text)) ?? undefined);
    if (isContinuous) isLocked.current = false;
  }

  function unlockScanner() {
    isLocked.current = false;
    lastText.current = undefined;
    setRefusal(undefined);
  }

  if (status === 'denied' || status === 'blocked') {
    const action =
      status === 'blocked'
        ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
        : { label: t('common.camera.allow'), onPress: request };
    return (
      <Screen title={title} footer={alternative}>
        <EmptyState
          picture={camera}
          title={t('common.camera.deniedTitle')}
          message={t('common.camera.deniedMessage')}
          action={action}
        />
        {children}
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={
        <IconButton
          label={t('common.camera.torch')}
          icon="flashlight"
          isDark={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={alternative}
    >
      <View className="flex-1 overflow-hidden rounded-3xl bg-tab-bar">
        {status === 'granted' && isFocused && <scanner.View isTorchOn={isTorchOn} onScan={handleScan} />}
        <View className="pointer-events-none absolute top-[12%] aspect-square w-3/5 self-center rounded-3xl border-4 border-accent" />
      </View>
      <View className="gap-3 pb-3">
        {refusal ? <Notice tone="danger" message={refusal} /> : <Text className="text-center">{instruction}</Text>}
        {refusal && !isContinuous && (
          <Button label={t('common.camera.scanAgain')} icon="qrcode-scan" variant="secondary" onPress={unlockScanner} />
        )}
        {children}
      </View>
    </Screen>
  );
}
