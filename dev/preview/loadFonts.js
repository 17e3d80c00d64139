import { arabicFonts, latinFonts } from '../../src/constants/fonts';

const ARABIC_RANGE = 'U+0600-06FF';

export function loadFonts() {
  const createFace = (family, fileName, descriptors) =>
    new FontFace(family, `url(/fonts/${fileName}.ttf)`, descriptors);
  const faces = [
    createFace('MaterialDesignIcons', 'MaterialDesignIcons'),
    ...Object.entries(latinFonts).flatMap(([weight, family]) => [
      createFace(family, family),
      createFace(arabicFonts[weight], arabicFonts[weight]),
      // Stands in for the system font to which a phone falls back for Arabic letters.
      createFace(family, arabicFonts[weight], { unicodeRange: ARABIC_RANGE }),
    ]),
  ];
  faces.forEach(face => document.fonts.add(face));
  return Promise.all(faces.map(face => face.load()));
}
