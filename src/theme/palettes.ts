const light = {
  page: '#F4EFE3',
  card: '#FFFFFF',
  well: '#EEE6D2',
  line: '#E5DCC4',
  /** The chosen segment, and the tab bar. */
  raised: '#FFFDF7',
  ink: '#2D2418',
  softInk: '#6E5F47',
  accent: '#C58B1B',
  accentEdge: '#96660A',
  onAccent: '#3A2400',
  accentText: '#8B5A00',
  accentWash: '#F6ECDA',
  good: '#23695B',
  bad: '#A83838',
  shade: 'rgba(20, 14, 4, 0.5)',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0E0D10',
  card: '#1A1A24',
  well: '#272731',
  line: '#33333D',
  raised: '#14121C',
  ink: '#F3EEE4',
  softInk: '#ABA7A3',
  accent: '#FFD166',
  accentEdge: '#C08F21',
  onAccent: '#3A2400',
  accentText: '#FFD166',
  accentWash: '#3A3426',
  good: '#5FC2AD',
  bad: '#EE8A8A',
  shade: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };
