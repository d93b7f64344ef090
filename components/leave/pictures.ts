import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import babyBottle from '@iconify-icons/fluent-emoji-flat/baby-bottle';
import beach from '@iconify-icons/fluent-emoji-flat/beach-with-umbrella';
import dove from '@iconify-icons/fluent-emoji-flat/dove';
import thermometer from '@iconify-icons/fluent-emoji-flat/face-with-thermometer';
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import house from '@iconify-icons/fluent-emoji-flat/house';
import ring from '@iconify-icons/fluent-emoji-flat/ring';
import calendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import stethoscope from '@iconify-icons/fluent-emoji-flat/stethoscope';
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';

import type { Picture } from '@/components/common';

/** A key is stored as a leave type's `iconName`. */
export const leavePictures: Record<string, Picture> = {
  beach,
  stopwatch,
  calendar,
  thermometer,
  stethoscope,
  babyBottle,
  ring,
  dove,
  house,
  graduationCap,
  airplane,
};

export function getLeavePicture(iconName: string): Picture {
  return leavePictures[iconName] ?? beach;
}
