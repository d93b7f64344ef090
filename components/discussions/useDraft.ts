import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction } from '@/components/common';
import { useUploadPhotos, type SelectedPhoto } from '@/components/media';
import { usePostThreadMessageMutation } from '@/services/api';

import type { ThreadContext } from './threads';

interface Draft {
  /** Stays the same until the draft is edited, so that a retry never posts twice. */
  clientId: string;
  text: string;
  photos: SelectedPhoto[];
}

/** Returns what was added to the draft while `sent` was on its way. */
function removeSentContent(draft: Draft, sent: Draft): Draft {
  return {
    clientId: randomUUID(),
    text: draft.text.startsWith(sent.text) ? draft.text.slice(sent.text.length) : draft.text,
    photos: draft.photos.filter((photo) => !sent.photos.includes(photo)),
  };
}

/** The message being written. It stays until the server has it. */
export function useDraft(context: ThreadContext, onSent: () => void) {
  const [draft, setDraft] = useState<Draft>(() => ({ clientId: randomUUID(), text: '', photos: [] }));
  const uploadPhotos = useUploadPhotos('crop');
  const [postMessage] = usePostThreadMessageMutation();
  const sending = useAction(
    async () => {
      const photoKeys = await uploadPhotos(draft.photos);
      await postMessage({
        ...context,
        threadMessageInput: { clientId: draft.clientId, text: draft.text, photoKeys },
      }).unwrap();
      setDraft((current) => removeSentContent(current, draft));
      onSent();
    },
    { showsErrorToast: false },
  );
  return {
    ...draft,
    isEmpty: draft.text.trim() === '' && draft.photos.length === 0,
    change: (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes, clientId: randomUUID() })),
    sending,
  };
}
