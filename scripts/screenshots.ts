// Draws the README's picture from the sample fleet.
import sharp from 'sharp';
import { launchServer } from './lib/launch';
import { onPhonePage } from './lib/phone-page';
import { inProject } from './lib/project';
import { sampleTour } from './lib/sample-tour';

const SHOTS = [
  ['dashboard', 'dark'],
  ['documents', 'light'],
  ['document', 'dark'],
  ['vehicle', 'light'],
] as const;

const server = await launchServer({ args: ['stand-in', '--sample'] });
const { session, screens } = await sampleTour(server.url, 'Manager');
const pictures = [];
for (const [screen, appearance] of SHOTS) {
  const picture = await onPhonePage(
    { url: server.url, session, appearance, deviceScaleFactor: 1.5 },
    async (page) => {
      await page.goto(screens[screen]);
      await page
        .getByText(/ days? (left|ago)/)
        .filter({ visible: true })
        .first()
        .waitFor();
      // For thumbnails and the backdrop.
      await page.waitForTimeout(2500);
      return page.screenshot();
    },
  );
  pictures.push(picture);
}
await server.stop();

const path = inProject('docs/screens.png');
await sharp(pictures, { join: { across: SHOTS.length, shim: 24, background: '#64748B' } })
  .png({ palette: true })
  .toFile(path);
console.log(`Wrote ${path}`);
