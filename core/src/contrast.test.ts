import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLACK, contrastBetween, readableShade, WHITE } from './contrast';

test('contrast runs from 1 to 21, and grey passes on white up to #767676', () => {
  expect([contrastBetween(WHITE, WHITE), contrastBetween(BLACK, WHITE)]).toEqual([1, 21]);
  expect(contrastBetween('#767676', WHITE)).toBeGreaterThan(4.5);
  expect(contrastBetween('#777777', WHITE)).toBeLessThan(4.5);
});

test('any colour has a readable shade on any ground, and a readable colour is its own', () => {
  const colour = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`);
  fc.assert(
    fc.property(colour, colour, (ink, ground) => {
      const shade = readableShade(ink, ground);
      expect(contrastBetween(shade, ground)).toBeGreaterThanOrEqual(4.5);
      expect(shade === ink).toBe(contrastBetween(ink, ground) >= 4.5);
    }),
  );
});
