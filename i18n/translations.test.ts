import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { load } from 'js-yaml';

import { changeLanguage, languages, t, translations, type Language } from './index';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORIES = ['app', 'components', 'i18n', 'services', 'store'];

function flattenTexts(value: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(value).flatMap(([name, child]: [string, string | object]) =>
    typeof child === 'string' ? [[prefix + name, child]] : flattenTexts(child, `${prefix}${name}.`),
  );
}

function readTexts(language: Language): Map<string, string> {
  return new Map(flattenTexts(translations[language]));
}

/** `count` is left out: a singular form may spell the number as a word. */
function listPlaceholders(text: string): string[] {
  return [...new Set(Array.from(text.matchAll(/{{\s*(\w+)/g), ([, name]) => name!))]
    .filter((name) => name !== 'count')
    .sort();
}

function readEnum(schemaName: string, property: string): string[] {
  const description = load(readFileSync('server/openapi.yaml', 'utf8')) as {
    components: { schemas: Record<string, { properties: Record<string, { enum: string[] }> }> };
  };
  return description.components.schemas[schemaName]!.properties[property]!.enum;
}

const english = readTexts('en');
const englishKeys = [...new Set([...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];
const errorKeys = readEnum('Problem', 'code').map((code) => code.replace('.', '.errors.'));
const notificationKeys = readEnum('Notification', 'kind').map((kind) => kind.replace('.', '.notifications.'));

afterAll(() => changeLanguage('en'));

test.each(languages)('%s has every key, in each of its plural forms, and no other', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = englishKeys.flatMap((key) =>
    english.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
  );

  expect([...readTexts(language).keys()].sort()).toEqual(expectedKeys.sort());
});

test.each(languages)('%s keeps the placeholders of the English texts', (language) => {
  const changedKeys = [...readTexts(language)].filter(([key, text]) => {
    const original = english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    return listPlaceholders(text).join() !== listPlaceholders(original).join();
  });

  expect(changedKeys).toEqual([]);
});

test.each(languages)('%s writes each count as {{count, number}}, which groups its thousands', (language) => {
  expect([...readTexts(language)].filter(([, text]) => text.includes('{{count}}'))).toEqual([]);
});

test("each of the server's error codes and notification kinds has a text", () => {
  expect([...errorKeys, ...notificationKeys].filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('every key is used', () => {
  const source = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...SOURCE_DIRECTORIES],
    { encoding: 'utf8' },
  )
    .split('\n')
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  // A template such as `common.roles.${role}` uses every key that starts with its fixed part.
  const templatePrefixes = Array.from(source.matchAll(/`(\w+\.[\w.]*)\$\{/g), ([, prefix]) => prefix!);
  const isUsed = (key: string) =>
    source.includes(`'${key}'`) ||
    source.includes(`"${key}"`) ||
    templatePrefixes.some((prefix) => key.startsWith(prefix));

  expect(
    englishKeys.filter((key) => !isUsed(key) && !errorKeys.includes(key) && !notificationKeys.includes(key)),
  ).toEqual([]);
});

test('Polish picks the plural form by the number', async () => {
  await changeLanguage('pl');

  expect([1, 2, 5, 22].map((count) => t('admin.members.count', { count }))).toEqual([
    '1 osoba',
    '2 osoby',
    '5 osób',
    '22 osoby',
  ]);
});
