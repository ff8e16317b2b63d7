import { readdirSync, readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';

const entries = readdirSync('src/locales/tr')
  .filter((fileName) => fileName.endsWith('.po'))
  .flatMap((fileName) =>
    Object.entries(formatter().parse(readFileSync(`src/locales/tr/${fileName}`, 'utf8'))),
  )
  .map(([id, { message, translation }]) => ({ id, message, translation }));

const listPlaceholders = (text) => [...new Set(text.match(/\{\w+(?=[},])/g))].sort().join();

test('every message has a Turkish translation', () => {
  expect(entries.length).toBeGreaterThan(0);
  expect(entries.filter(({ translation }) => !translation)).toEqual([]);
});

test('every translation has the placeholders of its message', () => {
  expect(
    entries.filter(({ message, translation }) => listPlaceholders(message) !== listPlaceholders(translation)),
  ).toEqual([]);
});

test('a message has the same translation in every catalog, since the catalogs are merged', () => {
  const translations = new Map(entries.map(({ id, translation }) => [id, translation]));
  expect(entries.filter(({ id, translation }) => translations.get(id) !== translation)).toEqual([]);
});
