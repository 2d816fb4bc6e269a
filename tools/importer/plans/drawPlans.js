import sharp from 'sharp';
import { compareText } from '../../collections.js';
import { slugOfName } from '../ids.js';
import { frameAround } from './frame.js';
import { planColors } from './planColors.js';
import { planSvg } from './planSvg.js';
import { placeKey } from './sketches.js';

// Compression at level 8 takes a quarter as long again, and saves only 6%.
const PNG = { palette: true, colours: 128, dither: 0, effort: 1, compressionLevel: 6 };

// Plans are drawn side by side, so more threads for each would only compete.
sharp.concurrency(1);

const pointsIn = ({ outline, slabs, halls, rooms, shafts, lines, flights }) => [
  ...[outline, ...slabs, ...halls, ...[...rooms, ...shafts].map(({ polygon }) => polygon)].flatMap(
    ([outer]) => outer,
  ),
  ...[...lines, ...flights.map(({ line }) => line)].flat(),
];

/** Android keeps only letters, digits and underscores in the name of a bundled image. */
function fileNameOf({ buildingId, level }) {
  const stem = /^[a-z0-9]+$/.test(buildingId)
    ? buildingId
    : `${buildingId.replace(/[^a-z0-9]/g, '')}_${slugOfName({ nameAr: buildingId })}`;
  return `plans/${stem}_${level < 0 ? `b${-level}` : level}.png`;
}

/**
 * Draws a plan of each floor, with rooms filled by what `places` now say that they are.
 * @returns {Promise<{ floors: object[], images: Map<string, Buffer> }>} images are by `planImage`
 */
export async function drawPlans({ places }, { sketches, plane }, { onProgress = () => {} } = {}) {
  const placeByKey = new Map(
    places.filter(({ outline }) => outline).map((place) => [placeKey(place), place]),
  );
  const fillOf = (room) => {
    const place = placeByKey.get(room.placeKey);
    if (!place) return planColors.hall;
    return (
      planColors.byCategory[place.category] ?? planColors.byType[place.type] ?? planColors.room
    );
  };
  let drawnCount = 0;
  async function draw(sketch) {
    const frame = frameAround(pointsIn(sketch), sketch.outline, plane);
    const image = await sharp(Buffer.from(planSvg(sketch, frame, fillOf)), { unlimited: true })
      .png(PNG)
      .toBuffer();
    onProgress(`Drawing plan ${++drawnCount} of ${sketches.length}`);
    const { buildingId, level } = sketch;
    const { bounds, rotation } = frame;
    return { floor: { buildingId, level, planImage: fileNameOf(sketch), bounds, rotation }, image };
  }

  const ordered = sketches.toSorted(
    (a, b) => compareText(a.buildingId, b.buildingId) || a.level - b.level,
  );
  // Node's four pool threads take them in turn, and go on while the main thread is busy.
  const plans = await Promise.all(ordered.map(draw));
  return {
    floors: plans.map(({ floor }) => floor),
    images: new Map(plans.map(({ floor, image }) => [floor.planImage, image])),
  };
}
