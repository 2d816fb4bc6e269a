import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import { neighboursOf } from '../graph/Graph.js';
import { createBuildingFinder, isKnownByName } from '../layout/buildings.js';
import { isOutOfUse, passageOf } from '../tags/passage.js';
import { isNamed, namesOf, typeOf } from '../tags/placeKinds.js';
import { groundKindOf, isSite } from '../tags/roles.js';
import { arrivalAt } from './indoorPoints.js';

const GATES = ['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'entrance', 'turnstile'];
const GATE_REACH_M = 5;
const PLACE_REACH_M = 40;
const BUS_STOP_WALK_M = 300;

const mainFirst = (entrances) => {
  const rank = ({ feature, node }) =>
    (feature.tags.entrance === 'main' ? 0 : 2) + (node.stepped ? 1 : 0);
  const drawn = entrances.filter(({ isGuessed }) => !isGuessed);
  return (drawn.length ? drawn : entrances).toSorted((a, b) => rank(a) - rank(b));
};

/** A building is a place too, reached at any of its entrances. */
export const buildingDrafts = (entrancesByBuilding) =>
  [...entrancesByBuilding].map(([building, entrances]) => {
    const doors = mainFirst(entrances).map(({ node }) => node);
    return {
      tags: building.tags,
      type: 'building',
      at: building.at,
      building,
      storey: doors[0].storey,
      doors,
    };
  });

/** A building that is closed, or that others hem in, is still found by its name, with no route to it. */
export const closedBuildingDrafts = (graph, buildings, entrancesByBuilding) =>
  buildings
    .filter((building) => isKnownByName(building.tags) && !entrancesByBuilding.has(building))
    .map((building) => {
      const { tags, at } = building;
      const storey = { level: 0, floor: 0 };
      const doors = [graph.pin(graph.addNode(at, { building, storey }))];
      const lack = isOutOfUse(tags) ? 'closedBuilding' : 'enclosedBuilding';
      return { tags, type: 'building', at, building, storey, doors, lack };
    });

/** With no gate on the map, routes from outside start in front of the main entrances. */
function entranceDrafts(graph, entrancesByBuilding) {
  const all = [...entrancesByBuilding];
  const having = (isWanted) => all.filter(([, entrances]) => entrances.some(isWanted));
  const largest = all.toSorted(([a], [b]) => b.areaM2 - a.areaM2).slice(0, 1);
  const options = [having(({ door }) => door), having(({ isGuessed }) => !isGuessed), largest];
  return (options.find(({ length }) => length) ?? []).map(([building, entrances]) => {
    const { node } = mainFirst(entrances)[0];
    const outside = minBy(neighboursOf(node), (next) => Number(Boolean(next.storey)));
    return {
      tags: {},
      type: 'gate',
      entranceOf: building,
      at: outside.at,
      doors: [graph.pin(outside)],
    };
  });
}

/** Gates, bus stops, and the named gardens, squares, cafés and car parks of the campus. */
export function outdoorDrafts(graph, features, { layout, entrancesOf, stopNear, notes }) {
  const { buildings, isOnCampus } = layout;
  const ownAt = createBuildingFinder(buildings.own);
  const anyAt = createBuildingFinder(buildings.enclosed);
  const named = features.filter(
    ({ tags, at, role }) =>
      ['gate', 'door', 'spot', 'ground'].includes(role) &&
      isNamed(tags) &&
      passageOf(tags).access === 'public' &&
      !isSite(tags) &&
      tags.indoor !== 'room' &&
      !anyAt(at),
  );
  const draftOf = (alike, reachM, type) => {
    const doors = uniq(
      alike.flatMap(({ at, tags }) => {
        const stop = stopNear(at, reachM);
        // A gate is on the way itself, which has its passage already.
        return stop && type !== 'gate' ? arrivalAt(graph, stop, tags) : (stop ?? []);
      }),
    );
    if (!doors.length) notes.add('strayPlace', alike[0]);
    const [{ tags, at, role, sourceId }] = alike;
    const isSquare = role === 'ground' && groundKindOf(tags) === 'square';
    return doors.length ? [{ tags, type, at, sourceId, doors, isSquare }] : [];
  };

  const isGate = ({ role, tags, at }) =>
    GATES.includes(tags.barrier) || (role === 'door' && tags.entrance && !anyAt(at, 2));
  const gates = named.filter(isGate).flatMap((gate) => draftOf([gate], GATE_REACH_M, 'gate'));
  const isBusStop = ({ tags }) => typeOf(tags) === 'busStop';
  const nearStops = named.filter((stop) => isBusStop(stop) && ownAt(stop.at, BUS_STOP_WALK_M));

  const others = named.filter(
    (each) => ['spot', 'ground'].includes(each.role) && !isBusStop(each) && isOnCampus(each.at),
  );
  // A bus stop stands on both sides of its road, and a sports ground has several courts.
  const namesakes = groupBy([...nearStops, ...others], ({ tags }) =>
    JSON.stringify([namesOf(tags), typeOf(tags)]),
  );
  return [
    ...(gates.length ? gates : entranceDrafts(graph, entrancesOf)),
    ...[...namesakes.values()].flatMap((alike) =>
      draftOf(alike, PLACE_REACH_M, typeOf(alike[0].tags) ?? 'outdoors'),
    ),
  ];
}
