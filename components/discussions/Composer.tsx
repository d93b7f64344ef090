import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { colors, ConfirmSheet, IconButton, Notice, Text } from '@/components/common';
import { PhotoSourceButton, RemovablePhotos, usePhotoPicker } from '@/components/media';
import { useIsOnline } from '@/store';

import type { ThreadContext } from './threads';
import { useDraft } from './useDraft';

const MAX_TEXT_LENGTH = 20_000;
const MAX_PHOTO_COUNT = 6;

function DraftGuard({ hasDraft }: { hasDraft: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('discussions.discardTitle')}
      message={t('discussions.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

export function Composer({ context, onSent }: { context: ThreadContext; onSent: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, photos, isEmpty, change, sending } = useDraft(context, onSent);
  const picker = usePhotoPicker((photo) => change({ photos: [...photos, photo] }));
  const errorMessage = picker.errorMessage ?? sending.errorMessage;
  const canAddPhoto = photos.length < MAX_PHOTO_COUNT;
  const canSend = isOnline && !isEmpty;
  return (
    <View className="gap-2 border-t border-border bg-white px-3 py-2.5">
      {isOnline ? (
        errorMessage && <Notice tone="danger" message={errorMessage} />
      ) : (
        <Text variant="caption" className="text-center">
          {t('discussions.needsConnection')}
        </Text>
      )}
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <RemovablePhotos value={photos} onChange={(remaining) => change({ photos: remaining })} />
        </View>
      )}
      <View className="flex-row items-end gap-1.5">
        {canAddPhoto && <PhotoSourceButton source="camera" onPick={picker.pickPhoto} />}
        {canAddPhoto && text === '' && <PhotoSourceButton source="library" onPick={picker.pickPhoto} />}
        <TextInput
          multiline
          aria-label={t('discussions.message')}
          placeholder={t('discussions.message')}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          maxLength={MAX_TEXT_LENGTH}
          className={`min-w-0 flex-1 rounded-3xl bg-field px-3.5 py-3 font-regular text-[16px] leading-[22px] text-ink outline-none placeholder:text-muted ${text === '' ? 'h-12' : 'max-h-32 min-h-12'}`}
          value={text}
          onChangeText={(changedText) => change({ text: changedText })}
        />
        {sending.isRunning ? (
          <ActivityIndicator aria-label={t('discussions.send')} color={colors.primary} className="h-12 w-12" />
        ) : (
          <IconButton
            label={t('discussions.send')}
            icon="send"
            isDark={canSend}
            isDisabled={!canSend}
            onPress={sending.run}
          />
        )}
      </View>
      {picker.permissionSheet}
      <DraftGuard hasDraft={!isEmpty} />
    </View>
  );
}
