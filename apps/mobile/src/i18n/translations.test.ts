import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { currentFormat } from './format';
import { i18n } from './instance';

const source = join(__dirname, '..');
for (const file of readdirSync(source, { recursive: true }))
  if (/strings\.ts$/.test(file)) require(join(source, file));

const { en, fr } = i18n.store.data;
const sentences = Object.entries(en).flatMap(([namespace, catalog]) =>
  Object.entries(catalog).map(([key, english]) => ({
    key: `${namespace}.${key}`,
    english,
    french: fr[namespace][key],
  })),
);
// French counts 0 as singular, so it may show a count where English spells out "one".
const placeholders = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort().join();

test('every sentence has its French, with the same values in it', () => {
  expect(sentences.length).toBeGreaterThan(100);
  expect(
    sentences.filter(({ english, french }) => !french || placeholders(english) !== placeholders(french)),
  ).toEqual([]);
});

test('no English sentence was pasted in as French', () => {
  expect(
    sentences.filter(
      ({ english, french }) => english === french && /\b(the|your|and|of|is|to)\b(?!}})/i.test(english),
    ),
  ).toEqual([]);
});

test.each([
  ['en', '$5,000,000', 'five million dollars', '$104.70', 'Tue, Jun 2, 2026'],
  ['fr', '5 000 000 $', 'cinq millions de dollars', '104,70 $', 'mar. 2 juin 2026'],
])('amounts and days are written the Canadian way in %s', async (language, ...expected) => {
  await i18n.changeLanguage(language);
  const { money, largeMoneyInWords, day } = currentFormat();
  const written = [money(5_000_000_00), largeMoneyInWords(5_000_000_00), money(104_70), day('2026-06-02')];
  expect(written.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
});
