export const pastelNames = ['cyan', 'pink', 'orange', 'purple', 'yellow', 'green', 'blue'] as const;
export type PastelName = (typeof pastelNames)[number];
export type Pastels = Record<PastelName, { fill: string; text: string }>;
export type GradientStops = readonly [string, string, string, string];

const schemeIndependentColors = {
  transparent: 'transparent',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.55)',
  onMedia: '#FFFFFF',
  onOrb: '#14183A',
};

export const lightColors = {
  ...schemeIndependentColors,
  background: '#FFFFFF',
  /** `background` at zero alpha: the start of a gradient that ends in `background`. */
  backgroundClear: 'rgba(255, 255, 255, 0)',
  surface: '#F5F5F7',
  raised: '#FFFFFF',
  border: '#E0E0E4',
  /** Inactive graphics that need 3:1 contrast: toggle track, checkbox outline, waveform. */
  control: '#8A8D94',
  skeleton: '#E9E9ED',
  text: '#1A1A1A',
  secondary: '#5C5F66',
  primary: '#1A1A1A',
  onPrimary: '#FFFFFF',
  accent: '#2456C9',
  onAccent: '#FFFFFF',
  tint: '#E6F3FF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  success: '#226B2C',
  warning: '#A84E00',
  scrim: 'rgba(0, 0, 0, 0.28)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...schemeIndependentColors,
  background: '#141414',
  backgroundClear: 'rgba(20, 20, 20, 0)',
  surface: '#202022',
  raised: '#1C1C1E',
  border: '#333336',
  control: '#73767D',
  skeleton: '#2B2B2E',
  text: '#FFFFFF',
  secondary: '#A9ACB3',
  primary: '#E6F3FF',
  onPrimary: '#141414',
  accent: '#8FBFFF',
  onAccent: '#141414',
  tint: '#1E2C44',
  danger: '#FF7A85',
  onDanger: '#141414',
  success: '#A5E3AB',
  warning: '#FFC680',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const lightPastels: Pastels = {
  cyan: { fill: '#D3F5F1', text: '#0B6B62' },
  pink: { fill: '#FFE0EC', text: '#A3275A' },
  orange: { fill: '#FFE8C7', text: '#8A4B00' },
  purple: { fill: '#EFE3FF', text: '#6234B0' },
  yellow: { fill: '#FFF4C2', text: '#6F5800' },
  green: { fill: '#DCF3DE', text: '#226B2C' },
  blue: { fill: '#DCECFF', text: '#2456C9' },
};

export const darkPastels: Pastels = {
  cyan: { fill: '#14332F', text: '#87E8DE' },
  pink: { fill: '#3B1C29', text: '#FFB3D1' },
  orange: { fill: '#3A2913', text: '#FFC680' },
  purple: { fill: '#2C2142', text: '#D3B5FF' },
  yellow: { fill: '#353012', text: '#FFEB9C' },
  green: { fill: '#1A321E', text: '#A5E3AB' },
  blue: { fill: '#1A2A45', text: '#8FBFFF' },
};

export const lightGradient: GradientStops = ['#FFFFFF', '#F2F8FF', '#DBEAFE', '#EAF4FF'];
export const darkGradient: GradientStops = ['#0A0A0A', '#12131C', '#16213E', '#101218'];

export const orbColors = {
  base: '#9CC6FF',
  topLeft: '#FFFFFF',
  topRight: '#C9B2FF',
  bottomRight: '#FFB3D1',
  bottomLeft: '#87E8DE',
  rim: 'rgba(255, 255, 255, 0.6)',
  glow: 'rgba(130, 170, 255, 0.42)',
  innerRing: 'rgba(122, 165, 255, 0.38)',
  outerRing: 'rgba(122, 165, 255, 0.2)',
  lens: 'rgba(255, 255, 255, 0.92)',
};
