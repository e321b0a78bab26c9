import { parseSharedText } from '@/domain/challengeDraft';

const LINK = 'https://shop.example/p/1';

test.each([
  [LINK, '', LINK],
  [`Brass lamp ${LINK}`, 'Brass lamp', LINK],
  [`Brass lamp - ${LINK}`, 'Brass lamp', LINK],
  [`Brass lamp (${LINK})`, 'Brass lamp', LINK],
  [`Brass lamp:\n${LINK}\n`, 'Brass lamp', LINK],
  [`Look! ${LINK} so good`, 'Look! so good', LINK],
  ['Brass lamp', 'Brass lamp', ''],
])('the shared text %j has the title %j', (sharedText, title, linkText) => {
  expect(parseSharedText(sharedText)).toEqual({ title, linkText });
});

test('a long shared title is cut to 120 whole characters', () => {
  expect(parseSharedText(`${'🎧'.repeat(200)} ${LINK}`).title).toBe('🎧'.repeat(120));
});
