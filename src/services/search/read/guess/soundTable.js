// How Arabic letters and Latin ones stand for each other, in Arabic words and in English ones.
// Costs are in tenths of a wrong consonant.

/**
 * Each line has Arabic letters, then the Latin spellings that they may have, with the cost after a
 * colon. `_` is no letter at all. `^` ties a line to the start of a word, and `$` to its end.
 */
export const SPELLINGS = `
ا    a aa e:2 o:2.5 u:2 au:1 aw:2 ea:2 ai:3 ah:2 ou:3 i:4 _:4
^ا   a e i o u 2a 2e 2i 2o ea:1 ou:1 au:1 _:6
ا$   ah:1 aa2 a2 a' er:4
^اي  i e ea ee ei a:1 ai ey eye y:2
^او  o u ou au oo oa ow aw
اي   i y igh ie:1 a:2 ai ay ey:1 ei:1 eigh uy:1 ye
او   ou ow au aw o:2 ough
و    w o u oo ou ow:1 oa:1 au:1 aw:1 ew:1 eau:1 oe:1 ue:1 ough:1 oh:2 eu:2 oi:3 wh v:4 a:5 _:5
ول   al:1 all:1
ير   ur:1 ir
يو   u ew eu ue eau:1 iew
وا   oi:1 o:3
ي    y i ee e:1 ea ei ie:1 ai:1 ay:1 ey ii a:2 igh:2 eigh:1 ui:2 u:4 j:5 _:4
ي$   a:1 ah:2 e
ه    h _:6
ه$   a e ah eh h at:1 et:1 it:1 t:2 i:3 _:3
ع    3 ' a:1 aa:1 e:1 o:1 i:1 u:1 _:2 2:4
ء    2 ' _:1 a:1 e:1 i:1 o:1 y:1 w:1
ب    b p
ت    t th:2 ed:3 d:6
ث    th s:1 t:1
تش   ch tch t:2 ti:1
ج    g j dg dj ge:1 gh:2 gu:1 s:5
دج   dg g:2 j:1
ح    h 7 _:6
خ    kh 5 7:3 x:3 ch:3 k:4 h:5
د    d dh:2 th:4 t:6
ذ    th z dh d:1
ر    r wr
ز    z s:1 th:2 x:3
س    s c z:3 th:2 sc ps:1
ش    sh ch 4 sch ti:1 ci:1 si:1 ssi:1 s:4 c:4 t:5
شن   tion sion ssion cian
شر   ture sure ssure
تشر  ture
جر   sure
جن   sion gion
ص    s 9 c:2 z:4
ض    d dh z:2 th:2 9:2
ط    t 6 th:3
ظ    z dh th d:1 zh 6:2
غ    gh g 8 gu:1 3:3 r:6
ف    f v ph gh:3 w:5
ق    q k g:1 2 9 8 c:1 ck:1 qu:1 j:4 _:5
ك    k c ck ch:1 q qu:1 kh:4
كس   x cc
كز   x
جز   x
غز   x
كو   qu
ل    l
م    m mb:2 mn:2 n:6
ن    n kn:1 gn:2 m:6
`;

/** Latin letters that Arabic may leave unwritten. A doubled letter costs nothing, and a last e little. */
export const UNWRITTEN = { a: 0.8, e: 0.6, i: 1, o: 1, u: 0.8, y: 3, h: 4, w: 4, 2: 2 };

/**
 * Rules that turn a word of either script into its consonant skeleton, in which all the letters that
 * may stand for one another are one capital. A third column gives a second, less likely skeleton.
 */
export const SKELETON = [
  [/t(?=i[ao]|u[ar])/g, 'S', 'T'],
  [/s(?=ure|ion)/g, 'S', 'K'],
  [/t?ch/g, 'S', 'K'],
  [/تش/g, 'S', 'TS'],
  [/ph/g, 'F'],
  [/th|ث|ذ|ظ/g, 'S', 'T'],
  [/dh|ض/g, 'T', 'S'],
  [/^kn|gn$/gm, 'N'],
  [/mb$/gm, 'M'],
  [/([aeiou])gh/g, '$1K', '$1'],
  [/dg|dj|دج/g, 'K', 'TK'],
  [/c(?=[eiy])/g, 'S', 'K'],
  [/x/g, 'KS', 'K'],
  [/2/g, '', 'K'],
  [/ق/g, 'K', ''],
  [/9/g, 'S', 'K'],
  [/[sz4سصزش]/g, 'S'],
  [/[td6تطد]/g, 'T'],
  [/[kcqgj58كجغخ]/g, 'K'],
  [/[bpب]/g, 'B'],
  [/[fvف]/g, 'F'],
  [/[lل]/g, 'L'],
  [/[rر]/g, 'R'],
  [/[mم]/g, 'M'],
  [/[nن]/g, 'N'],
  [/[^A-Z\n]/g, ''],
  [/([A-Z])\1+/g, '$1'],
];
