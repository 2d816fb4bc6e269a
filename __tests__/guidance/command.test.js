import { seededRandom } from '../../bench/random.js';
import { walkerIn } from '../../bench/walks/walker.js';
import { planTrip } from '../../src/services/guidance/planner.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { doorsOf } from '../../src/utils/doors.js';
import { workspace } from '../command/helpers.js';
import { DEMO_BUILD_DIR, loadDemoCampus } from '../support/demoCampus.js';
import { smallCampus } from '../support/smallCampus.js';

const campus = loadDemoCampus();
const world = createWorld(campus);
const room = campus.places.find(({ code }) => code === 'A-101');
const manyDoored = campus.places.filter(
  (place) => place.type !== 'building' && doorsOf(place).length > 1,
);
const byLastDoor = manyDoored.find((place) => {
  const origin = { spot: { placeId: place.id } };
  return planTrip(world, { origin, destPlaceId: room.id }).route.startNodeId !== place.doorNodeId;
});
const BY_THE_STEPS = [29.9198199, 29.858728];

test.each([
  [
    'a room that is best left by its second door',
    byLastDoor.id,
    false,
    (walker) => walker.choose(byLastDoor.id),
  ],
  ['a fix beside some steps', BY_THE_STEPS.join(), true, (walker) => walker.fixAt(BY_THE_STEPS)],
  ['a sign', 'B2L', true, (walker) => walker.scan('B2L')],
])('from %s, the command and the app give one route', (name, from, stepFree, goThere) => {
  const walker = walkerIn(world);
  goThere(walker);
  walker.preview(room.id, stepFree);
  const trip = ['--from', from, '--to', room.id, ...(stepFree ? ['--step-free'] : [])];
  const { stdout } = workspace().run('route', ...trip, '--json', '--campus', DEMO_BUILD_DIR);
  expect(JSON.parse(stdout)).toEqual({ ...walker.view().route, id: expect.any(String) });
});

test('a room is left by the door whose route costs least', () => {
  const random = seededRandom(13);
  for (const place of manyDoored) {
    const destPlaceId = random.pick(campus.places).id;
    const costs = doorsOf(place).map(
      (id) => world.router().route(id, destPlaceId)?.cost ?? Infinity,
    );
    const { route } = planTrip(world, { origin: { spot: { placeId: place.id } }, destPlaceId });
    expect(route.cost).toBe(Math.min(...costs));
  }
});

test('the command, too, says when the normal route is unmapped', () => {
  const guessed = smallCampus();
  Object.assign(guessed.edges[0], { unmapped: true, stepFree: false });
  const { run } = workspace({ 'built/campus.json': guessed });
  const { stderr } = run(
    'route',
    '--from',
    'gate',
    '--to',
    'A-001',
    '--step-free',
    '--campus',
    'built',
  );
  expect(stderr).toMatch(/No step-free route.*the way is unmapped/);
});
