import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import sharp from 'sharp';
import Tesseract from 'tesseract.js';
import { layOutWords, type Word } from './layout';
import { withoutRules } from './ruled-lines';
import { levellingTurns } from './skew';

const SURE = 75;
const DOUBTFUL = 30;

// The language comes from its npm package: given no path, tesseract.js would download it.
const language = createRequire(import.meta.url).resolve(
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
);
const engine = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
  langPath: dirname(language),
  cacheMethod: 'none',
});
// Sauvola's local thresholds cope with the uneven light of a photo, and a low factor keeps grey labels.
await engine.setParameters({
  thresholding_method: '2',
  thresholding_kfactor: '0.15',
  tessedit_pageseg_mode: Tesseract.PSM.AUTO,
});

type SeenWord = Word & { confidence: number };

async function wordsIn(image: Buffer): Promise<SeenWord[]> {
  const { data } = await engine.recognize(image, {}, { blocks: true, text: false });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines);
  return lines.flatMap(({ words, bbox: line }) =>
    words.map(({ text, confidence, bbox }) => ({
      text,
      confidence,
      left: bbox.x0,
      right: bbox.x1,
      top: line.y0,
      bottom: line.y1,
    })),
  );
}

async function levelled(image: Buffer, degrees: number): Promise<Buffer> {
  const turned = sharp(image).rotate(degrees, { background: 'white' }).greyscale().raw();
  const {
    data,
    info: { width, height },
  } = await turned.toBuffer({ resolveWithObject: true });
  const plain = sharp(withoutRules(data, width, height), { raw: { width, height, channels: 1 } });
  return plain.toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
}

const legibleCount = (words: SeenWord[]) =>
  words.filter(
    (word) =>
      word.confidence >= SURE && /\w{4}/.test(word.text) && word.right - word.left > word.bottom - word.top,
  ).length;

/** The words of a scan or photo. One that reads badly may lie on its side or its head, and is turned. */
export async function recognise(image: Buffer): Promise<{ text: string; laidOut: string }> {
  let best: SeenWord[] = [];
  for (const degrees of await levellingTurns(image)) {
    const words = await wordsIn(await levelled(image, degrees));
    if (legibleCount(words) > legibleCount(best)) best = words;
    if (legibleCount(best) >= Math.max(3, best.length / 5)) break;
  }
  const words = best.filter((word) => word.confidence >= DOUBTFUL || /\d\d/.test(word.text));
  return {
    text: words.map((word, index) => word.text + (word.top === words[index + 1]?.top ? ' ' : '\n')).join(''),
    laidOut: layOutWords(words),
  };
}
