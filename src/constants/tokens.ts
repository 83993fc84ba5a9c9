import brand from './brand.json';

const light = {
  page: brand.cream,
  card: '#F0EAD9',
  raised: '#E8DFC7',
  highlight: '#ECE2C2',
  alertCard: '#F8E3DC',
  line: '#807C7452',
  scrim: '#0B0B0D73',
  gold: brand.gold,
  outline: '#857D6B',
  switchThumb: '#FFFFFF',
  hero: brand.night,

  ink: brand.night,
  muted: '#625B4D',
  accent: brand.bronze,
  danger: '#A32A1E',
  success: '#25663A',
  onGold: brand.night,
  onHero: brand.cream,
  onHeroMuted: '#C4C0B8',
  onHeroDanger: '#F2998F',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: brand.night,
  card: '#1A1A1D',
  raised: '#2A2A2E',
  highlight: '#342F21',
  alertCard: '#301B19',
  scrim: '#000000A6',
  hero: '#241F12',

  ink: brand.cream,
  muted: '#ABA8A2',
  accent: brand.gold,
  danger: '#F2998F',
  success: '#7FCB97',
};

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 8, badge: 12, group: 16, card: 20, hero: 24, pill: 999 };
export const TOUCH_TARGET = 48;

export const TEXT_SIZES = {
  display: { fontSize: 36, lineHeight: 46 },
  title: { fontSize: 28, lineHeight: 38 },
  heading: { fontSize: 22, lineHeight: 30 },
  body: { fontSize: 16, lineHeight: 24 },
  hint: { fontSize: 14, lineHeight: 20 },
};

/** One centred column, on a tablet too. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
