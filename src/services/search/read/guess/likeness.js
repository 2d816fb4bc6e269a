// Keys that words of one script share when they sound alike, or are forms of one word. Each function
// takes one word or many, a line each, since one pass over a long text is far quicker than many.

export const applyRules = (text, rules, column = 1) =>
  rules.reduce((result, rule) => result.replace(rule[0], rule[column] ?? rule[1]), text);

// Dialects merge these Arabic letters, and Arabic speakers these English ones.
const BY_EAR = [
  [/[ذزظض]/g, 'د'],
  [/[ثص]/g, 'س'],
  [/ط/g, 'ت'],
  [/ق/g, 'ك'],
  [/ء/g, ''],
  [/[ات]$/gm, 'ه'],
  [/ph|v/g, 'f'],
  [/p/g, 'b'],
  [/c(?=[eiy])|z/g, 's'],
  [/ch|ck|[cq]/g, 'k'],
  [/[ey]/g, 'i'],
  [/ou|o/g, 'u'],
  [/([a-z])\1/g, '$1'],
  [/^.?$/gm, ''],
];

// A broken plural keeps the consonants of its singular: خريطة and خرائط, زلزال and زلازل.
const BY_FAMILY = [
  [/([ء-ي]{3})(?:ات|ين|ون|يه|ه)$/gm, '$1'],
  [/[اويء]/g, ''],
  [/([a-z]{4})(?:ations?|ical|ics?|ings?|ions?|ive|ers?|ors?|al|ed|ies|es|[esy])$/gm, '$1'],
  [/^.{0,2}$/gm, ''],
];

// Without the letters that derive one word from another, little is left but the root: مدرب, تدريب.
const BY_ROOT = [[/^(?:[ام]ست|مت|[مت])(?=[ء-ي]{3})/gm, ''], ...BY_FAMILY];

export const rootKeysOf = (text) => [applyRules(text, BY_ROOT)];

export const earKeysOf = (text) => [applyRules(text, BY_EAR)];

export const familyKeysOf = (text) => [applyRules(text, BY_FAMILY)];
