import polylabel from 'polylabel';
import { nameOf } from '../../i18n/names.js';
import { localPlane } from '../../utils/geo.js';
import { NAME_ZOOMS } from '../style/constants.js';
import { extentOf, zoomToSpan } from './camera.js';
import { isOnFloor } from './floors.js';
import { collection, feature, point } from './geojson.js';
import { labelLines, labelSize, labelText, lineChoices } from './labelText.js';

const ICON_TYPES = ['prayer', 'food', 'library', 'clinic', 'gate', 'parking', 'busStop', 'atm'];
const ICON_HEIGHT = 26;
const LAST_NAME_ZOOM = Math.max(...NAME_ZOOMS);
const LONGEST_NAME_UNDER_ICON = 32;
const ANCHOR_PRECISION_M = 2;
const ROOM_WITHOUT_OUTLINE = { widthM: 5, heightM: 5 };

export const buildingOutlines = (buildings) =>
  collection(buildings.map((building) => feature(building.outline)));

/** A spot well inside each building's outer wall. The centre of an L or an arc is not one. */
export const buildingAnchors = (buildings) =>
  buildings.map((building) => {
    const [wall] = building.outline.coordinates;
    const { center, widthM, heightM } = extentOf(wall);
    const plane = localPlane(...center);
    const [x, y] = polylabel([wall.map((corner) => plane.toMetres(...corner))], ANCHOR_PRECISION_M);
    return { building, lngLat: plane.toLngLat(x, y), rank: -widthM * heightM };
  });

/** 'open' while its plan is shown, and 'outline' if it has no floors to show. */
function buildingKind({ id, floors }, planBuildingId) {
  if (id === planBuildingId) return 'open';
  return floors.length > 0 ? 'closed' : 'outline';
}

export const buildingLabels = (anchors, language, planBuildingId) =>
  collection(
    anchors.map(({ building, lngLat, rank }) =>
      point(lngLat, {
        name: labelText(labelLines(nameOf(building, language))),
        code: building.code ? labelText([building.code]) : '',
        rank,
        kind: buildingKind(building, planBuildingId),
      }),
    ),
  );

function iconOf({ type, audience, wheelchair }) {
  if (type === 'toilets') return audience ?? (wheelchair ? 'wheelchair' : 'toilets');
  return ICON_TYPES.includes(type) ? type : null;
}

/** The space that a room has for text: its box, less what a slanting or bent room leaves empty. */
function spaceIn({ outline }) {
  if (!outline) return ROOM_WITHOUT_OUTLINE;
  const [wall] = outline.coordinates;
  const { center, widthM, heightM } = extentOf(wall);
  const plane = localPlane(...center);
  const corners = wall.map((corner) => plane.toMetres(...corner));
  const twiceArea = corners.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % corners.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  const share = Math.sqrt(Math.abs(twiceArea) / 2 / (widthM * heightM)) || 0;
  return { widthM: widthM * share, heightM: heightM * share };
}

function roomLabel(place, language) {
  const icon = iconOf(place);
  const lat = place.centroid[1];
  const { widthM, heightM } = spaceIn(place);

  const layouts = lineChoices(nameOf(place, language), place.code).map((lines) => {
    const [width, height] = labelSize(lines);
    const fitZoom = Math.max(
      zoomToSpan(lat, widthM, width),
      zoomToSpan(lat, heightM, height + (icon ? ICON_HEIGHT : 0)),
    );
    const nameZoom = NAME_ZOOMS.find((zoom) => zoom >= fitZoom) ?? LAST_NAME_ZOOM;
    return { lines, nameZoom };
  });
  const { lines, nameZoom } = layouts.reduce((best, layout) =>
    layout.nameZoom < best.nameZoom ? layout : best,
  );

  return point(place.centroid, {
    id: place.id,
    name: labelText(lines),
    code: place.code ? labelText([place.code]) : '',
    nameZoom,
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

function outdoorLabel(place, language) {
  const icon = iconOf(place);
  const name = nameOf(place, language);
  const iconSuffices = icon && name.length > LONGEST_NAME_UNDER_ICON;
  return point(place.centroid, {
    id: place.id,
    name: iconSuffices ? '' : labelText(labelLines(name)),
    icon: icon ?? 'place',
  });
}

export const outdoorLabels = (places, language) =>
  collection(places.map((place) => outdoorLabel(place, language)));

/** The chosen place's outline, while it is outdoors or its floor is shown. */
export function selectedOutline(place, floor) {
  const isVisible = place?.outline && (place.buildingId == null || isOnFloor(place, floor));
  return collection(isVisible ? [feature(place.outline)] : []);
}
