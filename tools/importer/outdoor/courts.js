import { contains, polygonsOf, withGapsClosed } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { NARROWEST_PASSAGE_M } from '../indoor/halls.js';
import { pointsOf } from '../read/features.js';
import { inFrontOf } from './entrances.js';

const WIDEST_COURT_M = 100;

/** Those of `entrances` that open on an enclosed court with one that is `cutOff`, and so lead to it. */
export function ontoSameCourts(entrances, cutOff, outlines) {
  if (!entrances.length || !cutOff.length) return [];
  const index = createIndex(outlines, pointsOf);
  const around = new Set(cutOff.flatMap(({ at }) => index.around([at], WIDEST_COURT_M)));
  const opensOn = (court) => (entrance) =>
    entrance.isAtGround && contains([court], inFrontOf(entrance));
  const courts = withGapsClosed(polygonsOf([...around]), NARROWEST_PASSAGE_M)
    .flatMap(([, ...holes]) => holes)
    .filter((court) => cutOff.some(opensOn(court)));
  return entrances.filter((entrance) => courts.some((court) => opensOn(court)(entrance)));
}
