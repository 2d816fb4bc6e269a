import { overview } from '../data/campus.js';
import { floorOf } from '../utils/floors.js';
import { haversineM } from '../utils/geo.js';
import { useCampus } from './campusStore.js';
import { useJourney } from './journeyStore.js';
import {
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
const FEW_PACES_M = 5;

function pointsOf(nodeIds) {
  const { nodeById } = useCampus.getState();
  return nodeIds.map((id) => nodeById.get(id)).map(({ lng, lat }) => [lng, lat]);
}

function show(floor, points) {
  showFloor(floor);
  framePoints(points, floor ? ZOOM.indoors : ZOOM.outdoors);
}

/** The whole route, on the destination's floor; or the destination alone while there is none. */
export function showWholeRoute() {
  const { route, approach, destPlaceId } = useJourney.getState();
  const destination = useCampus.getState().placeById.get(destPlaceId);
  const points = [destination.centroid, ...pointsOf(route?.nodeIds ?? [])];
  show(floorOf(destination), approach ? [approach, ...points] : points);
}

/** The walk after a step, and after the next one too where it is only a few paces. */
function legOf(index) {
  const { steps, nodeIds } = useJourney.getState().route;
  const reach = (steps[index].walkM ?? 0) < FEW_PACES_M ? 2 : 1;
  const end = steps[Math.min(index + reach, steps.length - 1)].pathIndex;
  return pointsOf(nodeIds.slice(steps[index].pathIndex, end + 1));
}

/** Notes that a walker has turned the map to something else, so that it stops following them. */
export function lookAway() {
  if (useJourney.getState().navState === 'navigating') noteUserMove();
}

/** One step and the walk after it. */
export function showStep(index) {
  show(floorOf(useJourney.getState().route.steps[index]), legOf(index));
  lookAway();
}

/** The step on the card, with the walker too while GPS is leading to it. */
export function followWalker() {
  const { stepIndex, shownFloor, position, liveDistanceM } = useJourney.getState();
  const leg = legOf(stepIndex);
  show(shownFloor, liveDistanceM === null ? leg : [[position.lng, position.lat], leg[0]]);
}

/** Where the walker is, unless that is off the map. */
export function showPosition() {
  const { position } = useJourney.getState();
  const isNearby = overview.buildings
    .flatMap(({ outline }) => outline.coordinates[0])
    .some(([lng, lat]) => haversineM(lng, lat, position.lng, position.lat) < NEARBY_M);
  if (isNearby || position.source !== 'gps')
    show(floorOf(position), [[position.lng, position.lat]]);
  else showToast('farFromCampus');
}

/** What Map Home opens on: the selected place, else the last scan or arrival, else the campus. */
export function showHome() {
  const place = useCampus.getState().placeById.get(useMapView.getState().selectedPlaceId);
  if (place) selectPlace(place);
  else if (useJourney.getState().position.nodeId) showPosition();
  else showWholeCampus();
}
