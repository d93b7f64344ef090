import basket from '@iconify-icons/fluent-emoji-flat/basket';
import blossom from '@iconify-icons/fluent-emoji-flat/blossom';
import blueberries from '@iconify-icons/fluent-emoji-flat/blueberries';
import bouquet from '@iconify-icons/fluent-emoji-flat/bouquet';
import broom from '@iconify-icons/fluent-emoji-flat/broom';
import bug from '@iconify-icons/fluent-emoji-flat/bug';
import cactus from '@iconify-icons/fluent-emoji-flat/cactus';
import cherryBlossom from '@iconify-icons/fluent-emoji-flat/cherry-blossom';
import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import deciduousTree from '@iconify-icons/fluent-emoji-flat/deciduous-tree';
import deliveryTruck from '@iconify-icons/fluent-emoji-flat/delivery-truck';
import droplet from '@iconify-icons/fluent-emoji-flat/droplet';
import evergreenTree from '@iconify-icons/fluent-emoji-flat/evergreen-tree';
import fourLeafClover from '@iconify-icons/fluent-emoji-flat/four-leaf-clover';
import hammerAndWrench from '@iconify-icons/fluent-emoji-flat/hammer-and-wrench';
import herb from '@iconify-icons/fluent-emoji-flat/herb';
import hibiscus from '@iconify-icons/fluent-emoji-flat/hibiscus';
import label from '@iconify-icons/fluent-emoji-flat/label';
import leafyGreen from '@iconify-icons/fluent-emoji-flat/leafy-green';
import leftRightArrow from '@iconify-icons/fluent-emoji-flat/left-right-arrow';
import lotus from '@iconify-icons/fluent-emoji-flat/lotus';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import mapleLeaf from '@iconify-icons/fluent-emoji-flat/maple-leaf';
import parcel from '@iconify-icons/fluent-emoji-flat/package';
import palmTree from '@iconify-icons/fluent-emoji-flat/palm-tree';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import redApple from '@iconify-icons/fluent-emoji-flat/red-apple';
import rose from '@iconify-icons/fluent-emoji-flat/rose';
import scissors from '@iconify-icons/fluent-emoji-flat/scissors';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import sheafOfRice from '@iconify-icons/fluent-emoji-flat/sheaf-of-rice';
import snowflake from '@iconify-icons/fluent-emoji-flat/snowflake';
import strawberry from '@iconify-icons/fluent-emoji-flat/strawberry';
import sunflower from '@iconify-icons/fluent-emoji-flat/sunflower';
import testTube from '@iconify-icons/fluent-emoji-flat/test-tube';
import tomato from '@iconify-icons/fluent-emoji-flat/tomato';
import tractor from '@iconify-icons/fluent-emoji-flat/tractor';
import tulip from '@iconify-icons/fluent-emoji-flat/tulip';

import lavender from '@/assets/lavender.json';

import type { Picture } from './Art';

/** The pictures that an admin can pick. A key is stored as a record's `iconName`. */
export const plantPictures = {
  pottedPlant,
  seedling,
  herb,
  lavender,
  tulip,
  sunflower,
  rose,
  hibiscus,
  blossom,
  cherryBlossom,
  lotus,
  bouquet,
  deciduousTree,
  evergreenTree,
  palmTree,
  cactus,
  fourLeafClover,
  mapleLeaf,
  sheafOfRice,
  strawberry,
  blueberries,
  redApple,
  tomato,
  leafyGreen,
};
export const workPictures = {
  pottedPlant,
  seedling,
  scissors,
  droplet,
  herb,
  leftRightArrow,
  label,
  parcel,
  deliveryTruck,
  tractor,
  broom,
  basket,
  bug,
  magnifyingGlass,
  hammerAndWrench,
  testTube,
  clipboard,
  snowflake,
};

const picturesByName: Record<string, Picture> = { ...plantPictures, ...workPictures };

export function getPicture(iconName: string | undefined): Picture {
  return picturesByName[iconName ?? ''] ?? pottedPlant;
}
