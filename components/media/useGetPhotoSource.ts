import { useMemo } from 'react';

import { useServices } from '@/components/common';
import { usePendingEntries } from '@/store';

import { photoUploadKind, type SelectedPhoto } from './uploads';

/** Returns a function that gives a photo's image source: the file on this phone until it is uploaded, then the server's. */
export function useGetPhotoSource() {
  const { apiUrl, token, adapters } = useServices();
  const pendingUploads = usePendingEntries(photoUploadKind);
  return useMemo(
    () =>
      ({ key, uri }: SelectedPhoto, size: 'full' | 'thumbnail') => {
        const isPending = pendingUploads.some((entry) => entry.payload.key === key);
        const localUri = uri ?? (isPending ? adapters.photos.findStoredUri(key) : undefined);
        const source = localUri
          ? { uri: localUri }
          : { uri: `${apiUrl}/media/${key}?size=${size}`, headers: { Authorization: `Bearer ${token}` } };
        return { source, isPending };
      },
    [apiUrl, token, adapters, pendingUploads],
  );
}
