import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/corpus-fixtures';
import { parseTlsSegments } from './parse-tls';

function parseBody(body: string) {
  return parseTlsSegments(`<body>${body}</body>`);
}

test('ignores headings and empty segments', () => {
  const body =
    '<head><seg xml:id="K_tls_h">題</seg></head><seg xml:id="K_tls_1"/><seg xml:id="K_tls_2">文</seg>';
  expect(parseBody(body)).toEqual([{ id: '2', text: '文' }]);
});

test('suffixes a repeated id', () => {
  const segments = parseBody('<seg xml:id="K_tls_1">文</seg>'.repeat(3));
  expect(segments.map(({ id }) => id)).toEqual(['1', '1~2', '1~3']);
});

test('rejects malformed XML', () => {
  expect(() => parseBody('<seg xml:id="K_tls_1">文')).toThrow();
});

test('recovers any text, however its punctuation and white space are encoded', () => {
  const piece = fc.record({
    character: fc.constantFrom(...'關雎𩎟，。「」'),
    isElement: fc.boolean(),
    padding: fc.constantFrom('', ' ', '\n  ', '\u3000'),
  });
  fc.assert(
    fc.property(fc.array(fc.array(piece, { minLength: 1 })), (segments) => {
      const body = segments.map((pieces, index) => {
        const content = pieces.map(
          ({ character, isElement, padding }) => padding + (isElement ? `<c n="${character}"/>` : character),
        );
        return `<seg xml:id="K_tls_${index}">${content.join('')}</seg>`;
      });
      const expectedTexts = segments.map((pieces) => pieces.map(({ character }) => character).join(''));
      expect(parseBody(body.join('\n')).map(({ text }) => text)).toEqual(expectedTexts);
    }),
    PROPERTY_OPTIONS,
  );
});
