import { create } from 'zustand';
import { floorOf } from '../utils/floors.js';

export const ZOOM = { outdoors: 18.5, indoors: 19.5 };

/** What the user is looking at on the map. */
export const useMapView = create(() => ({
  floor: null,
  selectedPlaceId: null,
  // The points to keep in view. With none, the map frames the whole campus.
  frame: { points: [], maxZoom: ZOOM.outdoors },
  // How much of the map the panels above and below it cover.
  covered: { top: 0, bottom: 0 },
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

export function setCovered(top, bottom) {
  setState(({ cameraKey, movedByUser }) => ({
    covered: { top, bottom },
    cameraKey: movedByUser ? cameraKey : cameraKey + 1,
  }));
}

export const showFloor = (floor) => setState({ floor });

/** Opens a building at the floor now shown, or at the nearest one that it has. */
export function focusBuilding(building) {
  const wanted = useMapView.getState().floor?.level ?? 0;
  const [level] = [...building.floors].sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));
  showFloor(floorOf({ buildingId: building.id, level }));
  framePoints(building.outline.coordinates[0]);
}

export function selectPlace(place) {
  setState({ selectedPlaceId: place.id, floor: floorOf(place) });
  framePoints(place.outline?.coordinates[0] ?? [place.centroid]);
}

export const clearSelection = () => setState({ selectedPlaceId: null });

export function showWholeCampus() {
  setState({ selectedPlaceId: null, floor: null });
  framePoints([], ZOOM.outdoors);
}

export const noteUserMove = () => setState({ movedByUser: true });

export const noteMapFailure = () => setState({ failed: true });
