import { resolveBrowserAddress } from '@/domain/browserAddress';

test.each([
  ['shop.example', 'https://shop.example/'],
  [' http://shop.example/p/1 ', 'https://shop.example/p/1'],
  ['Look! https://shop.example/p/1 so good', 'https://shop.example/p/1'],
])('the address %j opens %s', (text, expectedUrl) => {
  expect(resolveBrowserAddress(text)).toBe(expectedUrl);
});

test.each([
  ['desk lamp', 'desk+lamp'],
  ['thé & café', 'th%C3%A9+%26+caf%C3%A9'],
  ['site:shop.example lamp', 'site%3Ashop.example+lamp'],
])('the words %j become a search', (text, expectedQuery) => {
  expect(resolveBrowserAddress(text)).toBe(`https://duckduckgo.com/?q=${expectedQuery}`);
});

test.each([' ', 'javascript:void(0)', 'file:///photo.jpg', 'ftp://shop.example', 'shop://p/1'])(
  '%j opens nothing',
  (text) => {
    expect(resolveBrowserAddress(text)).toBeNull();
  },
);
