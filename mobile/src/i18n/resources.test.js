import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { resources } from './resources';

const SOURCE_DIRECTORY = join(__dirname, '..');

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key.replace(/_(one|other)$/, '')}`]
      : listKeys(value, `${prefix}${key}.`),
  );
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.js'))
    .flatMap(path => [...readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)])
    .map(match => match[1]);
}

const chineseKeys = new Set(listKeys(resources.zh.translation));
const englishKeys = new Set(listKeys(resources.en.translation));

test('Chinese and English have the same keys', () => {
  expect([...chineseKeys].sort()).toEqual([...englishKeys].sort());
});

test('every literal key in the source has a text', () => {
  expect(listKeysInSource().filter(key => !englishKeys.has(key))).toEqual([]);
});
