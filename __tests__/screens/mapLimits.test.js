import { campus, launchWith, placeWith } from '../support/wholeApp.js';

const ROOM = {
  ...placeWith('H'),
  id: 'h/h-901',
  code: 'H-901',
  type: undefined,
  level: 9,
  undrawn: true,
};

async function previewFromGate(code, changes) {
  const changed = { ...campus, ...changes };
  const app = await launchWith({ stepFreeDefault: true }, () => {
    jest.doMock('../../src/data/campus.js', () => ({
      overview: changed,
      loadListing: async () => changed,
      loadCampus: async () => changed,
    }));
  });
  await app.scanSign('GATE1');
  await app.tap('search-bar');
  await app.type(code);
  await app.tap(`place-${changed.places.find((place) => place.code === code).id}`);
  await app.tap('directions');
  return { ...app, el: app.screen.getByTestId };
}

test('a room that nobody has drawn is step-free, and reached, only as far as its building', async () => {
  const app = await previewFromGate(ROOM.code, { places: [...campus.places, ROOM] });
  expect(app.el('route-headline')).toHaveTextContent(/floor 9/);
  expect(app.screen.queryByTestId('route-floor-changes')).toBeNull();
  expect(app.el('map-limits')).toHaveTextContent(/Step-free only as far as the map goes/);

  await app.tap('start-navigation');
  while (app.journey().navState !== 'arrived') await app.tap('next-step');
  expect(app.el('instruction-card')).toHaveTextContent(
    /You have reached the building.*floor 9.*indoor map/,
  );
  expect(app.el('map-limits')).toHaveTextContent(/Step-free only as far as the map goes/);
});

test('a route from a room that nobody has drawn claims no count of floor changes', async () => {
  const app = await previewFromGate(ROOM.code, { places: [...campus.places, ROOM] });
  await app.tap('start-field');
  await app.pick('H-003');
  await app.tap('swap');
  expect(app.journey().start.placeId).toBe(ROOM.id);
  expect(app.el('route-distance')).toBeOnTheScreen();
  expect(app.screen.queryByTestId('route-floor-changes')).toBeNull();
});

test('the offer of a route over open ground says that the way is unmapped, not that it has stairs', async () => {
  const { nodeId } = campus.qrAnchors.find(({ code }) => code === 'GATE1');
  const guessed = (edge) =>
    edge.fromId === nodeId || edge.toId === nodeId
      ? { ...edge, unmapped: true, stepFree: false }
      : edge;
  const edges = campus.edges.filter(({ kind }) => kind !== 'stairs').map(guessed);
  const app = await previewFromGate('A-001', { edges });
  expect(app.el('problem-noStepFreeRoute')).toHaveTextContent(
    /the way is unmapped, and may have steps/,
  );

  await app.tap('show-normal-route');
  expect(app.el('map-limits')).toHaveTextContent(/the way is unmapped/);
  expect(app.el('stairs-warning')).toHaveTextContent(/may not be step-free/);
});
