import fc from 'fast-check';
import { expect, test } from 'vitest';
import { html, withBreaks } from './html';

const unescaped = (source) => source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

test('any text goes into a template as itself, and brings no markup', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const { source } = html`${text}`;
      expect(source).not.toMatch(/[<>"']/);
      expect(unescaped(source)).toBe(text);
    }),
  );
});

test('templates and lists nest, and absent parts vanish', () => {
  expect(html`${[withBreaks('a<\nb'), false, null, 0]}`.source).toBe('a&#60;<br />b0');
});
