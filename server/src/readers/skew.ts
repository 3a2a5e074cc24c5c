import sharp from 'sharp';

const SIDE = 900;
const MAX_SKEW_DEGREES = 20;
const STEP_DEGREES = 0.25;
/** How much darker than its surroundings a pixel must be to count as ink. */
const CONTRAST = 18;
const MAX_POINTS = 30_000;

type Point = [x: number, y: number];

async function inkPoints(image: Buffer): Promise<Point[]> {
  const small = sharp(image).resize(SIDE, SIDE, { fit: 'inside' }).greyscale().raw();
  const [{ data, info }, surroundings] = await Promise.all([
    small.clone().toBuffer({ resolveWithObject: true }),
    small.clone().blur(3).toBuffer(),
  ]);
  const points: Point[] = [];
  data.forEach((shade, index) => {
    if (shade < (surroundings[index] ?? 0) - CONTRAST)
      points.push([index % info.width, Math.floor(index / info.width)]);
  });
  return points.filter((_, index) => index % Math.ceil(points.length / MAX_POINTS) === 0);
}

/** How sharply the ink falls into level lines once the image is turned clockwise by this much. */
function levelness(points: Point[], degrees: number): number {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const rows = new Int32Array(SIDE * 2);
  // Rows two pixels high, so that the pixel grid itself does not favour 0 degrees.
  for (const [x, y] of points) {
    const row = (x * sin + y * cos + SIDE * 2) >> 1;
    rows[row] = (rows[row] ?? 0) + 1;
  }
  return rows.reduce((sum, count, row) => sum + (count - (rows[row - 1] ?? 0)) ** 2, 0);
}

/**
 * The four clockwise turns that would level a page's lines, likeliest first. Tesseract's own correction
 * gives up beyond a few degrees, and cannot tell a page that lies on its side.
 */
export async function levellingTurns(image: Buffer): Promise<number[]> {
  const points = await inkPoints(image);
  const skews = Array.from(
    { length: (2 * MAX_SKEW_DEGREES) / STEP_DEGREES + 1 },
    (_, step) => step * STEP_DEGREES - MAX_SKEW_DEGREES,
  );
  const bestNear = (base: number) =>
    skews
      .map((skew) => ({ degrees: base + skew, score: levelness(points, base + skew) }))
      .reduce((best, each) => (each.score > best.score ? each : best));
  const [upright, sideways] = [bestNear(0), bestNear(90)];
  // Most pages are upright, and the edges of paper and tables run both ways.
  return sideways.score > upright.score * 1.5
    ? [sideways.degrees, sideways.degrees + 180, upright.degrees, upright.degrees + 180]
    : [upright.degrees, sideways.degrees, sideways.degrees + 180, upright.degrees + 180];
}
