/** Green, amber and red mean status and nothing else. */
export type Tone = 'accent' | 'good' | 'waiting' | 'bad' | 'neutral';

const light = {
  page: '#FAF9F6',
  surface: '#F0EEE9',
  field: '#FFFFFF',
  text: '#1A1D1F',
  muted: '#5B6166',
  outline: '#83888C',
  divider: '#E2DFD8',
  accent: '#0B5C73',
  onAccent: '#FFFFFF',
  good: '#1B6E3C',
  waiting: '#8A5300',
  bad: '#B3261E',
  neutral: '#565C61',
  scrim: '#11141680',
};

export type Colours = Readonly<typeof light>;

export type Theme = Readonly<{
  dark: boolean;
  colours: Colours;
  /** The ground on which each tone's own colour is legible. */
  tints: Readonly<Record<Tone, string>>;
}>;

export const lightTheme: Theme = {
  dark: false,
  colours: light,
  tints: {
    accent: '#DCECF0',
    good: '#DDEFE2',
    waiting: '#FBEACB',
    bad: '#FBE1DE',
    neutral: '#E4E2DD',
  },
};

export const darkTheme: Theme = {
  dark: true,
  colours: {
    page: '#111416',
    surface: '#1E2225',
    field: '#282D31',
    text: '#ECEDEE',
    muted: '#A4ABB0',
    outline: '#7A8288',
    divider: '#2F3438',
    accent: '#6CC7DE',
    onAccent: '#062730',
    good: '#74D396',
    waiting: '#F2BB5C',
    bad: '#FF9A90',
    neutral: '#B4BABF',
    scrim: '#000000A6',
  },
  tints: {
    accent: '#15343D',
    good: '#173524',
    waiting: '#3B2C10',
    bad: '#42201D',
    neutral: '#2F3438',
  },
};

export const ember = '#FF8A3D';
