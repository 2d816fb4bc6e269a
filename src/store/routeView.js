import { floorOfStep, stepView } from '../services/guidance/stepView.js';
import { isRunning } from '../services/guidance/whereabouts.js';
import { floorOf } from '../utils/floors.js';
import { haversineM } from '../utils/geo.js';
import { buildingById, useCampus } from './campusStore.js';
import { useJourney } from './journeyStore.js';
import {
  faceWay,
  floorShowing,
  framePoints,
  noteUserMove,
  selectPlace,
  showFloor,
  showWholeCampus,
  useMapView,
  ZOOM,
} from './mapViewStore.js';
import { showToast } from './toastStore.js';

// Moves the map to the parts of a journey.

const NEARBY_M = 500;

function pointsOf(nodeIds) {
  const { nodeById } = useCampus.getState();
  return nodeIds.map((id) => nodeById.get(id)).map(({ lng, lat }) => [lng, lat]);
}

function show(floor, points, outdoorZoom = ZOOM.outdoors) {
  showFloor(floor);
  framePoints(points, floor ? ZOOM.indoors : outdoorZoom);
}

/** The whole route, on the destination's floor; or the destination alone while there is none. */
export function showWholeRoute() {
  const { route, approach, destPlaceId } = useJourney.getState();
  const destination = useCampus.getState().placeById.get(destPlaceId);
  const points = [destination.centroid, ...pointsOf(route?.nodeIds ?? [])];
  show(floorShowing(destination), approach ? [approach, ...points] : points);
}

/** Frames a step and, while the route runs, turns the map to its way. */
function frameStep(floor, index, coming) {
  const journey = useJourney.getState();
  const { points, wayDeg } = stepView(journey.route, useCampus.getState().nodeById, index, coming);
  if (isRunning(journey)) faceWay(wayDeg ?? useMapView.getState().wayDeg ?? 0);
  show(floor, points);
}

/** Notes that a walker has turned the map to something else, so that it stops following them. */
export function lookAway() {
  if (useJourney.getState().navState === 'navigating') noteUserMove();
}

/** One step and the walk after it. */
export function showStep(index) {
  frameStep(floorOfStep(useJourney.getState().route, useCampus.getState().nodeById, index), index);
  lookAway();
}

/** The step on the card, with the walker too while GPS is leading to it, or alone if they cannot go on. */
export function followWalker() {
  const { stepIndex, shownFloor, position, liveDistanceM, setback } = useJourney.getState();
  if (setback && position.source !== 'none') show(shownFloor, [[position.lng, position.lat]]);
  else frameStep(shownFloor, stepIndex, liveDistanceM !== null && { position, liveDistanceM });
}

/** Where the walker is, outdoors with the buildings around them, unless that is off the map. */
export function showPosition() {
  const { position } = useJourney.getState();
  const isNearby = [...buildingById.values()]
    .flatMap(({ outline }) => outline.coordinates[0])
    .some(([lng, lat]) => haversineM(lng, lat, position.lng, position.lat) < NEARBY_M);
  if (isNearby || position.source !== 'gps')
    show(floorOf(position), [[position.lng, position.lat]], ZOOM.surroundings);
  else showToast('farFromCampus');
}

/** What Map Home opens on: the selected place, else the last scan or arrival, else the campus. */
export function showHome() {
  const place = useCampus.getState().placeById.get(useMapView.getState().selectedPlaceId);
  if (place) selectPlace(place);
  else if (useJourney.getState().position.nodeId) showPosition();
  else showWholeCampus();
}
