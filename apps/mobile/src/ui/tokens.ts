export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'indigo' | 'violet';

export interface Palette {
  page: string;
  /** Cards, fields and sheets. */
  surface: string;
  /** Grey tiles, round buttons and the search bar. */
  fill: string;
  border: string;
  fieldBorder: string;
  text: string;
  textSecondary: string;
  /** The red of main buttons. Red words take `accentText`, which stays readable on dark. */
  accent: string;
  accentText: string;
  /** Words on `accent` and on the markers. */
  onAccent: string;
  unread: string;
  /** Laid over a control while the pointer rests on it. */
  hover: string;
  scrim: string;
  markers: { pickup: string; delivery: string; truck: string };
  tones: Record<Tone, { fill: string; text: string }>;
}

const light: Palette = {
  page: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F4F4F4',
  border: '#E5E7EB',
  fieldBorder: '#C4C9D1',
  text: '#111111',
  textSecondary: '#5F6673',
  accent: '#D62828',
  accentText: '#CC2222',
  onAccent: '#FFFFFF',
  unread: '#FEF2F2',
  hover: 'rgba(17, 17, 17, 0.05)',
  scrim: 'rgba(11, 11, 15, 0.5)',
  markers: { pickup: '#15803D', delivery: '#D62828', truck: '#2563EB' },
  tones: {
    neutral: { fill: '#EEEFF1', text: '#4B5563' },
    info: { fill: '#DBEAFE', text: '#1E40AF' },
    success: { fill: '#DCFCE7', text: '#166534' },
    warning: { fill: '#FEF3C7', text: '#92400E' },
    danger: { fill: '#FEE2E2', text: '#B91C1C' },
    indigo: { fill: '#E0E7FF', text: '#3730A3' },
    violet: { fill: '#F3E8FF', text: '#6B21A8' },
  },
};

const dark: Palette = {
  ...light,
  page: '#111115',
  surface: '#19191F',
  fill: '#25252D',
  border: '#2F2F39',
  fieldBorder: '#52525F',
  text: '#F5F5F6',
  textSecondary: '#AEB2BC',
  accentText: '#FF7B7B',
  unread: '#2C1517',
  hover: 'rgba(255, 255, 255, 0.04)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { fill: '#2F2F39', text: '#D1D5DB' },
    info: { fill: '#172A4D', text: '#9CC4FD' },
    success: { fill: '#12331F', text: '#7EE2A3' },
    warning: { fill: '#3A2A0C', text: '#FBD265' },
    danger: { fill: '#421A1C', text: '#FC9C9C' },
    indigo: { fill: '#25245A', text: '#B9C2FD' },
    violet: { fill: '#351B52', text: '#DAB8FE' },
  },
};

/** The sidebar and the driver's stop card, which are near black in either scheme. */
const night: Palette = { ...dark, page: '#0B0B0F', surface: '#0B0B0F' };

export const palettes = { light, dark, night };

export const statusTones = {
  requested: 'warning',
  accepted: 'indigo',
  assigned: 'violet',
  in_transit: 'info',
  delivered: 'success',
  rejected: 'danger',
  not_carried_out: 'danger',
  cancelled: 'neutral',
} as const satisfies Record<string, Tone>;

export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const widths = {
  /** Below this effective window width, rows drop their icons. */
  compact: 280,
  narrow: 480,
  regular: 760,
  wide: 1280,
  sidebar: 240,
  aside: 380,
  /** From this effective window width on, the layout is the desk's. */
  desk: 900,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Limits on the system's text size. Large type grows less, as in both systems' own text styles. */
export const maxFontScales = {
  body: 2,
  lead: 1.75,
  title: 1.6,
  display: 1.4,
  /** Headers don't scroll, so their height is taken from the content's viewport. */
  header: 1.4,
} as const;

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 25 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
