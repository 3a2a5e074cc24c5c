import fc from 'fast-check';
import { FITTED, followFingers, MAX_SCALE } from './zoom';

const frame = { x: 400, y: 800 };

it('keeps the pinched spot under the fingers', () => {
  const fingers = (gap) => [-gap, gap].map((dx) => ({ x: 100 + dx, y: 400 }));
  expect(followFingers(FITTED, fingers(20), fingers(40), frame)).toEqual({ scale: 2, x: 100, y: 0 });
});

it('never lets any gestures shrink the picture or take it out of its frame', () => {
  const point = fc.record({ x: fc.integer({ min: -500, max: 900 }), y: fc.integer({ min: -500, max: 900 }) });
  const property = fc.property(fc.array(fc.array(point, { maxLength: 3 })), (moves) => {
    const zoom = moves.reduce(
      (last, after, n) => followFingers(last, moves[n - 1] ?? [], after, frame),
      FITTED,
    );
    expect(zoom.scale >= 1 && zoom.scale <= MAX_SCALE).toBe(true);
    for (const axis of ['x', 'y'])
      expect(Math.abs(zoom[axis])).toBeLessThanOrEqual(((zoom.scale - 1) / 2) * frame[axis]);
  });
  fc.assert(property, { seed: 1 });
});
