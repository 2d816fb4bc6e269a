import { useMemo, useState } from 'react';
import { overview } from '../data/campus.js';
import { useCampus } from '../store/campusStore.js';
import {
  buildingAnchors,
  buildingLabels,
  buildingOutlines,
  outdoorLabels,
  outdoorPlaces,
  roomLabels,
  roomsOn,
  selectedOutline,
} from './scene/campusFeatures.js';
import { planOf } from './scene/floors.js';
import { collection } from './scene/geojson.js';
import {
  markerAt,
  chosenName,
  floorChangeMarkers,
  pinAt,
  positionDot,
  routeLines,
} from './scene/routeFeatures.js';

const NONE = [];

// The chosen place's name is among the markers.
const without = (places, chosen) => places.filter((place) => place !== chosen);

function useCampusSources(language, floor, selectedPlace) {
  const places = useCampus((state) => state.campus?.places ?? NONE);
  const [{ anchors, ...fixed }] = useState(() => ({
    ground: overview.ground ?? collection(NONE),
    buildings: buildingOutlines(overview.buildings),
    anchors: buildingAnchors(overview.buildings),
  }));
  const rooms = useMemo(() => roomsOn(places, floor), [places, floor]);
  const outdoors = useMemo(() => outdoorPlaces(places), [places]);
  const plan = useMemo(() => planOf(overview, floor), [floor]);
  const focusedId = floor?.buildingId;
  const planBuildingId = plan && focusedId;

  const sources = {
    ...fixed,
    focus: useMemo(
      () => buildingOutlines(overview.buildings.filter(({ id }) => id === focusedId)),
      [focusedId],
    ),
    buildingLabels: useMemo(
      () => buildingLabels(anchors, language, planBuildingId),
      [anchors, language, planBuildingId],
    ),
    roomLabels: useMemo(
      () => roomLabels(without(rooms, selectedPlace), language),
      [rooms, selectedPlace, language],
    ),
    outdoorLabels: useMemo(
      () => outdoorLabels(without(outdoors, selectedPlace), language),
      [outdoors, selectedPlace, language],
    ),
    selection: useMemo(() => selectedOutline(selectedPlace, floor), [selectedPlace, floor]),
  };
  return { sources, plan, tappable: { rooms, outdoors, buildings: overview.buildings } };
}

function useJourneySources({ language, route, stepNodeId, position }, floor, selectedPlace) {
  const nodeById = useCampus((state) => state.nodeById);
  const { nodeIds, steps, approach } = route ?? {};
  const { lng, lat, accuracyM, level } = position ?? {};
  const nodes = useMemo(() => nodeIds?.map((id) => nodeById.get(id)) ?? NONE, [nodeIds, nodeById]);

  return {
    route: useMemo(() => routeLines(nodes, approach, floor), [nodes, approach, floor]),
    markers: useMemo(() => {
      const start = approach ? { lng: approach[0], lat: approach[1] } : nodes[0];
      const door = nodes[nodes.length - 1] ?? nodeById.get(selectedPlace?.doorNodeId);
      return collection([
        ...(start ? [markerAt('start', start, floor)] : []),
        ...floorChangeMarkers(steps ?? NONE, nodeById, floor, language),
        ...(door ? [pinAt(door, floor)] : []),
        ...(selectedPlace ? [chosenName(selectedPlace, floor, language)] : []),
      ]);
    }, [nodes, steps, approach, nodeById, selectedPlace, floor, language]),
    step: useMemo(
      () => collection(stepNodeId ? [markerAt('step', nodeById.get(stepNodeId), floor)] : []),
      [stepNodeId, nodeById, floor],
    ),
    position: useMemo(
      () => positionDot({ lng, lat, accuracyM, level }, floor),
      [lng, lat, accuracyM, level, floor],
    ),
  };
}

/**
 * Turns the map's props into the data of each source in the style, and the plan to show. A source
 * keeps its identity until its content changes, which is how a view knows what to send.
 */
export function useScene(props) {
  const { buildingId, level } = props.floor ?? {};
  const floor = useMemo(() => (buildingId ? { buildingId, level } : null), [buildingId, level]);
  const selectedPlace = useCampus((state) => state.placeById.get(props.selectedPlaceId));
  const { sources, plan, tappable } = useCampusSources(props.language, floor, selectedPlace);
  const journeySources = useJourneySources(props, floor, selectedPlace);
  return { sources: { ...sources, ...journeySources }, plan, tappable };
}
