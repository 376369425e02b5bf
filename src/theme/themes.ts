/** The meaning of a colour. Components take a tone, never a colour value. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  text: string;
  /** The background behind `text`. */
  tint: string;
  /** Bars, rings and dots. */
  fill: string;
}

export type Gradient = readonly [start: string, middle: string, end: string];

const lightColors = {
  card: 'rgba(255,255,255,0.74)',
  cardBorder: 'rgba(255,255,255,0.85)',
  sheet: '#FFFFFF',
  footer: '#FAFCFA',
  backdrop: 'rgba(12,17,25,0.48)',
  field: '#F4F5F7',
  fieldBorder: '#DFE3E9',
  divider: '#E7EAEF',
  track: '#E3E8EF',
  marker: 'rgba(24,27,31,0.6)',
  text: '#181B1F',
  secondaryText: '#565D68',
  brandBorder: '#99D3FF',
  primaryFill: '#0066B2',
  destructiveFill: '#C2172A',
  onFill: '#FFFFFF',
  chartMaterial: '#12958F',
  chartMuted: '#A9CDEB',
};

export interface Theme {
  isDark: boolean;
  background: Gradient;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  shadows: Partial<
    Record<'card' | 'highlight' | 'footer' | 'floating', string>
  >;
}

export const lightTheme: Theme = {
  isDark: false,
  background: ['#E2E9F2', '#F5F6F8', '#EDF4EC'],
  colors: lightColors,
  tones: {
    brand: {text: '#0066B2', tint: '#E6F4FF', fill: '#0066B2'},
    success: {text: '#17702F', tint: '#E3F6E7', fill: '#2A9D4B'},
    warning: {text: '#8A5200', tint: '#FFF1D1', fill: '#D98A00'},
    danger: {text: '#C2172A', tint: '#FFECEA', fill: '#DC3340'},
    neutral: {text: '#475467', tint: '#EAEDF2', fill: '#8793A3'},
  },
  shadows: {
    card: '0px 1px 2px rgba(16,24,40,0.05), 0px 6px 18px rgba(16,24,40,0.05)',
    highlight: '0px 8px 20px rgba(1,74,130,0.2)',
    footer: '0px -4px 20px rgba(16,24,40,0.1)',
    floating: '0px 8px 24px rgba(16,24,40,0.22)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  background: ['#111C2B', '#0E141C', '#0E1816'],
  colors: {
    ...lightColors,
    card: 'rgba(255,255,255,0.06)',
    cardBorder: 'rgba(255,255,255,0.08)',
    sheet: '#1B2430',
    footer: '#161E27',
    backdrop: 'rgba(0,0,0,0.6)',
    field: '#232D3A',
    fieldBorder: '#334050',
    divider: '#2A3542',
    track: '#2C3847',
    marker: 'rgba(242,245,249,0.7)',
    text: '#F2F5F9',
    secondaryText: '#A7B2C0',
    brandBorder: '#2A5F8F',
    primaryFill: '#0B6FC2',
    chartMaterial: '#35C2BA',
    chartMuted: '#2F5A82',
  },
  tones: {
    brand: {text: '#7CC2FF', tint: '#14314D', fill: '#4AA5F5'},
    success: {text: '#72D98D', tint: '#153321', fill: '#3DB862'},
    warning: {text: '#F7C258', tint: '#3A2C0E', fill: '#EBA21C'},
    danger: {text: '#FF9097', tint: '#421B20', fill: '#F0555F'},
    neutral: {text: '#BAC4D1', tint: '#293341', fill: '#7C8999'},
  },
  shadows: {
    footer: '0px -4px 20px rgba(0,0,0,0.35)',
    floating: '0px 8px 24px rgba(0,0,0,0.5)',
  },
};

/** Applies inside a highlight card, in light and dark mode alike. */
export const highlightTheme: Theme = {
  ...lightTheme,
  background: ['#0A72C6', '#0066B2', '#014A82'],
  colors: {
    ...lightColors,
    field: 'rgba(0,20,40,0.14)',
    fieldBorder: 'rgba(255,255,255,0.3)',
    divider: 'rgba(255,255,255,0.22)',
    track: 'rgba(255,255,255,0.25)',
    marker: 'rgba(255,255,255,0.8)',
    text: '#FFFFFF',
    secondaryText: '#F0F7FF',
  },
  tones: {
    brand: {...lightTheme.tones.brand, tint: '#FFFFFF', fill: '#FFFFFF'},
    success: {...lightTheme.tones.success, tint: '#FFFFFF', fill: '#FFFFFF'},
    warning: {...lightTheme.tones.warning, fill: '#FFCF66'},
    danger: {...lightTheme.tones.danger, fill: '#FF9097'},
    neutral: {...lightTheme.tones.neutral, tint: '#FFFFFF', fill: '#FFFFFF'},
  },
};

/** The highlight card of a scrapped tool or a discontinued part. */
export const retiredHighlightTheme: Theme = {
  ...highlightTheme,
  background: ['#5F6B7C', '#515D6E', '#394352'],
};
