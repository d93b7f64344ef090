// Writes the part of the MaterialCommunityIcons font that the app uses. The whole set would add 1.5 MB to a release.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const SOURCE_DIRECTORIES = ['app', 'components', 'dev/standIns'];
const VENDOR_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Any quoted word that is an icon's name counts as used. */
function listQuotedWords(): Set<string> {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(path.join(directory, name), 'utf8')),
  ).join('\n');
  return new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

async function generateIcons() {
  const allGlyphs = JSON.parse(
    readFileSync(`${VENDOR_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
  ) as Record<string, number>;
  const words = listQuotedWords();
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => words.has(name)));
  const font = readFileSync(`${VENDOR_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`);
  writeFileSync(
    'assets/icons.ttf',
    await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), { targetFormat: 'truetype' }),
  );
  writeFileSync('assets/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

void generateIcons();
