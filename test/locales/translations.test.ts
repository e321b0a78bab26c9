import { MILESTONE_DAYS } from '@/domain/milestone';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';
import { i18n } from '@/locales/i18n';

import { flattenTexts } from '../support/flattenTexts';

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{(?!count})\w+}}/g))]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('French has curly apostrophes and a no-break space before high punctuation', () => {
  expect(flattenTexts(fr).filter(([, text]) => /'|[^\u00a0][?!:;»]/.test(text))).toEqual([]);
});

test('French zero is singular', () => {
  const t = i18n.getFixedT('fr', 'challenge');

  expect(t('answeredDays', { count: 0, dayIndex: 3 })).toBe('0 réponse en 3 jours');
});

test.each(['{{count}}', '$t(common:appName)', '<b>R&D</b>', '$& $1'])(
  'the typed text %s is not interpreted',
  (reason) => {
    expect(i18n.getFixedT('en', 'challenge')('quotedReason', { reason })).toBe(`“${reason}”`);
  },
);

describe.each(Object.entries({ en, fr }))(
  'milestone notes in %s',
  (_, { milestones: { notes } }) => {
    test.each(MILESTONE_DAYS)('day %i has 50 to 80 words', (day) => {
      const words = `${notes[day].body} ${notes[day].question}`.match(/\p{L}[\p{L}'’-]*/gu);

      expect(words.length).toBeGreaterThanOrEqual(50);
      expect(words.length).toBeLessThanOrEqual(80);
    });

    test.each(MILESTONE_DAYS)('day %i ends with its only question', (day) => {
      expect(`${notes[day].body} ${notes[day].question}`).toMatch(/^[^?]+\?$/);
    });
  },
);
