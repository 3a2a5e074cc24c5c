import escapeHtml from 'escape-html';
import { DomUtils, parseDocument } from 'htmlparser2';
import mammoth from 'mammoth';
import { ILLUSTRATION_SIDE, MAX_ILLUSTRATION_BYTES, MAX_TEXT_CHARS, MIN_OCR_SIDE } from '../limits';
import type { Format } from './format';
import { sanitise, textOfHtml } from './html';
import { openImage, toJpeg, toScan } from './images';
import { openPackage, type Part } from './zip';

const STYLE_MAP = ["p[style-name='Title'] => h1:fresh", "p[style-name='Subtitle'] => h2:fresh", 'u => u'];

/** mammoth leaves out headers and footers, where certificates often carry their number and dates. */
async function marginHtml(parts: Part[], margin: 'header' | 'footer'): Promise<string> {
  const lines = new Set<string>();
  for (const part of parts.filter(({ name }) => name.startsWith(`word/${margin}`))) {
    const xml = parseDocument((await part.read()).toString(), { xmlMode: true });
    for (const paragraph of DomUtils.getElementsByTagName('w:p', xml)) {
      const runs = DomUtils.findAll(({ name }) => name === 'w:t' || name === 'w:tab', paragraph.children);
      lines.add(
        runs
          .map((run) => DomUtils.textContent(run) || ' ')
          .join('')
          .trim(),
      );
    }
  }
  return [...lines].map((line) => line && `<p>${escapeHtml(line)}</p>`).join('');
}

/** Pictures large enough to be a scan that somebody pasted in. */
async function* pastedScans(parts: Part[]): AsyncIterable<Buffer> {
  for (const part of parts.filter(({ name }) => /media\/.*\.(jpe?g|png|tiff?)$/i.test(name))) {
    const picture = await part.read();
    const size = await openImage(picture)
      .metadata()
      .catch(() => undefined);
    if (size && Math.min(size.width, size.height) >= MIN_OCR_SIDE * 2) yield picture;
  }
}

export const format: Format = {
  async read(file) {
    const parts = await openPackage(file);
    let bytesLeft = MAX_ILLUSTRATION_BYTES;
    let picturesMissing = false;
    const convertImage = mammoth.images.imgElement(async (picture) => {
      // Office's own drawings (EMF, WMF) have no decoder here.
      const jpeg = await picture
        .readAsBuffer()
        .then((bytes) => toJpeg(openImage(bytes), ILLUSTRATION_SIDE))
        .catch(() => undefined);
      bytesLeft -= jpeg?.length ?? 0;
      picturesMissing ||= bytesLeft < 0;
      return { src: jpeg && bytesLeft >= 0 ? `data:image/jpeg;base64,${jpeg.toString('base64')}` : '' };
    });
    const options = { convertImage, styleMap: STYLE_MAP, includeEmbeddedStyleMap: false };
    const { value: body } = await mammoth.convertToHtml({ buffer: file }, options);
    const whole = (await marginHtml(parts, 'header')) + body + (await marginHtml(parts, 'footer'));
    const room = MAX_TEXT_CHARS * 4 + Math.ceil((MAX_ILLUSTRATION_BYTES - Math.max(0, bytesLeft)) * 1.4);
    // The sanitiser closes whatever the cut leaves open.
    const html = sanitise(whole.slice(0, room));
    const { done: noScans } = await pastedScans(parts)[Symbol.asyncIterator]().next();
    return {
      content: { form: 'article', html, cutShort: picturesMissing || whole.length > room },
      text: textOfHtml(html),
      wantsOcr: !noScans,
    };
  },

  async *scans(file) {
    for await (const picture of pastedScans(await openPackage(file))) yield toScan(openImage(picture));
  },
};
