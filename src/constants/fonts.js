import { isRtl } from './layout';

export const latinFonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
};

export const arabicFonts = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semiBold: 'IBMPlexSansArabic-SemiBold',
};

export const fonts = isRtl ? arabicFonts : latinFonts;

export const MAX_FONT_SCALE = 1.5;

function buildTextStyle(fontSize, weight) {
  const lineHeight = Math.round(fontSize * (isRtl ? 1.55 : 1.3));
  return { fontSize, lineHeight, fontFamily: fonts[weight] };
}

/** For digits only, so it has the Latin font in both languages. */
function buildFigureStyle(fontSize, weight = 'semiBold') {
  const lineHeight = Math.round(fontSize * 1.2);
  return { fontSize, lineHeight, fontFamily: latinFonts[weight] };
}

export const textVariants = {
  keypadAmount: buildFigureStyle(56),
  detailAmount: buildFigureStyle(40),
  summaryAmount: buildFigureStyle(32),
  key: buildFigureStyle(28, 'medium'),
  headline: buildTextStyle(34, 'semiBold'),
  tabTitle: buildTextStyle(24, 'semiBold'),
  title: buildTextStyle(18, 'semiBold'),
  button: buildTextStyle(17, 'semiBold'),
  lead: buildTextStyle(17, 'regular'),
  body: buildTextStyle(15, 'regular'),
  bodyMedium: buildTextStyle(15, 'medium'),
  bodyStrong: buildTextStyle(15, 'semiBold'),
  chip: buildTextStyle(14, 'medium'),
  label: buildTextStyle(13, 'semiBold'),
  caption: buildTextStyle(13, 'regular'),
  pill: buildTextStyle(12, 'semiBold'),
  tabLabel: buildTextStyle(11, 'medium'),
};
