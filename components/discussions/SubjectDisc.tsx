import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';

import { ArtDisc, getPicture, pickTone } from '@/components/common';

/** The picture of a thread's batch. A location has no `iconName`, and gets a pin. */
export function SubjectDisc({ iconName = '', size }: { iconName?: string; size?: number }) {
  return <ArtDisc picture={iconName ? getPicture(iconName) : roundPushpin} tone={pickTone(iconName)} size={size} />;
}
