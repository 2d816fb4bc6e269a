import { compassPoint } from '../../src/i18n/compass.js';
import { describer } from '../describe.js';

const BESIDE = {
  entrance: 'just inside the entrance',
  lift: "beside the lift's door",
  stairs: 'beside the stairs',
  gate: 'at the gate',
  building: 'where the path meets the building',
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
