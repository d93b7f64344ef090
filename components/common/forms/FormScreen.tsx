import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/store';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../Screen';
import { ConfirmSheet, Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';
import type { FormState } from './useForm';

interface FormProps {
  form: FormState;
  submitLabel?: string;
  isDestructive?: boolean;
  /** For a write that goes through the outbox. Any other form needs a connection. */
  worksOffline?: boolean;
  /** Replaces the general "you need a connection" line. */
  offlineMessage?: string;
  /** Shown above the button. */
  summary?: ReactNode;
}

function SubmitArea({ form, submitLabel, isDestructive, worksOffline, offlineMessage, summary }: FormProps) {
  const { t } = useTranslation();
  const isBlocked = !useIsOnline() && !worksOffline;
  return (
    <>
      {summary}
      {form.errorMessage && !isBlocked ? <Notice tone="danger" message={form.errorMessage} /> : null}
      {(isBlocked || form.hasFieldErrors) && (
        <Text variant="caption" color={isBlocked ? 'muted' : 'danger'} className="text-center">
          {isBlocked ? (offlineMessage ?? t('common.needsConnection')) : t('common.checkFields')}
        </Text>
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isBlocked}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** A screen with a submit button that asks before leaving with unsaved input, by any way back. */
export function FormScreen({
  title,
  actions,
  isScrollable,
  children,
  ...formProps
}: FormProps & Pick<ScreenProps, 'title' | 'actions' | 'isScrollable' | 'children'>) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const hasUnsavedInput = useEffectEvent(formProps.form.hasUnsavedInput);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsavedInput()) return;
        event.preventDefault();
        setBlockedAction(event.data.action);
      }),
    [navigation],
  );
  return (
    <Screen {...{ title, actions, isScrollable }} footer={<SubmitArea {...formProps} />}>
      {children}
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}

/** The same for a short form in a bottom sheet. */
export function FormSheet({
  title,
  subtitle,
  onClose,
  children,
  ...formProps
}: FormProps & Pick<SheetProps, 'title' | 'subtitle' | 'onClose' | 'children'>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const handleClose = () => (formProps.form.hasUnsavedInput() ? setIsConfirming(true) : onClose());
  return (
    <Sheet title={title} subtitle={subtitle} footer={<SubmitArea {...formProps} />} onClose={handleClose}>
      {children}
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
