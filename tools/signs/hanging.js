import { describer } from '../describe.js';

const COMPASS_POINTS = [
  { en: 'north', ar: 'الشمالي' },
  { en: 'north-east', ar: 'الشمالي الشرقي' },
  { en: 'east', ar: 'الشرقي' },
  { en: 'south-east', ar: 'الجنوبي الشرقي' },
  { en: 'south', ar: 'الجنوبي' },
  { en: 'south-west', ar: 'الجنوبي الغربي' },
  { en: 'west', ar: 'الغربي' },
  { en: 'north-west', ar: 'الشمالي الغربي' },
];

/** The nearest of the eight compass points, as a masculine adjective in Arabic. */
export const compassPoint = (degrees) => COMPASS_POINTS.at(Math.round(degrees / 45) % 8);

const BESIDE = {
  entrance: 'just inside the entrance',
  lift: "beside the lift's door",
  stairs: 'beside the stairs',
};

/** Returns a function that says where an anchor's sign hangs. */
export function hangingDescriber(campus) {
  const describe = describer(campus);
  return (anchor) => {
    const facing =
      anchor.headingDeg != null && `so that its reader faces ${compassPoint(anchor.headingDeg).en}`;
    const { where } = describe.anchor(anchor);
    return [where, BESIDE[anchor.proposed], facing].filter(Boolean).join(', ');
  };
}
