import { extractProductUrl } from '@/domain/productUrl';

test.each([
  'Look at this! https://shop.example/p/1 so good',
  'shop.example/p/1',
  'HTTPS://Shop.Example/p/1',
  '  https://shop.example/p/1\n',
  'Look:https://shop.example/p/1',
  'I want https://shop.example/p/1.',
  'This one (https://shop.example/p/1)!',
  '« https://shop.example/p/1 »',
  '<https://shop.example/p/1>',
  'Seen on shop.example/p/1 today',
  'File: steel, 20 cm https://shop.example/p/1',
])('%j gives https://shop.example/p/1', (text) => {
  expect(extractProductUrl(text)).toBe('https://shop.example/p/1');
});

test.each([
  'http://shop.example/p/1',
  'https://shop.example/p/Lamp_(brass)',
  'https://shop.example/p?size=M&name=a%20b#reviews',
])('%s is unchanged', (url) => {
  expect(extractProductUrl(url)).toBe(url);
});

test.each([
  '',
  'No link here',
  'It is nice.Really nice',
  '129.00',
  'https://',
  'someone@shop.example',
  'javascript:alert(1)',
  'javascript:open("https://shop.example")',
  'file:///photos/a.jpg',
  'ftp://shop.example/p/1',
  'Get it at ftp://shop.example/p/1',
])('%j has no link', (text) => {
  expect(extractProductUrl(text)).toBeNull();
});
