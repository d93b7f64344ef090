import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors, Field, Icon, IconButton, IconDisc, Text, type FieldProps } from '@/components/common';
import type { PhotoSource } from '@/services/device/adapters';

import { PhotoThumbnail } from './PhotoStrip';
import type { SelectedPhoto } from './uploads';
import { usePhotoPicker } from './usePhotoPicker';

const TILE_SIZE = 72;
const sourceIcons = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;

export function PhotoSourceButton({
  source,
  onPick,
}: {
  source: PhotoSource;
  onPick: (source: PhotoSource) => unknown;
}) {
  const { t } = useTranslation();
  return <IconButton label={t(`media.${source}.pick`)} icon={sourceIcons[source]} onPress={() => onPick(source)} />;
}

function SourceTile({ source, onPress }: { source: PhotoSource; onPress: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(`media.${source}.pick`)}
      className="items-center justify-center gap-0.5 rounded-xl bg-field px-2 active:opacity-70"
      style={{ minWidth: TILE_SIZE, minHeight: TILE_SIZE }}
      onPress={onPress}
    >
      <Icon name={sourceIcons[source]} color="success" />
      <Text variant="captionStrong">{t(`media.${source}.name`)}</Text>
    </Pressable>
  );
}

/** The photos of a form, each of which is removed by pressing it. */
export function RemovablePhotos({ value, onChange }: Pick<FieldProps<SelectedPhoto[]>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  return value.map(({ key, uri }, index) => (
    <Pressable
      key={key}
      role="button"
      aria-label={t('media.remove', { number: index + 1 })}
      className="active:opacity-70"
      onPress={() => onChange(value.filter((photo) => photo.key !== key))}
    >
      <PhotoThumbnail photoKey={key} uri={uri} size={TILE_SIZE} />
      <View className="absolute right-1 top-1">
        <IconDisc name="close" tone="neutral" size={24} />
      </View>
    </Pressable>
  ));
}

type PhotoFieldProps = Omit<FieldProps<SelectedPhoto[]>, 'label'> & { label?: string; maxCount?: number };

/** Takes or chooses photos, offline too. Submit its value through useQueuePhotos or useUploadPhotos. */
export function PhotoField({ value, onChange, maxCount = 6, error, ...frame }: PhotoFieldProps) {
  const { pickPhoto, isPicking, errorMessage, permissionSheet } = usePhotoPicker((photo) =>
    onChange([...value, photo]),
  );
  return (
    <Field {...frame} error={errorMessage ?? error}>
      <View className="flex-row flex-wrap gap-2">
        <RemovablePhotos value={value} onChange={onChange} />
        {value.length < maxCount && (
          <>
            <SourceTile source="camera" onPress={() => pickPhoto('camera')} />
            <SourceTile source="library" onPress={() => pickPhoto('library')} />
          </>
        )}
        {isPicking && <ActivityIndicator aria-hidden color={colors.primary} />}
      </View>
      {permissionSheet}
    </Field>
  );
}
