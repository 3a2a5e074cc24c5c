export interface Point {
  x: number;
  y: number;
}

/** A picture's scale, and how far its centre lies from that of its frame. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

const within = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** Moves the picture, but never so far that it stops filling the frame. `frame` is the frame's size. */
function pannedBy({ scale, x, y }: Zoom, by: Point, frame: Point): Zoom {
  const slack = (scale - 1) / 2;
  return {
    scale,
    x: within(x + by.x, -slack * frame.x, slack * frame.x),
    y: within(y + by.y, -slack * frame.y, slack * frame.y),
  };
}

/** Scales the picture about `focus`, which is measured from the frame's top left corner. */
export function scaledBy(zoom: Zoom, factor: number, focus: Point, frame: Point): Zoom {
  const scale = within(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const drift = {
    x: (zoom.x + frame.x / 2 - focus.x) * growth,
    y: (zoom.y + frame.y / 2 - focus.y) * growth,
  };
  return pannedBy({ ...zoom, scale }, drift, frame);
}

export type Fingers = Point[];

const middleOf = ([a = { x: 0, y: 0 }, b = a]: Fingers): Point => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});
const spreadOf = ([a, b]: Fingers): number => (a && b && Math.hypot(a.x - b.x, a.y - b.y)) || 1;

/** One finger drags the picture. Two also scale it, and keep the same spot between them. */
export function followFingers(zoom: Zoom, before: Fingers, after: Fingers, frame: Point): Zoom {
  if (before.length !== after.length) return zoom;
  const [from, to] = [middleOf(before), middleOf(after)];
  const scaled = scaledBy(zoom, spreadOf(after) / spreadOf(before), from, frame);
  return pannedBy(scaled, { x: to.x - from.x, y: to.y - from.y }, frame);
}
