/** In pixels of a scan: a rule is thinner than twice the first, and longer than any letter. */
const HALF_THICKNESS = 7;
const MIN_LENGTH = 100;
const CONTRAST = 20;

/** Rows or columns: how many, how long, and the steps through the pixels along one and to the next. */
interface Direction {
  count: number;
  length: number;
  along: number;
  across: number;
}

function eraseRuns(
  shades: Uint8Array,
  source: Uint8Array,
  { count, length, along, across }: Direction,
): void {
  const beside = (at: number) =>
    Math.min(source[at - across * HALF_THICKNESS] ?? 0, source[at + across * HALF_THICKNESS] ?? 0);
  for (let start = 0; start < count * across; start += across) {
    let [run, thin, paper] = [0, 0, 0];
    for (let step = 0, at = start; step <= length; step++, at += along) {
      const shade = step < length ? (source[at] ?? 0) : 255;
      const isThin = shade < beside(at) - CONTRAST;
      if (isThin) paper = beside(at);
      // Where another rule crosses, the line is dark but not thin.
      if (isThin || (run > 0 && shade < paper - CONTRAST)) {
        run++;
        thin += Number(isThin);
        continue;
      }
      if (run >= MIN_LENGTH && thin > run * 0.75) {
        for (let back = at - run * along; back < at; back += along) {
          const fill = Math.max(paper, beside(back));
          for (const side of [-across, 0, across]) shades[back + side] = fill;
        }
      }
      run = thin = 0;
    }
  }
}

/** A level grey image without its ruled lines. Tesseract takes a photographed table for a picture, and skips it. */
export function withoutRules(source: Uint8Array, width: number, height: number): Uint8Array {
  const shades = Uint8Array.from(source);
  eraseRuns(shades, source, { count: height, length: width, along: 1, across: width });
  eraseRuns(shades, source, { count: width, length: height, along: width, across: 1 });
  return shades;
}
