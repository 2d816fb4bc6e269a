import { create } from 'zustand';
import { NOTHING_COVERED } from '../utils/covered.js';
import { floorOf } from '../utils/floors.js';
import { buildingById, useCampus } from './campusStore.js';

export const ZOOM = { surroundings: 16.8, outdoors: 18.5, indoors: 19.5 };

/** What the user is looking at on the map. */
export const useMapView = create(() => ({
  floor: null,
  selectedPlaceId: null,
  // The points to keep in view. With none, the map frames the whole campus.
  frame: { points: [], maxZoom: ZOOM.outdoors },
  // The compass direction that the walker is going in, while a route runs.
  wayDeg: null,
  isNorthUp: false,
  // What the panels and controls cover, and the height under them that the view's logo needs.
  covered: NOTHING_COVERED,
  logoHeight: 0,
  // Counts requests to move the camera, so that asking twice for one view moves it twice.
  cameraKey: 0,
  movedByUser: false,
  failed: false,
}));

const { setState } = useMapView;

export function framePoints(points, maxZoom = ZOOM.indoors) {
  setState(({ cameraKey }) => ({
    frame: { points, maxZoom },
    cameraKey: cameraKey + 1,
    movedByUser: false,
  }));
}

/** Changes what the frame is fitted to, and fits it again unless the user has moved the map. */
function refit(changes) {
  setState(({ cameraKey, movedByUser }) => ({
    ...changes,
    cameraKey: movedByUser ? cameraKey : cameraKey + 1,
  }));
}

export const setCovered = (covered) => refit({ covered });

export const setLogoHeight = (logoHeight) => setState({ logoHeight });

/** The compass direction at the top of the map. */
export const bearingOf = ({ wayDeg, isNorthUp }) => (isNorthUp ? 0 : (wayDeg ?? 0));

export const toggleNorthUp = () => refit({ isNorthUp: !useMapView.getState().isNorthUp });

export const faceWay = (wayDeg) => setState({ wayDeg });

/** Opens a floor, or closes the open one if this is none that its building has a plan of. */
export function showFloor(floor) {
  const hasPlan = floor && buildingById.get(floor.buildingId).floors.includes(floor.level);
  setState({ floor: hasPlan ? floor : null });
}

/** The floor that shows a place; null outdoors, and for a room that nobody has drawn. */
export const floorShowing = (place) => (place.undrawn ? null : floorOf(place));

/** The points that frame a place. One that is, or is somewhere in, a building takes its outline. */
function pointsAround(place) {
  const isWholeBuilding = place.undrawn || place.type === 'building';
  const { outline } = (isWholeBuilding && buildingById.get(place.buildingId)) || place;
  const { lng, lat } = useCampus.getState().nodeById.get(place.doorNodeId);
  return [[lng, lat], ...(outline?.coordinates[0] ?? [place.centroid])];
}

/** Opens a building at the floor now shown, or at the nearest one that it has. */
export function focusBuilding(building) {
  const wanted = useMapView.getState().floor?.level ?? 0;
  const [level] = [...building.floors].sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));
  showFloor(floorOf({ buildingId: building.id, level }));
  framePoints(building.outline.coordinates[0]);
}

export function selectPlace(place) {
  setState({ selectedPlaceId: place.id });
  showFloor(floorShowing(place));
  framePoints(pointsAround(place));
}

export const clearSelection = () => setState({ selectedPlaceId: null });

export function showWholeCampus() {
  setState({ selectedPlaceId: null, floor: null });
  framePoints([], ZOOM.outdoors);
}

// Mapbox reports each frame of a gesture.
export const noteUserMove = () =>
  setState((view) => (view.movedByUser ? view : { movedByUser: true }));

export const noteMapFailure = () => setState({ failed: true });
