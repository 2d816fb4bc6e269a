import { Platform } from 'react-native';

// Each is also the name of its file, which scripts/site/launchHints.js relies on.
export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  bold: 'IBMPlexSansArabic_700Bold',
  icons: 'icons',
};

// The user's font size can double body text. Headings start large, so they grow less.
const LARGEST_SIZE = 34;

function type(fontFamily, size, lineHeight) {
  const maxScale = Math.min(2, LARGEST_SIZE / size);
  // Phones scale points by themselves. Browsers do that only for rem.
  const scalable = (points) =>
    Platform.OS === 'web' ? `min(${points / 16}rem, ${points * maxScale}px)` : points;
  return {
    maxScale,
    style: { fontFamily, fontSize: scalable(size), lineHeight: scalable(lineHeight) },
  };
}

export const typography = {
  display: type(fonts.bold, 24, 38),
  title: type(fonts.bold, 20, 31),
  strong: type(fonts.bold, 16, 25),
  body: type(fonts.regular, 16, 25),
  label: type(fonts.bold, 14, 22),
  small: type(fonts.regular, 14, 22),
  caption: type(fonts.regular, 13, 20),
};
