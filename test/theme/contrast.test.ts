import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/colors';
import { TONES } from '../../src/theme/tones';

const MINIMUM_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_ON_BACKGROUND = [
  ...['text', 'textMuted', 'accent'].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['good', 'surface'],
  ['rainfallLine', 'surface'],
  ['onAccent', 'accent'],
  ['text', 'selectedSegment'],
  ['text', 'goodBand'],
  ['text', 'workableBand'],
  ['text', 'rainFollowsBand'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_ON_BACKGROUND)('%s is legible on %s', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });

  test.each(Object.values(palette.sky).flat())('text is legible on the sky colour %s', (skyColor) => {
    expect(getContrastRatio(palette.text, skyColor)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST_RATIO);
  });
});
