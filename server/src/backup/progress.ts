export type Progress = (activity: string, done: number, total?: number) => void;

const EVERY_MS = 2_000;

/** Prints a line now and then, so that a short run says nothing and a long one shows that it is alive. */
export function printedProgress(print: (line: string) => void): Progress {
  let printedAt = Date.now();
  return (activity, done, total) => {
    if (Date.now() - printedAt < EVERY_MS) return;
    printedAt = Date.now();
    print(`${activity}: ${done}${total === undefined ? '' : ` of ${total}`}`);
  };
}
