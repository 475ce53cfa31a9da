import { SaxesParser } from 'saxes';

export interface Segment {
  id: string;
  text: string;
}

/**
 * Returns the non-empty `seg` elements outside `head`, in document order. The text is the text nodes
 * and the `c/@n` values without white space. The second use of an id gets the suffix `~2`, and so on.
 */
export function parseTlsSegments(xml: string): Segment[] {
  const segments: Segment[] = [];
  const idCounts = new Map<string, number>();
  let headDepth = 0;
  let openSegment: Segment | undefined;

  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'head') headDepth += 1;
    if (name === 'c' && openSegment) openSegment.text += attributes.n ?? '';
    if (name === 'seg' && headDepth === 0) {
      const id = (attributes['xml:id'] ?? '').replace(/^.*?_tls_/, '');
      const count = (idCounts.get(id) ?? 0) + 1;
      idCounts.set(id, count);
      openSegment = { id: count === 1 ? id : `${id}~${count}`, text: '' };
    }
  });
  parser.on('text', (text) => {
    if (openSegment) openSegment.text += text;
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'head') headDepth -= 1;
    if (name === 'seg' && openSegment) {
      const text = openSegment.text.replace(/\s/g, '');
      if (text) segments.push({ id: openSegment.id, text });
      openSegment = undefined;
    }
  });
  parser.write(xml).close();
  return segments;
}
