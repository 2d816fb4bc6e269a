// `ar` is an adjective, as in المدخل الشرقي, and `arHeading` follows a verb of motion.
// The fatha tells شَمال, north, from شِمال, an everyday word for left.
const COMPASS_POINTS = [
  { en: 'north', ar: 'الشمالي', arHeading: 'إلى جهة الشَّمال' },
  { en: 'north-east', ar: 'الشمالي الشرقي', arHeading: 'إلى الشمال الشرقي' },
  { en: 'east', ar: 'الشرقي', arHeading: 'شرقًا' },
  { en: 'south-east', ar: 'الجنوبي الشرقي', arHeading: 'إلى الجنوب الشرقي' },
  { en: 'south', ar: 'الجنوبي', arHeading: 'جنوبًا' },
  { en: 'south-west', ar: 'الجنوبي الغربي', arHeading: 'إلى الجنوب الغربي' },
  { en: 'west', ar: 'الغربي', arHeading: 'غربًا' },
  { en: 'north-west', ar: 'الشمالي الغربي', arHeading: 'إلى الشمال الغربي' },
];

/** The names of the nearest of the eight compass points. */
export const compassPoint = (deg) => COMPASS_POINTS[((Math.round(deg / 45) % 8) + 8) % 8];
