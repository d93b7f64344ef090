import { PNG } from 'pngjs';

import type { ApiClient } from '../apiClient';
import { createRandom } from './random';

type Rgb = [red: number, green: number, blue: number];

const SIDE_PIXELS = 480;
const POT_SPACING = 160;
const GROUND: Rgb = [122, 112, 100];
const POT: Rgb = [38, 36, 36];
const SOIL: Rgb = [72, 52, 38];

export const foliage = {
  lavender: { leaf: [104, 146, 108], accent: [138, 106, 208] },
  wilted: { leaf: [128, 138, 92], accent: [168, 132, 70] },
  spotted: { leaf: [62, 132, 66], accent: [214, 196, 92] },
} satisfies Record<string, { leaf: Rgb; accent: Rgb }>;

/** Draws potted plants seen from above, as a PNG. */
export function drawPlants({ leaf, accent }: { leaf: Rgb; accent: Rgb }, seed = 1): Buffer {
  const { drawFraction } = createRandom(seed * 7919);
  const image = new PNG({ width: SIDE_PIXELS, height: SIDE_PIXELS });

  function fillDisc(centerX: number, centerY: number, radius: number, color: Rgb, brightness = 1) {
    const pixel = [...color.map((channel) => Math.min(255, channel * brightness)), 255];
    for (let y = Math.max(0, Math.floor(centerY - radius)); y < Math.min(SIDE_PIXELS, centerY + radius); y++)
      for (let x = Math.max(0, Math.floor(centerX - radius)); x < Math.min(SIDE_PIXELS, centerX + radius); x++)
        if (Math.hypot(x - centerX, y - centerY) < radius) image.data.set(pixel, 4 * (y * SIDE_PIXELS + x));
  }

  function drawPlant(centerX: number, centerY: number) {
    fillDisc(centerX, centerY, 74, POT);
    fillDisc(centerX, centerY, 66, SOIL);
    for (let shoot = 0; shoot < 44; shoot++) {
      const angle = drawFraction() * 2 * Math.PI;
      const length = 84 - shoot * 1.3;
      const brightness = 0.6 + shoot / 70;
      const hasAccent = drawFraction() < 0.4;
      for (let distance = 0; distance < length; distance += 3) {
        const color = hasAccent && distance > length * 0.65 ? accent : leaf;
        const radius = 1.5 + 5 * Math.sin((Math.PI * distance) / length);
        fillDisc(centerX + Math.cos(angle) * distance, centerY + Math.sin(angle) * distance, radius, color, brightness);
      }
    }
  }

  fillDisc(0, 0, 2 * SIDE_PIXELS, GROUND);
  for (let row = 0; row < 4; row++)
    for (let column = 0; column < 4; column++) drawPlant((column + (row % 2) / 2) * POT_SPACING, 25 + row * 142);
  return PNG.sync.write(image);
}

/** Uploads a PNG as a crop photo, and returns its key. */
export async function uploadPhoto(client: ApiClient, content: Buffer): Promise<string> {
  const key = crypto.randomUUID();
  const form = new FormData();
  form.append('clientId', key);
  form.append('scope', 'crop');
  form.append('file', new Blob([new Uint8Array(content)]), 'photo.png');
  await client.httpClient.post('/media', form, { validateStatus: (status) => status === 200 });
  return key;
}
