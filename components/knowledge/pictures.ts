import adhesiveBandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import alarmClock from '@iconify-icons/fluent-emoji-flat/alarm-clock';
import fireExtinguisher from '@iconify-icons/fluent-emoji-flat/fire-extinguisher';
import gloves from '@iconify-icons/fluent-emoji-flat/gloves';
import goggles from '@iconify-icons/fluent-emoji-flat/goggles';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import safetyVest from '@iconify-icons/fluent-emoji-flat/safety-vest';
import sun from '@iconify-icons/fluent-emoji-flat/sun';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';

import { workPictures, type Picture } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';

/** The pictures that an admin can pick for an item. */
export const knowledgePictures: Record<string, Picture> = {
  openBook,
  safetyVest,
  gloves,
  goggles,
  fireExtinguisher,
  adhesiveBandage,
  sun,
  alarmClock,
  wavingHand,
  ...workPictures,
};

export function getItemPicture({ iconName, isSafety }: Pick<KnowledgeItem, 'iconName' | 'isSafety'>): Picture {
  return knowledgePictures[iconName] ?? (isSafety ? safetyVest : openBook);
}
