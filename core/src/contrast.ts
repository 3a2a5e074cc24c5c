export const MIN_CONTRAST = 4.5;
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const DEFAULT_BRAND = { primaryColor: '#B45309', accentColor: '#1D4ED8' };

export const HEX_COLOUR = /^#[0-9a-f]{6}$/i;

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2 contrast, from 1 to 21. */
export function contrastBetween(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export const isReadableOn = (colour: string, ground: string): boolean =>
  contrastBetween(colour, ground) >= MIN_CONTRAST;

const toHex = (channels: number[]) =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`.toUpperCase();

/** `colour` with `share` (0 to 1) of `other` mixed in. */
export function blendColours(colour: string, other: string, share: number): string {
  const target = channelsOf(other);
  return toHex(channelsOf(colour).map((channel, at) => channel + ((target[at] ?? 0) - channel) * share));
}

/** The colour itself if it is readable on the ground, or else its nearest lighter or darker shade that is. */
export function readableShade(colour: string, ground: string): string {
  const extreme = contrastBetween(WHITE, ground) > contrastBetween(BLACK, ground) ? WHITE : BLACK;
  for (let percent = 0; percent < 100; percent++) {
    const shade = blendColours(colour, extreme, percent / 100);
    if (isReadableOn(shade, ground)) return shade;
  }
  return extreme;
}
