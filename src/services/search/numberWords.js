/** Numbers as they are written and spoken: counted and ordered, masculine and feminine. */
export const NUMBER_WORDS = {
  1: 'واحد، واحدة، أول، أولى، حادي، حادية، أحد، إحدى، one, first',
  2: 'اثنان، اثنين، اثنتان، اثنتين، اثنا، اثنتا، اثني، اتنين، تنين، ثنين، ثاني، تاني، two, second',
  3: 'ثلاثة، ثلاث، تلاتة، تلات، ثالث، ثالثة، تالت، تالتة، three, third',
  4: 'أربعة، أربع، رابع، رابعة، four, fourth',
  5: 'خمسة، خمس، خامس، خامسة، five, fifth',
  6: 'ستة، ست، سادس، سادسة، six, sixth',
  7: 'سبعة، سبع، سابع، سابعة، seven, seventh',
  8: 'ثمانية، ثمان، تمانية، تمنية، ثامن، ثامنة، تامن، تامنة، eight, eighth',
  9: 'تسعة، تسع، تاسع، تاسعة، nine, ninth',
  10: 'عشرة، عشر، عاشر، عاشرة، ten, tenth',
  11: 'حداشر، احداشر، احدعش، eleven, eleventh',
  12: 'اتناشر، اطناشر، اثنعش، اطنعش، twelve, twelfth',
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

/** What follows the digits of 1st, 2nd, 3rd and 4th. */
export const ORDINAL_ENDINGS = ['st', 'nd', 'rd', 'th'];
