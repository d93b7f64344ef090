import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useIsOnline } from '@/store';

import { useGetPhotoSource } from './useGetPhotoSource';

/** Loads photos into the disk cache while online, so that they can be seen without signal. */
export function usePrefetchPhotos(photoKeys: readonly string[]) {
  const getPhotoSource = useGetPhotoSource();
  const isOnline = useIsOnline();
  // An equal list with a new identity must not start the requests again.
  const joinedKeys = photoKeys.join();
  useEffect(() => {
    if (!isOnline || joinedKeys === '') return;
    for (const key of joinedKeys.split(',')) {
      const { uri, headers } = getPhotoSource({ key }, 'full').source;
      const thumbnailUri = getPhotoSource({ key }, 'thumbnail').source.uri;
      void Image.prefetch([thumbnailUri, uri], { cachePolicy: 'disk', headers });
    }
  }, [getPhotoSource, isOnline, joinedKeys]);
}

/** Empties the image cache when the member's session ends, as the other cached reads are. */
export function ImageCacheBackground() {
  useEffect(() => () => void Image.clearDiskCache(), []);
  return null;
}
