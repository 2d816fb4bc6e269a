import { boxAround } from '../../../src/utils/geo.js';
import { segmentsOf } from '../geometry/polygons.js';
import { createIndex, createWalls, cutAt } from '../geometry/spatialIndex.js';
import { between } from '../geometry/vectors.js';
import { pointsOf } from '../read/features.js';
import { passageOf } from '../tags/passage.js';
import { heightOf, isRoad } from '../tags/wayTraits.js';

/**
 * Finds the outdoor paths around a storey, at its height.
 * @returns {(storey: object) => { lines: object, ends: { at: number[], next: number[] }[] }} `ends`
 *   are where they stop or meet its outer wall, each with a point further along the path
 */
export function createNearbyPathFinder(ways) {
  const open = ways.filter(({ tags }) => !isRoad(tags) && passageOf(tags).access === 'public');
  const index = createIndex(open, pointsOf);
  return ({ block, level, facades, isInside }) => {
    const corners = [...block.buildings, ...block.storeys.get(level).withRole('hall')].flatMap(
      pointsOf,
    );
    const [west, south, east, north] = boxAround(corners);
    const near = index
      .around(
        [
          [west, south],
          [east, north],
        ],
        1,
      )
      .filter(({ tags, levels }) =>
        levels.length ? levels.includes(level) : !level && !heightOf(tags),
      );
    const stops = near.flatMap(({ line }) => [
      { at: line[0], next: line[1] },
      { at: line.at(-1), next: line.at(-2) },
    ]);
    const segments = segmentsOf(near);
    const entries = segments
      .flatMap((segment) => cutAt(facades, segment))
      .filter((piece) => !isInside(between(...piece)))
      .flatMap(([a, b]) => [
        { at: a, next: b },
        { at: b, next: a },
      ])
      .filter(({ at }) => facades.near(at, 0.06).length);
    return { lines: createWalls(segments), ends: [...entries, ...stops] };
  };
}
