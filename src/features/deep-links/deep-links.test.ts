import fc from 'fast-check';

import { resolveDeepLink } from './deep-links';

test.each([
  ['app://today?classic=zhouyi', '/today?classic=zhouyi'],
  ['weibian://random?classic=liji', '/random?classic=liji'],
  ['app://passage/zuo-001?line=57', '/passage/zuo-001?line=57'],
  ['app://search?q=a%26b', '/search?q=a%26b'],
  ['app://search?q=100%', '/search?q=100%25'],
  ['app://hunt?c=仁', '/hunt?c=%E4%BB%81'],
  ['APP:///Today/#top', '/today'],
  ['app://today?theme=dark', '/today'],
  ['app://', '/'],
  ['app://expo-sharing', '/backup?shared=1'],
  ['app://passage/', '/not-found'],
  ['app://passage/%E0%A4%A', '/not-found'],
  ['/settings', '/settings'],
])('%s resolves to %s', (url, expectedRoute) => {
  expect(resolveDeepLink(url)).toBe(expectedRoute);
});

test('any link of the app’s scheme resolves to a decodable route', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', 'search?q=', 'passage/'),
      fc.string({ unit: 'binary' }),
      (prefix, text) => {
        expect(decodeURI(resolveDeepLink(`app://${prefix}${text}`))).toMatch(/^\//);
      },
    ),
    { seed: 1 },
  );
});

test('a search query arrives as it was sent', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (query) => {
      const route = resolveDeepLink(`app://search?q=${encodeURIComponent(query)}`);
      expect(new URL(route, 'app://host').searchParams.get('q')).toBe(query);
    }),
    { seed: 1 },
  );
});
