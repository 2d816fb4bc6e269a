import fs from 'node:fs';
import { boxAround } from '../../src/utils/geo.js';
import { floorKey } from '../describe.js';
import { assertReadable, fileError } from '../files.js';
import { buildingFinder } from '../roomList/buildingFinder.js';
import { hashOf } from '../hash.js';

// Larger textures fail to load on cheap phones.
const MAX_SIDE_PX = 2048;

const isSameFloor = (a, b) => floorKey(a) === floorKey(b);

function overlap(pointsA, pointsB) {
  const [a, b] = [boxAround(pointsA), boxAround(pointsB)];
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

const turnsRightAtEveryCorner = (corners) =>
  corners.every(([x, y], index) => {
    const [[bx, by], [cx, cy]] = [1, 2].map((ahead) => corners[(index + ahead) % corners.length]);
    return (bx - x) * (cy - by) - (by - y) * (cx - bx) < 0;
  });

/** Why a plan cannot lie on the building that it names, or null. */
function placementFault({ building: name, level, bounds }, buildings) {
  if (buildings.length === 0) return `the map has no building "${name}"`;
  if (buildings.length > 1) return `"${name}" fits ${buildings.length} buildings. Use its ref`;
  const [{ floors, outline }] = buildings;
  if (!floors.includes(level)) {
    return `the map has no level ${level} in "${name}" (it has ${floors.join(', ') || 'none'})`;
  }
  if (!overlap(bounds, outline.coordinates[0])) {
    const swapped = bounds.map(([first, second]) => [second, first]);
    return overlap(swapped, outline.coordinates[0])
      ? 'its bounds are swapped. Write each corner as [longitude, latitude]'
      : `its bounds do not lie over "${name}"`;
  }
  if (turnsRightAtEveryCorner(bounds)) return null;
  return 'its bounds must run top left, top right, bottom right, bottom left';
}

async function asPng(bytes, file) {
  const { default: sharp } = await import('sharp');
  return sharp(bytes, { autoOrient: true })
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch((error) => {
      throw fileError(
        file,
        `this is no PNG, JPEG or SVG image, or it is damaged (${error.message}).`,
      );
    });
}

/** The plan images that settings.json names, each with its Floor record. */
export async function readOwnPlans(settings, campus) {
  const findBuildings = buildingFinder(campus.buildings);
  const ownPlans = [];
  for (const [index, plan] of settings.plans.entries()) {
    const refuse = (cause) => fileError(settings.file, `plans[${index}]: ${cause}.`);
    const buildings = findBuildings(plan.building);
    const fault = placementFault(plan, buildings);
    if (fault) throw refuse(fault);

    assertReadable(plan.image);
    const bytes = fs.readFileSync(plan.image);
    const floor = {
      buildingId: buildings[0].id,
      level: plan.level,
      // Named by its content, so that a new picture is a new version of the campus.
      planImage: `plans/own-${hashOf(bytes).slice(0, 12)}.png`,
      bounds: plan.bounds,
      rotation: plan.rotation ?? 0,
    };
    if (ownPlans.some((other) => isSameFloor(other.floor, floor))) {
      throw refuse('this floor already has a plan');
    }
    ownPlans.push({ floor, image: await asPng(bytes, plan.image) });
  }
  return ownPlans;
}

/** The drawn floors and images, with the faculty's own in place of those that they replace. */
export function withOwnPlans(drawn, ownPlans) {
  const kept = drawn.floors.filter(
    (floor) => !ownPlans.some((own) => isSameFloor(own.floor, floor)),
  );
  const plans = [
    ...kept.map((floor) => ({ floor, image: drawn.images.get(floor.planImage) })),
    ...ownPlans,
  ];
  return {
    floors: plans.map(({ floor }) => floor),
    images: new Map(plans.map(({ floor, image }) => [floor.planImage, image])),
  };
}
