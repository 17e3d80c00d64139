export const colors = {
  page: '#FAF3E1',
  pageCircle: '#F5E7C6',
  card: '#FFFFFF',
  cardBorder: '#EFE4C8',
  divider: '#F3ECDA',
  inputBorder: '#E3D3AC',
  skeleton: '#F0E7D0',
  switchTrack: '#D9D0B9',
  backdrop: 'rgba(16, 16, 28, 0.6)',
  shadow: 'rgba(16, 16, 28, 0.25)',

  ink: '#1A1A2E',
  textSecondary: '#6B6558',
  white: '#FFFFFF',
  black: '#000000',

  textOnDark: '#B9B9CC',
  textMutedOnDark: '#8D8DA6',
  surfaceOnDark: 'rgba(255, 255, 255, 0.08)',
  borderOnDark: 'rgba(255, 255, 255, 0.16)',
  haloOnDark: 'rgba(255, 255, 255, 0.16)',

  gold: '#D4B06A',
  goldOnDark: '#E6C988',
  goldOnLight: '#7A6020',
  goldSurfaceOnDark: 'rgba(212, 176, 106, 0.12)',
  goldBorderOnDark: 'rgba(212, 176, 106, 0.45)',
  headerCircle: 'rgba(212, 176, 106, 0.09)',
  iconTile: '#F9F0D9',

  tabBar: '#14141F',
  tabInactive: '#A9A9BD',
  error: '#B42318',
};

export const gradients = {
  dark: ['#292945', '#1A1A2E', '#10101C'],
  gold: ['#F0DCAB', '#D4B06A'],
  success: ['#12875A', '#075E41'],
  error: ['#C2352A', '#8A1B12'],
};

/** Text and background pairs, each with a contrast ratio of 4.5 or more. */
export const tones = {
  success: { text: '#0B6B45', background: '#DDF5E7' },
  warning: { text: '#8F4A06', background: '#FEF3C7' },
  error: { text: '#B42318', background: '#FEE2E2' },
  info: { text: '#1D4ED8', background: '#E0EAFD' },
  neutral: { text: '#5C574B', background: '#EFEBE0' },
  gold: { text: colors.goldOnLight, background: colors.iconTile },
};

/** The colours offered for a merchant's pages and emails. */
export const BRAND_COLOR_PRESETS = {
  midnight: '#1A1A2E',
  forest: '#1F5C4A',
  teal: '#0F766E',
  ocean: '#1D4ED8',
  violet: '#6D28D9',
  berry: '#9D174D',
  red: '#B42318',
  orange: '#C2410C',
  coffee: '#6B4423',
  gold: '#D4B06A',
  blush: '#F4C7C3',
  sage: '#BFD3C1',
};
