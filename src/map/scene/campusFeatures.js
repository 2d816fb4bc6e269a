import polylabel from 'polylabel';
import { nameOf } from '../../i18n/names.js';
import { typeKindOf } from '../../services/campus/placeKinds.js';
import { localPlane } from '../../utils/geo.js';
import { signedArea } from '../../utils/rings.js';
import { BADGE_SIZE, NAME_ZOOMS } from '../style/constants.js';
import { extentOf } from './camera.js';
import { isOnPlan } from './floors.js';
import { collection, feature, point } from './geojson.js';
import { labelLines, labelSize, labelText, lineChoices, shortBuildingName } from './labelText.js';
import { zoomToSpan } from './screen.js';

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

export const buildingLabels = (anchors, language) =>
  collection(
    anchors.map(({ building, lngLat, rank }) => {
      const name = nameOf(building, language);
      return point(lngLat, {
        name: labelText(labelLines(name)),
        shortName: labelText(labelLines(shortBuildingName(name))),
        code: building.code ? labelText([building.code]) : '',
        rank,
        kind: building.floors.length > 0 ? 'planned' : 'outline',
      });
    }),
  );

/** The image that marks a place, if its kind has one. */
export function iconOf(place) {
  const { type, audience, wheelchair } = place;
  if (type === 'toilets') return audience ?? (wheelchair ? 'wheelchair' : type);
  return typeKindOf(place).hasMapIcon ? type : null;
}

/** The space that a room has for text: its box, less what a slanting or bent room leaves empty. */
function spaceIn({ outline }) {
  if (!outline) return ROOM_WITHOUT_OUTLINE;
  const [wall] = outline.coordinates;
  const { center, widthM, heightM } = extentOf(wall);
  const plane = localPlane(...center);
  const corners = wall.map((corner) => plane.toMetres(...corner));
  const share = Math.sqrt(Math.abs(signedArea(corners)) / (widthM * heightM)) || 0;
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
      zoomToSpan(lat, heightM, height + (icon ? BADGE_SIZE : 0)),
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

export const roomsOn = (places, floor) => places.filter((place) => isOnPlan(place, floor));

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

/** The chosen place's outline while it is in sight, or its building's while no plan of that is open. */
export function selectedOutline(place, building, floor) {
  const isInSight = place && (!building || isOnPlan(place, floor));
  const isClosed = building && building.id !== floor?.buildingId;
  const outline = (isInSight && place.outline) || (isClosed && building.outline);
  return collection(outline ? [feature(outline)] : []);
}
