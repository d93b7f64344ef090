import { useTranslation } from 'react-i18next';

import { useMemberServices, useServices } from '@/components/common';
import { sendRequest, type ApiContext, type ApiError, type UploadPhotoApiArg } from '@/services/api';
import type { Photos } from '@/services/device/adapters';
import { OutboxStorageError, type OutboxKind } from '@/services/outbox';
import { useAppDispatch } from '@/store';

/** Decides who may see a photo: those who read batches, or those who read the knowledge bank. */
type PhotoScope = UploadPhotoApiArg['body']['scope'];

/** A photo in a form. One that was just picked has a `uri`; one that is already queued or uploaded has none. */
export interface SelectedPhoto {
  key: string;
  uri?: string;
}

interface Upload {
  key: string;
  scope: PhotoScope;
}

const MISSING_FILE_ERROR: ApiError = {
  problem: { status: 422, code: 'media.unreadable', title: 'The queued photo has no file' },
};

const getOutboxKey = (photoKey: string) => `photo:${photoKey}`;

/** Returns the form value for a record's photoKeys. */
export function toSelectedPhotos(photoKeys: readonly string[] = []): SelectedPhoto[] {
  return photoKeys.map((key) => ({ key }));
}

// Not an RTK Query mutation: while one is in flight, every cache invalidation waits for it.
async function sendPhoto({ key, scope }: Upload, uri: string | undefined, photos: Photos, apiContext: ApiContext) {
  /* eslint-disable @typescript-eslint/only-throw-error -- Requests reject with an ApiError, as RTK Query's do. */
  // A missing file would look like a network error, and hold up the photos behind it forever.
  if (!uri) throw MISSING_FILE_ERROR;
  const body = new FormData();
  body.append('clientId', key);
  body.append('scope', scope);
  body.append('file', await photos.createFormPart(uri));
  const result = await sendRequest(apiContext, { url: '/media', method: 'POST', body });
  if ('error' in result) throw result.error;
  /* eslint-enable @typescript-eslint/only-throw-error */
}

export const photoUploadKind: OutboxKind<Upload, void> = {
  name: 'photo',
  lane: 'photos',
  send: (upload, { adapters: { photos }, apiContext }) =>
    sendPhoto(upload, photos.findStoredUri(upload.key), photos, apiContext),
  cleanUp: ({ key }, { adapters }) => adapters.photos.remove(key),
};

/**
 * For a record that goes through the outbox. Call the function before queueing the record, which takes `photoKeys`
 * in its payload and adds `requires` to its own. `detail` names the record in the outbox list.
 */
export function useQueuePhotos(scope: PhotoScope) {
  const { t } = useTranslation();
  const { photos } = useServices().adapters;
  const { outbox } = useMemberServices();
  return async (selectedPhotos: readonly SelectedPhoto[], detail?: string) => {
    for (const { key, uri } of selectedPhotos) {
      if (!uri) continue;
      await photos.store(key, uri).catch((cause: unknown) => {
        throw new OutboxStorageError(`Cannot store photo ${key}`, { cause });
      });
      const summary = { title: t('media.upload'), detail };
      await outbox.enqueue(photoUploadKind, {
        clientId: key,
        payload: { key, scope },
        summary,
        provides: [getOutboxKey(key)],
      });
    }
    const photoKeys = selectedPhotos.map(({ key }) => key);
    return { photoKeys, requires: photoKeys.map(getOutboxKey) };
  };
}

/** For a record that needs a connection. The function uploads the new photos now, and resolves to all of the keys. */
export function useUploadPhotos(scope: PhotoScope) {
  const dispatch = useAppDispatch();
  const { photos } = useServices().adapters;
  return (selectedPhotos: readonly SelectedPhoto[]): Promise<string[]> =>
    dispatch(async (_dispatch, _getState, apiContext) => {
      for (const { key, uri } of selectedPhotos) if (uri) await sendPhoto({ key, scope }, uri, photos, apiContext);
      return selectedPhotos.map(({ key }) => key);
    });
}
