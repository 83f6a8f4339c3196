/** The app's light theme, on white paper. Sizes are in points. */
export const INKS = {
  text: '#1A1D1F',
  muted: '#5B6166',
  outline: '#83888C',
  divider: '#E2DFD8',
  surface: '#F5F3EF',
  paper: '#FFFFFF',
  accent: '#0B5C73',
  good: '#1B6E3C',
  waiting: '#8A5300',
  bad: '#B3261E',
  neutral: '#565C61',
} as const;
export type Ink = keyof typeof INKS;

export const TINTS = {
  accent: '#DCECF0',
  good: '#DDEFE2',
  waiting: '#FBEACB',
  bad: '#FBE1DE',
  neutral: '#E4E2DD',
} as const;
export type Tone = keyof typeof TINTS;

export interface Style {
  font: 'regular' | 'bold';
  size: number;
  leading: number;
  ink: Ink;
}

export const TYPE = {
  display: { font: 'bold', size: 24, leading: 30, ink: 'text' },
  title: { font: 'bold', size: 17, leading: 22, ink: 'text' },
  heading: { font: 'bold', size: 11, leading: 15, ink: 'text' },
  lead: { font: 'regular', size: 10, leading: 14, ink: 'muted' },
  strong: { font: 'bold', size: 8.5, leading: 11, ink: 'text' },
  body: { font: 'regular', size: 8.5, leading: 11, ink: 'text' },
  quiet: { font: 'regular', size: 8.5, leading: 11, ink: 'muted' },
  label: { font: 'bold', size: 7.5, leading: 10, ink: 'muted' },
  small: { font: 'regular', size: 7.5, leading: 10, ink: 'muted' },
} as const satisfies Record<string, Style>;

export const inked = (style: Style, ink: Ink): Style => ({ ...style, ink });

export const GAP = 10;
export const RADIUS = 5;
export const MARGIN = 40;

export const PAPERS = {
  portrait: { size: 'A4', layout: 'portrait' },
  landscape: { size: 'A4', layout: 'landscape' },
  drawing: { size: 'A3', layout: 'landscape' },
} as const;
export type Paper = keyof typeof PAPERS;
