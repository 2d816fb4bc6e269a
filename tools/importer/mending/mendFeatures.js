import { withDoorsAsPoints, withEntrancesOnWalls } from './doors.js';
import { withLabelsApplied } from './labels.js';
import { withPlaceAreasAsPoints } from './placeAreas.js';
import { withWalledRooms } from './walledRooms.js';
import { withWingsJoined } from './wings.js';

/** Turns the other usual ways of drawing a thing into the one that the later stages read. */
export const mendFeatures = (features, notes) =>
  [
    withLabelsApplied,
    withWingsJoined,
    withDoorsAsPoints,
    withPlaceAreasAsPoints,
    withWalledRooms,
    withEntrancesOnWalls,
  ].reduce((mended, mend) => mend(mended, notes), features);
