import type { TextStyle } from 'react-native';

export type Tone = 'accent' | 'muted' | 'plum' | 'blue' | 'amber' | 'green' | 'red';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: {
    page: string;
    card: string;
    divider: string;
    /** The outline of an input. */
    border: string;
    text: string;
    onAccent: string;
    /** A translucent fill that works on both the gradient and the page. */
    track: string;
    backdrop: string;
    gradient: [top: string, middle: string];
  };
  tones: Record<Tone, { color: string; tint: string }>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    page: '#F3F4F6',
    card: '#FFFFFF',
    divider: '#E2E6E6',
    border: '#C3CBCA',
    text: '#16201F',
    onAccent: '#FFFFFF',
    track: 'rgba(22, 32, 31, 0.08)',
    backdrop: 'rgba(12, 20, 19, 0.45)',
    gradient: ['#D5ECE6', '#F6EBE4'],
  },
  tones: {
    accent: { color: '#0B6B66', tint: '#DDF0ED' },
    muted: { color: '#566260', tint: '#E9ECEE' },
    plum: { color: '#7A3E9D', tint: '#F1E7F7' },
    blue: { color: '#1F5FB0', tint: '#E3EDFA' },
    amber: { color: '#8A5200', tint: '#FCEFD8' },
    green: { color: '#1E6F3E', tint: '#E0F2E6' },
    red: { color: '#B3261E', tint: '#FCE8E6' },
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    page: '#121717',
    card: '#1E2525',
    divider: '#303939',
    border: '#4A5655',
    text: '#EEF3F2',
    onAccent: '#06201E',
    track: 'rgba(238, 243, 242, 0.1)',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    gradient: ['#15302E', '#151E1E'],
  },
  tones: {
    accent: { color: '#6FD3C9', tint: '#173B39' },
    muted: { color: '#A5B1AF', tint: '#2B3333' },
    plum: { color: '#D2A8EC', tint: '#37284A' },
    blue: { color: '#96C0F7', tint: '#1E3350' },
    amber: { color: '#F2C172', tint: '#42321A' },
    green: { color: '#86D6A2', tint: '#1C3B29' },
    red: { color: '#FFA39B', tint: '#4A2321' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const radii = { tile: 12, card: 18, sheet: 24, pill: 28 } as const;

export const sizes = { touchTarget: 48, button: 52, row: 56, tile: 40, contentWidth: 640 } as const;

export const floatingShadow = '0 6px 20px rgba(0, 0, 0, 0.14)';

export const typography = {
  value: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.3 },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400', letterSpacing: -0.2 },
  secondaryLabel: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: -0.2 },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: -0.2 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: -0.3 },
} as const satisfies Record<string, TextStyle>;
