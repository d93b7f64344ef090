import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { translateError } from '@/i18n';
import { joinParts } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

function renderToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <View
      testID="toast"
      className={`mx-[72px] min-h-12 flex-row items-center gap-2.5 rounded-3xl px-4 py-2.5 ${isError ? 'bg-danger' : 'bg-tab-bar'}`}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} size={22} color={isError ? 'white' : 'accent'} />
      <Text variant="label" color="white" className="shrink">
        {joinParts(text1, text2)}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

/** Toasts cover the title and leave the header's buttons free. */
export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + 12} />;
}

function showToast(type: 'success' | 'error', title: string, detail?: string) {
  const isError = type === 'error';
  Toast.show({ type, text1: title, text2: detail, visibilityTime: isError ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(joinParts(title, detail));
  notificationAsync(isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success).catch(() => undefined);
}

/** Confirms a write with a toast and a haptic. */
export function showSuccess(title: string, detail?: string) {
  showToast('success', title, detail);
}

export function showError(title: string, detail?: string) {
  showToast('error', title, detail);
}

/**
 * Runs a write that has no form: it ignores a second tap while running, and reports a failure.
 * An open sheet covers toasts, so inside one show `errorMessage` instead.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => unknown,
  { showsErrorToast = true } = {},
) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isLocked = useRef(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...parameters);
    } catch (error) {
      setErrorMessage(translateError(error));
      if (showsErrorToast) showError(translateError(error));
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, errorMessage };
}
