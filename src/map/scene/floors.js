import { localPlane } from '../../utils/geo.js';

const isOnFloor = (located, floor) =>
  floor != null && located.buildingId === floor.buildingId && located.level === floor.level;

/** Whether a place is a room of the floor shown. A building is none, nor a room that nobody has drawn. */
export const isOnPlan = (place, floor) =>
  isOnFloor(place, floor) && place.type !== 'building' && !place.undrawn;

/** Whether something indoors lies above or below the floor that is shown. */
export const isOnOtherLevel = (level, floor) =>
  floor != null && level != null && level !== floor.level;

/** The plan's corners on the ground, from its top left clockwise. */
function planCorners({ bounds, rotation }) {
  const middle = (axis) => bounds.reduce((sum, corner) => sum + corner[axis], 0) / bounds.length;
  const plane = localPlane(middle(0), middle(1));
  const radians = ((rotation ?? 0) * Math.PI) / 180;
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  return bounds.map((corner) => {
    const [x, y] = plane.toMetres(...corner);
    return plane.toLngLat(x * cos + y * sin, y * cos - x * sin);
  });
}

/** The image of the shown floor and where it lies, or null where the floor has none. */
export function planOf({ floors }, floor) {
  const record = floors.find((candidate) => isOnFloor(candidate, floor));
  return record?.planImage ? { image: record.planImage, corners: planCorners(record) } : null;
}
