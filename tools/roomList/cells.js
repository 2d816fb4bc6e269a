import { tidyText } from '../text.js';

// A lookup that found nothing is a blank. Excel shows a formula's blank as 0.
const EMPTY_MARK =
  /^(|[?؟]|[-—–_.]+|n\/a|#n\/a|#غ\/م|<?null>?|none|tbd|لا يوجد|بدون( رقم| اسم)?)$/i;
const FORMULA_ERROR = /^(#[\p{L}\d/_ ]+[!?؟]|#{3,}|Err:\d{3})$/u;
const DITTO = /^(["“”„〃]{1,2}|''|,,|،،|\/\/|ditto|same as above|نفسه|كسابقه|كما سبق)$/i;

export function clean(cell = '') {
  const text = tidyText(cell);
  return EMPTY_MARK.test(text) ? '' : text;
}

export const isBlank = (cells) => cells.every((cell) => !clean(cell));

/** Whether a cell holds a spreadsheet's error, such as #REF!, in any language. */
export const isFormulaError = (text) => FORMULA_ERROR.test(text);

/** Whether a cell says only that it is the same as the one above. */
export const isDitto = (text) => DITTO.test(text);
