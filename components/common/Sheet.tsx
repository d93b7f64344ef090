import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type Action } from './Button';
import { useAction } from './feedback';
import { IconDisc } from './Icon';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** False gives the children the full height, for a list that scrolls by itself. */
  isScrollable?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** A bottom sheet, open while it is rendered. To open a sheet over another, render it among the other's children. */
export function Sheet({ title, subtitle, footer, isScrollable = true, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <SheetModal label={title} onClose={onClose}>
      <KeyboardAvoidingView testID="keyboard-sheet" behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-black/45" style={{ paddingTop: insets.top }}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            className={isScrollable ? 'min-h-12 flex-1' : 'h-20'}
            onPress={onClose}
          />
          <View
            className={`rounded-t-3xl bg-white ${isScrollable ? 'shrink' : 'flex-1'}`}
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-border-strong" />
            <View className="px-5 py-3">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
            </View>
            {isScrollable ? (
              <ScrollView className="grow-0" contentContainerClassName="gap-3 px-5" keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1 gap-3 px-5">{children}</View>
            )}
            {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirmation = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { showsErrorToast: false },
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={confirmation.isRunning}
            onPress={confirmation.run}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {confirmation.errorMessage && <Notice tone="danger" message={confirmation.errorMessage} />}
    </Sheet>
  );
}

/** The menu behind a "more" button. */
export function MenuSheet({
  title,
  actions,
  onClose,
}: {
  title: string;
  actions: (Action | false)[];
  onClose: () => void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                leading={action.icon && <IconDisc name={action.icon} />}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
