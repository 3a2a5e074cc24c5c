// Draws the app's icons into app/assets. Run it with `npx tsx scripts/draw-icons.ts`.
import sharp from 'sharp';
import { inProject } from './lib/project';

/** A truck whose load is a ticked document, in a square of 100. */
function mark({ paper, cab, tick }: Record<'paper' | 'cab' | 'tick', string>): string {
  const wheels = (radius: number, fill: string) =>
    [27, 77].map((x) => `<circle cx="${x}" cy="79" r="${radius}" fill="${fill}"/>`).join('');
  return `
    <mask id="cuts">
      <rect width="100" height="100" fill="white"/>
      <path d="M67 44h10l9 12H67z" stroke="black" stroke-width="2" stroke-linejoin="round"/>
      <path d="M41 8v15a5 5 0 0 0 5 5h15" fill="none" stroke="black" stroke-width="2.5"/>
      ${wheels(13, 'black')}
    </mask>
    <mask id="hubs"><rect width="100" height="100" fill="white"/>${wheels(4, 'black')}</mask>
    <mask id="tick">
      <rect width="100" height="100" fill="white"/>
      <path d="M18 45l9 9 17-17" fill="none" stroke="black" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g mask="url(#cuts)">
      <rect x="10" y="31" width="42" height="30" fill="${tick}"/>
      <path mask="url(#tick)" fill="${paper}" d="M11 10h30l17 18v50H11a7 7 0 0 1-7-7V17a7 7 0 0 1 7-7z"/>
      <path fill="${cab}" d="M62 38h15a7 7 0 0 1 5.6 2.8L94.6 57a7 7 0 0 1 1.4 4.2V73a5 5 0 0 1-5 5H62z"/>
    </g>
    <g mask="url(#hubs)">${wheels(10, paper)}</g>`;
}

const COLOURED = mark({ paper: '#F8FAFC', cab: '#F59E0B', tick: '#B45309' });
const SILHOUETTE = mark({ paper: 'white', cab: 'white', tick: 'none' });

const ground = (cornerRadius: number) => `
  <linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="#22335A"/><stop offset="1" stop-color="#0D1527"/>
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;

const centred = (drawing: string, scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;

// Android may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.5;

const PICTURES: Record<string, [pixels: number, drawing: string]> = {
  icon: [1024, ground(0) + centred(COLOURED, 0.7)],
  'adaptive-icon': [1024, centred(COLOURED, ADAPTIVE_SCALE)],
  'monochrome-icon': [1024, centred(SILHOUETTE, ADAPTIVE_SCALE)],
  'notification-icon': [96, SILHOUETTE],
  splash: [512, COLOURED],
  favicon: [96, ground(22) + centred(COLOURED, 0.82)],
};

for (const [name, [pixels, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(inProject(`app/assets/${name}.png`));
}
