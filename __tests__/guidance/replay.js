import { seededRandom } from '../../bench/random.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { localPlane, nearestOnSegment } from '../../src/utils/geo.js';
import { walkerIn } from './walker.js';

const DRIFT_S = 20;
const DROPOUTS_PER_S = 0.01;
const WILD_FIXES_PER_S = 0.005;
const POOR_FIXES_PER_S = 0.03;
const SHORTEST_WALK_M = 40;
const REAL_DEPARTURE_M = 45;
const PASSES_DOOR_M = 25;
const TOO_EARLY_M = 25;
const PATIENCE_S = 60;

const between = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const toward = (a, b, share) => a.map((value, axis) => value + (b[axis] - value) * share);
const distanceToLine = (point, line) =>
  Math.min(...line.map((to, i) => nearestOnSegment(point, line[i - 1] ?? to, to).distance));

/** A receiver whose error drifts, with deviation `noiseM` on each axis. Null in a dropout. */
function receiver(random, noiseM) {
  const normal = () =>
    Math.sqrt(-2 * Math.log(random.between(0, 1))) * Math.cos(random.between(0, 2 * Math.PI));
  const kept = Math.exp(-1 / DRIFT_S);
  let error = [noiseM * normal(), noiseM * normal()];
  let silentS = 0;

  return ([x, y]) => {
    error = error.map((value) => kept * value + Math.sqrt(1 - kept ** 2) * noiseM * normal());
    if (silentS <= 0 && random.chance(DROPOUTS_PER_S)) silentS = random.between(5, 25);
    if (silentS-- > 0) return null;
    const isPoor = random.chance(POOR_FIXES_PER_S);
    const jumpM = isPoor || random.chance(WILD_FIXES_PER_S) ? random.between(25, 60) : 0;
    const angle = random.between(0, 2 * Math.PI);
    return {
      point: [x + error[0] + jumpM * Math.cos(angle), y + error[1] + jumpM * Math.sin(angle)],
      accuracyM: isPoor ? random.between(35, 90) : random.between(4, 15),
    };
  };
}

/** Replays walks over a campus's outdoor paths, with one GPS reading a second. */
export function createReplay(campus, { seed, noiseM = 5 }) {
  const random = seededRandom(seed);
  const world = createWorld(campus);
  const plane = localPlane(campus.nodes[0].lng, campus.nodes[0].lat);
  const pointOf = (id) => plane.toMetres(world.nodeById.get(id).lng, world.nodeById.get(id).lat);
  const isOutdoors = (id) => world.nodeById.get(id).buildingId == null;
  const paths = campus.edges.filter(({ fromId, toId }) => isOutdoors(fromId) && isOutdoors(toId));
  const rooms = campus.places.filter(({ buildingId }) => buildingId != null);

  function outdoorLine({ nodeIds }) {
    const door = nodeIds.findIndex((id) => !isOutdoors(id));
    return nodeIds.slice(0, door < 0 ? undefined : door + 1).map(pointOf);
  }

  function personAt(start) {
    const walker = walkerIn(world);
    const read = receiver(random, noiseM);
    const speed = random.between(0.8, 1.6);
    const person = { walker, at: start, seconds: 0, onSecond: () => {} };
    function second() {
      const reading = read(person.at);
      person.seconds += 1;
      walker.wait(1);
      if (reading) walker.fixAt(plane.toLngLat(...reading.point), reading);
      person.onSecond();
    }
    person.stand = (seconds) => Array.from({ length: seconds }).forEach(second);
    person.walk = (line, onCorner) => {
      let strideM = speed;
      for (const corner of line) {
        for (; between(person.at, corner) > strideM; strideM = speed) {
          person.at = toward(person.at, corner, strideM / between(person.at, corner));
          second();
        }
        strideM -= between(person.at, corner);
        person.at = corner;
        onCorner?.();
      }
    };
    return person;
  }

  /** Someone on a random path who has started a route to a random room; a quarter step-free. */
  function setOff() {
    for (;;) {
      const { fromId, toId } = random.pick(paths);
      const person = personAt(toward(pointOf(fromId), pointOf(toId), random.between(0, 1)));
      person.walker.preview(random.pick(rooms).id, random.chance(0.25));
      person.stand(5);
      const { route, approach } = person.walker.view();
      const entrance = route?.steps.find((step) => step.buildingId != null);
      if (!entrance || entrance.index === 0) continue;
      const line = outdoorLine(route);
      if (between(person.at, line[line.length - 1]) < SHORTEST_WALK_M) continue;
      person.walker.send('start');
      const drawnLine = [plane.toMetres(...approach), ...line];
      return { person, route, entrance, line, drawnLine };
    }
  }

  /** Walks the route to its entrance, and waits there for ten seconds. */
  function faithfulWalk() {
    const { person, route, entrance, line } = setOff();
    const { walker } = person;
    const turns = route.steps.slice(1, entrance.index);
    const droppedEarly = new Set();
    let cornersPassed = 0;
    person.onSecond = () => {
      const dropped = turns[walker.view().stepIndex - 2];
      const isAhead = dropped?.pathIndex >= cornersPassed && cornersPassed > 0;
      if (isAhead && between(person.at, line[dropped.pathIndex]) > TOO_EARLY_M)
        droppedEarly.add(dropped);
    };
    person.walk(line, () => (cornersPassed += 1));
    person.stand(10);
    // The walker waits out a dropout, as the card cannot move without a fix.
    for (let s = 0; s < 25 && walker.card() !== entrance; s += 1) person.stand(1);
    const view = walker.view();
    return {
      reached: view.route === route && view.stepIndex === entrance.index,
      falseReroute: walker.navStates.includes('offRoute'),
      turns: turns.length,
      turnsDroppedEarly: droppedEarly.size,
    };
  }

  /** Follows the route for a while, then takes other paths to a point well away from it. */
  function departure() {
    for (;;) {
      const { person, route, line, drawnLine, entrance } = setOff();
      const lastShared = random.below(line.length - 1);
      const elsewhere = random.pick(campus.places).id;
      const other = world.router().route(route.nodeIds[lastShared], elsewhere, route.stepFree);
      const detour = other ? outdoorLine(other).slice(0, -1) : [];
      const isAway = (point) => distanceToLine(point, drawnLine) > REAL_DEPARTURE_M;
      const end = detour.findIndex(isAway);
      if (end < 0) continue;
      // Someone who passes the destination's own door has arrived there.
      const walked = [...line.slice(0, lastShared), ...detour.slice(0, end + 1)];
      if (
        entrance.kind === 'arrive' &&
        distanceToLine(line[line.length - 1], walked) < PASSES_DOOR_M
      )
        continue;

      let leftAt = null;
      let reroutedAt = null;
      person.onSecond = () => {
        if (reroutedAt !== null) return;
        if (distanceToLine(person.at, drawnLine) > 30) leftAt ??= person.seconds;
        if (person.walker.view().route !== route) reroutedAt = person.seconds;
      };
      person.walk(walked);
      person.stand(PATIENCE_S);
      return {
        rerouted: reroutedAt !== null && person.walker.view().route.stepFree === route.stepFree,
        delayS: reroutedAt - (leftAt ?? reroutedAt),
      };
    }
  }

  const repeat = (count, run) => Array.from({ length: count }, run);
  return {
    walks: (count) => repeat(count, faithfulWalk),
    departures: (count) => repeat(count, departure),
  };
}
