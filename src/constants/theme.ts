const palette = {
  asphalt: '#0D0F12',
  asphaltCard: '#171A1F',
  asphaltSunken: '#121519',
  asphaltRaised: '#22262D',
  kerb: '#2B3038',
  kerbLight: '#6B7280',
  warmWhite: '#F5F3EE',
  fog: '#A2A8B3',
  mist: '#8D94A0',
  plate: '#FFC933',
  dusk: '#9AA5FF',
  sign: '#4FD1A1',
  brake: '#FF8A7A',
} as const;

/** Contrast is given against `card`. Every text colour also clears 4.5:1 on `raised`. */
export const colors = {
  background: palette.asphalt,
  card: palette.asphaltCard,
  sunken: palette.asphaltSunken,
  raised: palette.asphaltRaised,
  line: palette.kerb,
  /** The edge of an empty checkbox or switch, 3.6:1. Never text. */
  outline: palette.kerbLight,
  scrim: 'rgba(5, 6, 8, 0.72)',
  /** 15.7:1 */
  text: palette.warmWhite,
  /** 7.3:1 */
  secondary: palette.fog,
  /** Placeholders and resting tabs, 5.7:1. */
  muted: palette.mist,
  /** Hours and the main action, 11.3:1. */
  accent: palette.plate,
  onAccent: palette.asphalt,
  /** 7.6:1 */
  night: palette.dusk,
  /** 9.1:1 */
  highway: palette.sign,
  /** 7.6:1 */
  danger: palette.brake,
} as const;

export type Color = keyof typeof colors;

/** Tinted surfaces. Each is written on in the colour of the same name. */
export const tones = {
  accent: { fill: '#272213', edge: '#7A621F' },
  night: { fill: '#272B3D', edge: '#4C5280' },
  highway: { fill: '#1B302C', edge: '#2D6651' },
  danger: { fill: '#2B1D1D', edge: '#74423D' },
  secondary: { fill: palette.asphaltRaised, edge: palette.kerb },
} as const;

export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 12, lg: 20, xl: 28, full: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

/** `maxScale` limits how far the phone's text size enlarges a style: large type needs less help. */
export const type = {
  hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1, maxScale: 1.2 },
  headline: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5, maxScale: 1.4 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2, maxScale: 1.7 },
  action: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: 0, maxScale: 1.6 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: 0, maxScale: 2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, letterSpacing: 0, maxScale: 2 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20, letterSpacing: 0, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 13.5, lineHeight: 19, letterSpacing: 0, maxScale: 2 },
  badge: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0, maxScale: 2 },
  eyebrow: { fontFamily: fonts.bold, fontSize: 11.5, lineHeight: 16, letterSpacing: 1.2, maxScale: 2 },
  axis: { fontFamily: fonts.regular, fontSize: 11.5, lineHeight: 16, letterSpacing: 0, maxScale: 1.3 },
  tab: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 14, letterSpacing: 0.5, maxScale: 1.1 },
} as const;

export type TextVariant = keyof typeof type;
