// Soft hyphens, zero-width characters and direction marks, which pasting leaves behind.
// The joiner inside an emoji is no stray mark.
const INVISIBLE = /(?!\u200D\p{Extended_Pictographic})\p{Cf}/gu;

/** Text from a map or a list, less its stray spaces and invisible marks. */
export const tidyText = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

export const hasArabic = (text) => /\p{Script=Arabic}/u.test(text);
