import { floorName, nameOf } from '../../i18n/names.js';
import { MAX_ZOOM } from '../style/constants.js';
import { isOnOtherLevel, isOnPlan } from './floors.js';
import { collection, feature, lngLatOf, point } from './geojson.js';
import { labelLines, labelText } from './labelText.js';
import { metresPerPixel } from './screen.js';

/** Whether the way between two nodes is out of sight: indoors, and not on the level shown. */
function isElsewhere(from, to, floor) {
  if (from.level == null || to.level == null) return false;
  return from.level !== floor?.level && to.level !== floor?.level;
}

/** The route as lines that are either on the floor shown or `elsewhere`. */
export function routeLines(nodes, approach, floor) {
  const stops = approach ? [{ lng: approach[0], lat: approach[1] }, ...nodes] : nodes;
  const lines = [];
  for (let index = 1; index < stops.length; index++) {
    const [from, to] = [stops[index - 1], stops[index]];
    const elsewhere = isElsewhere(from, to, floor);
    if (lines[lines.length - 1]?.properties.elsewhere !== elsewhere) {
      lines.push(feature({ type: 'LineString', coordinates: [lngLatOf(from)] }, { elsewhere }));
    }
    lines[lines.length - 1].geometry.coordinates.push(lngLatOf(to));
  }
  return collection(lines);
}

function floorChangeIcon({ kind, vertical }) {
  if (kind === 'takeElevator') return 'lift';
  if (kind !== 'takeStairs') return 'ramp';
  return vertical === 'down' ? 'stairsDown' : 'stairsUp';
}

/** A marker, naming the floor reached, at each step that leads to another floor. */
export function floorChangeMarkers(steps, { nodeById, buildingById }, floor, language) {
  return steps.flatMap((step) => {
    const node = nodeById.get(step.nodeId);
    if (node.level == null || step.level == null || step.level === node.level) return [];
    return point(lngLatOf(node), {
      kind: 'floorChange',
      icon: floorChangeIcon(step),
      name: labelText([floorName(step.level, language, buildingById.get(step.buildingId))]),
      elsewhere: isOnOtherLevel(node.level, floor) && isOnOtherLevel(step.level, floor),
    });
  });
}

/** A marker of `kind` at a node or a position. */
export const markerAt = (kind, located, floor, properties) =>
  point(lngLatOf(located), {
    kind,
    elsewhere: isOnOtherLevel(located.level, floor),
    ...properties,
  });

export const pinAt = (door, floor) => markerAt('pin', door, floor);

/** Whether the chosen place's name would be printed on a plan that it is no room of. */
export const isNameMisplaced = (place, floor) =>
  floor != null && floor.buildingId === place.buildingId && !isOnPlan(place, floor);

/** The chosen place's name, which shows at every zoom. */
export function chosenName(place, floor, language) {
  const [lng, lat] = place.centroid;
  const name = labelText(labelLines(nameOf(place, language)));
  return markerAt('chosenName', { lng, lat, level: place.level }, floor, { name });
}

export function positionDot(position, floor) {
  if (position?.lng == null) return collection([]);
  const radiusAtMaxZoom = (position.accuracyM ?? 0) / metresPerPixel(position.lat, MAX_ZOOM);
  const { headingDeg } = position;
  const properties = { radiusAtMaxZoom, ...(headingDeg != null && { headingDeg }) };
  return collection([markerAt('position', position, floor, properties)]);
}
