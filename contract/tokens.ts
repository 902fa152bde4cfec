// The look of the app, the website and mail. No colour is written elsewhere.

const light = {
  page: '#FDFDFE',
  card: '#FFFFFF',
  well: '#EEF1F2',
  raised: '#FFFFFF',
  ink: '#252233',
  onInk: '#FFFFFF',
  muted: '#5F6672',
  hairline: '#E5E5EA',
  outline: '#858B96',
  rising: '#067647',
  risingTint: '#ECFDF5',
  falling: '#B42318',
  fallingTint: '#FFEFEF',
  link: '#5548C8',
  linkTint: '#F0EFFC',
  noticeTint: '#FFF7E6',
  focus: '#0E9F6E',
  washEnd: '#E9F8FC',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#17151F',
  card: '#252233',
  well: '#332F45',
  raised: '#504A6B',
  ink: '#F6F7F8',
  onInk: '#252233',
  muted: '#A9A7B8',
  hairline: '#3A3650',
  outline: '#7D7993',
  rising: '#53EFAE',
  risingTint: '#1B3D33',
  falling: '#FCA1A2',
  fallingTint: '#4A2630',
  link: '#B9B3FF',
  linkTint: '#332F5C',
  noticeTint: '#3D3423',
  focus: '#53EFAE',
  washEnd: '#172A33',
};

export const palettes = { light, dark };

/** The same in both themes. Text on any of these is `brand.ink`. */
export const brand = {
  ink: '#252233',
  white: '#FFFFFF',
  headerGradient: ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'],
  accentGradient: ['#C6C2FF', '#72E1F5', '#53EFAE', '#B5FA01'],
  gradientAngle: 30,
  pastels: ['#FDE3A7', '#D1CCFF', '#A7F5D6', '#9CEBFB', '#E2FB98', '#FFD0D6'],
  glass: '#FFFFFF99',
  vote: '#53EFAE',
  ownMessage: '#C6C2FF',
  dateTileText: '#A0F5A0',
  chartLine: '#7C73E6',
  chartFill: ['#7C73E64D', '#7C73E600'],
  progress: '#10BC74',
  timelineDot: '#9D97E9',
  scrim: '#00000080',
  cardShadow: '0 2px 8px #0000001A',
} as const;

export const typeScale = {
  figure: { size: 36, line: 42, weight: 700 },
  title: { size: 28, line: 34, weight: 700 },
  section: { size: 20, line: 26, weight: 700 },
  heading: { size: 18, line: 24, weight: 600 },
  rowTitle: { size: 16, line: 22, weight: 600 },
  reading: { size: 16, line: 24, weight: 400 },
  body: { size: 14, line: 20, weight: 400 },
  label: { size: 14, line: 20, weight: 600 },
  caption: { size: 12, line: 16, weight: 400 },
  tag: { size: 12, line: 16, weight: 600 },
} as const;

export const space = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
} as const;

export const radius = {
  control: 8,
  button: 12,
  card: 16,
  sheet: 20,
  chip: 22,
  header: 30,
} as const;

export const size = { target: 44, button: 52 } as const;
