import camera from '@iconify-icons/fluent-emoji-flat/camera';
import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, EmptyState, Sheet, useAction, useServices } from '@/components/common';
import type { PhotoSource } from '@/services/device/adapters';

import type { SelectedPhoto } from './uploads';

interface Denial {
  source: PhotoSource;
  isBlocked: boolean;
}

interface PermissionSheetProps extends Denial {
  onPick: (source: PhotoSource) => unknown;
  onClose: () => void;
}

function PermissionSheet({ source, isBlocked, onPick, onClose }: PermissionSheetProps) {
  const { t } = useTranslation();
  const otherSource = source === 'camera' ? 'library' : 'camera';
  const grantAction = isBlocked
    ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
    : { label: t(`media.${source}.allow`), onPress: () => onPick(source) };
  return (
    <Sheet
      title={t(`media.${source}.pick`)}
      onClose={onClose}
      footer={
        <>
          <Button {...grantAction} />
          <Button label={t(`media.${otherSource}.pick`)} variant="outline" onPress={() => onPick(otherSource)} />
        </>
      }
    >
      <EmptyState
        picture={source === 'camera' ? camera : framedPicture}
        title={t(`media.${source}.deniedTitle`)}
        message={t(`media.${source}.deniedMessage`)}
      />
    </Sheet>
  );
}

/** Picks a downscaled photo. Render `permissionSheet`, which explains a denied permission. */
export function usePhotoPicker(onPicked: (photo: SelectedPhoto) => void) {
  const { t } = useTranslation();
  const { photos } = useServices().adapters;
  const [denial, setDenial] = useState<Denial>();
  const picking = useAction(
    async (source: PhotoSource) => {
      const status = await photos.requestPermission(source);
      if (status !== 'granted') return setDenial({ source, isBlocked: status === 'blocked' });
      // The sheet closes afterwards: iOS cannot present the picker while a modal is being dismissed.
      const uri = await photos.pick(source).finally(() => setDenial(undefined));
      if (uri) onPicked({ key: randomUUID(), uri });
    },
    { showsErrorToast: false },
  );
  return {
    pickPhoto: picking.run,
    isPicking: picking.isRunning,
    errorMessage: picking.errorMessage && t('media.errors.unreadable'),
    permissionSheet: denial && (
      <PermissionSheet {...denial} onPick={picking.run} onClose={() => setDenial(undefined)} />
    ),
  };
}
