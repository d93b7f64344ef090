import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, IconDisc, useServices } from '@/components/common';
import { useIsOnline } from '@/store';

import { toSelectedPhotos } from './uploads';
import { useGetPhotoSource } from './useGetPhotoSource';

interface PhotoThumbnailProps {
  photoKey: string;
  /** The file of a photo that was just picked. */
  uri?: string;
  size?: number;
  isRound?: boolean;
  /** Shown until the photo has loaded, and when it cannot be. */
  fallback?: ReactNode;
}

/** A queued or uploaded photo, as decoration: the control around it has the label. */
export function PhotoThumbnail({ photoKey, uri, size = 72, isRound, fallback }: PhotoThumbnailProps) {
  const getPhotoSource = useGetPhotoSource();
  const isOnline = useIsOnline();
  const [failedKey, setFailedKey] = useState<string>();
  const { source, isPending } = useMemo(
    () => getPhotoSource({ key: photoKey, uri }, 'thumbnail'),
    [getPhotoSource, photoKey, uri],
  );
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-border ${isRound ? 'rounded-full' : 'rounded-xl'}`}
      style={{ width: size, height: size }}
    >
      {fallback ?? <Icon name="image-outline" color="muted" />}
      <Image
        // A new key makes a photo that failed offline load again when the connection returns.
        key={String(failedKey === photoKey && isOnline)}
        testID="photo"
        source={source}
        recyclingKey={photoKey}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedKey(photoKey)}
      />
      {isPending && !isRound && (
        <View className="absolute bottom-1 right-1">
          <IconDisc name="cloud-upload-outline" tone="info" size={24} />
        </View>
      )}
    </View>
  );
}

/** A record's photos, queued or uploaded. Pressing one opens the viewer, which zooms and swipes. */
export function PhotoStrip({ photoKeys, size }: { photoKeys: readonly string[] | undefined; size?: number }) {
  const { t } = useTranslation();
  const { ImageViewer } = useServices().adapters;
  const getPhotoSource = useGetPhotoSource();
  const [openIndex, setOpenIndex] = useState<number>();
  const photos = toSelectedPhotos(photoKeys);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map(({ key }, index) => (
        <Pressable
          key={key}
          role="button"
          aria-label={t('media.open', { number: index + 1 })}
          className="active:opacity-70"
          onPress={() => setOpenIndex(index)}
        >
          <PhotoThumbnail photoKey={key} size={size} />
        </Pressable>
      ))}
      {openIndex !== undefined && (
        <ImageViewer
          images={photos.map((photo) => getPhotoSource(photo, 'full').source)}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
