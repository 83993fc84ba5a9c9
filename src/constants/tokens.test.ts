import { PALETTES } from './tokens';

const BODY_TONES = ['ink', 'muted', 'accent', 'danger', 'success'];

const TEXT_TONES_BY_BACKGROUND = {
  page: BODY_TONES,
  card: BODY_TONES,
  raised: BODY_TONES,
  highlight: BODY_TONES,
  alertCard: BODY_TONES,
  gold: ['onGold'],
  danger: ['page'],
  hero: ['onHero', 'onHeroMuted', 'onHeroDanger', 'gold'],
};

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  describe.each(Object.entries(TEXT_TONES_BY_BACKGROUND))('on %s', (background, tones) => {
    test.each(tones)('%s text has a contrast ratio of at least 4.5', (tone) => {
      expect(getContrastRatio(palette[tone], palette[background])).toBeGreaterThanOrEqual(4.5);
    });
  });
});
