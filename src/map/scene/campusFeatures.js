import polylabel from 'polylabel';
import { nameOf } from '../../i18n/names.js';
import { localPlane } from '../../utils/geo.js';
import { NAME_ZOOMS } from '../style/constants.js';
import { extentOf, zoomToSpan } from './camera.js';
import { isOnFloor } from './floors.js';
import { collection, feature, point } from './geojson.js';
import { labelLines, labelSize, labelText } from './labelText.js';

const ICON_TYPES = ['prayer', 'food', 'library', 'clinic', 'gate'];
const ICON_HEIGHT = 26;
const ROOM_WITHOUT_OUTLINE = { widthM: 5, heightM: 5 };

export const buildingOutlines = (buildings) =>
  collection(buildings.map((building) => feature(building.outline)));

/** The spot deepest inside each building, which its centre is not when it has a courtyard. */
export const buildingAnchors = (buildings) =>
  buildings.map((building) => {
    const rings = building.outline.coordinates;
    const { center, widthM, heightM } = extentOf(rings[0]);
    const plane = localPlane(...center);
    const [x, y] = polylabel(rings.map((ring) => ring.map((corner) => plane.toMetres(...corner))));
    return { building, lngLat: plane.toLngLat(x, y), rank: -widthM * heightM };
  });

export const buildingLabels = (anchors, language, planBuildingId) =>
  collection(
    anchors.map(({ building, lngLat, rank }) =>
      point(lngLat, {
        name: labelText(labelLines(nameOf(building, language))),
        code: building.code ? labelText([building.code]) : '',
        rank,
        planShown: building.id === planBuildingId,
      }),
    ),
  );

function iconOf({ type, audience, wheelchair }) {
  if (type === 'toilets') return audience ?? (wheelchair ? 'wheelchair' : 'toilets');
  return ICON_TYPES.includes(type) ? type : null;
}

function roomLabel(place, language) {
  const icon = iconOf(place);
  const lines = labelLines(nameOf(place, language), icon ? '' : place.code);
  const [width, height] = labelSize(lines);
  const { widthM, heightM } = place.outline
    ? extentOf(place.outline.coordinates[0])
    : ROOM_WITHOUT_OUTLINE;
  const lat = place.centroid[1];
  const fitZoom = Math.max(
    zoomToSpan(lat, widthM, width),
    zoomToSpan(lat, heightM, height + (icon ? ICON_HEIGHT : 0)),
  );
  return point(place.centroid, {
    id: place.id,
    name: labelText(lines),
    code: place.code ? labelText([place.code]) : '',
    nameZoom: NAME_ZOOMS.find((zoom) => zoom >= fitZoom) ?? NAME_ZOOMS[NAME_ZOOMS.length - 1],
    rank: -widthM * heightM,
    ...(icon && { icon }),
  });
}

/** The places that a floor's plan shows. A building that is itself a place has its own label. */
export const roomsOn = (places, floor) =>
  places.filter((place) => isOnFloor(place, floor) && place.type !== 'building');

export const outdoorPlaces = (places) =>
  places.filter((place) => place.buildingId == null && place.type !== 'building');

export const roomLabels = (rooms, language) =>
  collection(rooms.map((place) => roomLabel(place, language)));

export const outdoorLabels = (places, language) =>
  collection(
    places.map((place) =>
      point(place.centroid, {
        id: place.id,
        name: labelText(labelLines(nameOf(place, language))),
        icon: iconOf(place) ?? 'place',
      }),
    ),
  );

/** The chosen place's outline, while it is outdoors or its floor is shown. */
export function selectedOutline(place, floor) {
  const isVisible = place?.outline && (place.buildingId == null || isOnFloor(place, floor));
  return collection(isVisible ? [feature(place.outline)] : []);
}
