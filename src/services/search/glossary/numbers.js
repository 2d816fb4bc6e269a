/** Numbers as they are written and spoken: counted and ordered, masculine and feminine. */
export const NUMBER_WORDS = {
  1: 'واحد، واحدة، أول، أولى، حادي، حادية، أحد، إحدى، one, first, premier, premiere, wa7ed, wahed, awel, awal, oula',
  2: 'اثنان، اثنين، اثنتان، اثنتين، اثنا، اثنتا، اثني، اتنين، تنين، ثنين، ثاني، تاني، two, second, ii, deux, deuxieme, etnen, etneen, itnen, tany, tani, tanya',
  3: 'ثلاثة، ثلاث، تلاتة، تلات، ثالث، ثالثة، تالت، تالتة، three, third, iii, trois, troisieme, talata, talet, talta',
  4: 'أربعة، أربع، رابع، رابعة، four, fourth, iv, quatre, quatrieme, arba3a, rabe3',
  5: 'خمسة، خمس، خامس، خامسة، five, fifth, cinq, cinquieme, khamsa',
  6: 'ستة، ست، سادس، سادسة، six, sixth, vi, sixieme, setta',
  7: 'سبعة، سبع، سابع، سابعة، seven, seventh, vii, sept, sab3a',
  8: 'ثمانية، ثمان، تمانية، تمنية، ثامن، ثامنة، تامن، تامنة، eight, eighth, viii, huit, tamanya',
  9: 'تسعة، تسع، تاسع، تاسعة، nine, ninth, ix, neuf, tes3a',
  10: 'عشرة، عشر، عاشر، عاشرة، ten, tenth, dix, 3ashara',
  11: 'حداشر، احداشر، احدعش، eleven, eleventh, xi',
  12: 'اتناشر، اطناشر، اثنعش، اطنعش، twelve, twelfth, xii',
  13: 'تلتاشر، تلاتاشر، ثلطعش، تلطعش، thirteen, thirteenth',
  14: 'اربعتاشر، اربعطعش، fourteen, fourteenth',
  15: 'خمستاشر، خمسطعش، fifteen, fifteenth',
  16: 'ستاشر، سطعش، sixteen, sixteenth',
  17: 'سبعتاشر، سبعطعش، seventeen, seventeenth',
  18: 'تمنتاشر، ثمنطعش، eighteen, eighteenth',
  19: 'تسعتاشر، تسعطعش، nineteen, nineteenth',
  20: 'عشرون، عشرين، وعشرون، وعشرين، twenty, twentieth',
  30: 'ثلاثون، ثلاثين، تلاتين، وثلاثون، وثلاثين، وتلاتين، thirty, thirtieth',
  40: 'أربعون، أربعين، وأربعون، وأربعين، forty, fortieth',
  50: 'خمسون، خمسين، وخمسون، وخمسين، fifty, fiftieth',
  60: 'ستون، ستين، وستون، وستين، sixty',
  70: 'سبعون، سبعين، وسبعون، وسبعين، seventy',
  80: 'ثمانون، ثمانين، تمانين، وثمانون، وثمانين، وتمانين، eighty',
  90: 'تسعون، تسعين، وتسعون، وتسعين، ninety',
};

/** Roman numerals that are also letters. They are numbers only at the end of a name or query. */
export const LETTER_NUMERALS = { i: 1, v: 5, x: 10 };
