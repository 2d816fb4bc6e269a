import { useMemo } from 'react';
import { buildingById, useCampus } from '../store/campusStore.js';
import { roomsZoomOf } from './scene/camera.js';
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
import { collection, lngLatOf } from './scene/geojson.js';
import { roomIcons } from './scene/roomIcons.js';
import {
  chosenName,
  floorChangeMarkers,
  isNameMisplaced,
  markerAt,
  pinAt,
  positionDot,
  routeLines,
} from './scene/routeFeatures.js';

const NONE = [];
const NO_GROUND = collection(NONE);
const ICON_ZOOM_STEP = 0.25;

// The chosen place's name is among the markers.
const without = (places, chosen) => places.filter((place) => place !== chosen);

function useCampusSources(language, floor, selectedPlace, { zoom, bearing }) {
  const campus = useCampus((state) => state.campus);
  const { places, buildings } = campus;
  const focused = buildingById.get(floor?.buildingId);
  const open = focused && zoom >= roomsZoomOf(focused) ? focused : null;
  const chosenBuilding = buildingById.get(selectedPlace?.buildingId);
  const namedByMarker =
    selectedPlace?.type === 'building' && chosenBuilding !== focused ? chosenBuilding : null;
  const iconZoom = Math.floor(zoom / ICON_ZOOM_STEP) * ICON_ZOOM_STEP;

  const anchors = useMemo(() => buildingAnchors(buildings), [buildings]);
  const rooms = useMemo(() => (open ? roomsOn(places, floor) : NONE), [places, floor, open]);
  const otherRooms = useMemo(() => without(rooms, selectedPlace), [rooms, selectedPlace]);
  const outdoors = useMemo(() => outdoorPlaces(places), [places]);
  const plan = useMemo(() => planOf(campus, floor), [campus, floor]);

  const sources = {
    ground: campus.ground ?? NO_GROUND,
    buildings: useMemo(() => buildingOutlines(buildings), [buildings]),
    focus: useMemo(() => buildingOutlines(focused ? [focused] : NONE), [focused]),
    buildingLabels: useMemo(() => {
      const named = anchors.filter(
        ({ building }) => ![open?.id, namedByMarker?.id].includes(building.id),
      );
      return buildingLabels(named, language);
    }, [anchors, language, open, namedByMarker]),
    roomLabels: useMemo(() => roomLabels(otherRooms, language), [otherRooms, language]),
    roomIcons: useMemo(
      () => roomIcons(otherRooms, { zoom: iconZoom, bearing }),
      [otherRooms, iconZoom, bearing],
    ),
    outdoorLabels: useMemo(
      () => outdoorLabels(without(outdoors, selectedPlace), language),
      [outdoors, selectedPlace, language],
    ),
    selection: useMemo(
      () => selectedOutline(selectedPlace, chosenBuilding, floor),
      [selectedPlace, chosenBuilding, floor],
    ),
  };
  return { sources, plan, tappable: { rooms, openBuildingId: open?.id, outdoors, buildings } };
}

function useJourneySources({ language, route, stepNodeId, position }, floor, selectedPlace) {
  const nodeById = useCampus((state) => state.nodeById);
  const { nodeIds, steps, approach } = route ?? {};
  const { lng, lat, accuracyM, level, headingDeg } = position ?? {};
  const nodes = useMemo(() => nodeIds?.map((id) => nodeById.get(id)) ?? NONE, [nodeIds, nodeById]);
  const door = nodes[nodes.length - 1] ?? nodeById.get(selectedPlace?.doorNodeId);
  const lines = useMemo(() => routeLines(nodes, approach, floor), [nodes, approach, floor]);

  const sources = {
    route: lines,
    routeArrows: lines,
    markers: useMemo(() => {
      const start = approach ? { lng: approach[0], lat: approach[1] } : nodes[0];
      const isNamed = selectedPlace && !isNameMisplaced(selectedPlace, floor);
      return collection([
        ...(start ? [markerAt('start', start, floor)] : []),
        ...floorChangeMarkers(steps ?? NONE, { nodeById, buildingById }, floor, language),
        ...(door ? [pinAt(door, floor)] : []),
        ...(isNamed ? [chosenName(selectedPlace, floor, language)] : []),
      ]);
    }, [nodes, steps, approach, nodeById, door, selectedPlace, floor, language]),
    step: useMemo(
      () => collection(stepNodeId ? [markerAt('step', nodeById.get(stepNodeId), floor)] : []),
      [stepNodeId, nodeById, floor],
    ),
    position: useMemo(
      () => positionDot({ lng, lat, accuracyM, level, headingDeg }, floor),
      [lng, lat, accuracyM, level, headingDeg, floor],
    ),
  };
  return {
    sources,
    pin: selectedPlace && door && { placeId: selectedPlace.id, door: lngLatOf(door) },
  };
}

/**
 * Turns the map's props and its `view`, a zoom and a bearing, into the data of each source in the style, and the plan to show. A
 * source keeps its identity until its content changes, which is how a view knows what to send.
 */
export function useScene(props, view) {
  const { buildingId, level } = props.floor ?? {};
  const floor = useMemo(() => (buildingId ? { buildingId, level } : null), [buildingId, level]);
  const selectedPlace = useCampus((state) => state.placeById.get(props.selectedPlaceId));
  const { sources, plan, tappable } = useCampusSources(props.language, floor, selectedPlace, view);
  const journey = useJourneySources(props, floor, selectedPlace);
  return {
    sources: { ...sources, ...journey.sources },
    plan,
    tappable: { ...tappable, pin: journey.pin },
  };
}
