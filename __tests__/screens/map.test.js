import { COURTYARD, SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { campus, launchWith, location, placeWith } from '../support/wholeApp.js';

async function standInCourtyard(prepare) {
  location.setPermission('granted');
  const app = await launchWith({}, prepare);
  await app.moveTo(COURTYARD);
  return app;
}

test('the map faces the way while a route runs, unless the compass holds it north-up', async () => {
  const app = await standInCourtyard();
  const bearing = () => app.map().camera.bearing;
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  expect(bearing()).toBe(0);
  expect(app.screen.queryByTestId('compass')).toBeNull();

  await app.tap('start-navigation');
  // The building lies east of the courtyard.
  expect(Math.abs(bearing() - 90)).toBeLessThan(45);
  await app.tap('compass');
  await app.tap('next-step');
  expect(bearing()).toBe(0);
  await app.tap('compass');
  expect(bearing()).not.toBe(0);
  await app.tap('end');
  expect(bearing()).toBe(0);
});

describe("the dot's cone", () => {
  const turn = (app, reading) => app.perform(() => location.turn({ accuracy: 3, ...reading }));
  const cone = (app) => app.map().position.headingDeg;

  it('follows true north, or magnetic north until that is known, while it can be trusted', async () => {
    const app = await standInCourtyard();
    const readings = [
      [{ trueHeading: -1, magHeading: 100 }, 100],
      [{ trueHeading: -4, magHeading: 2 }, 356],
      [{ trueHeading: 40, magHeading: 35, accuracy: 0 }, undefined],
    ];
    for (const [reading, shown] of readings) {
      await turn(app, reading);
      expect(cone(app)).toBe(shown);
    }
  });

  it('does not redraw the map for a tremble, nor move its camera for a turn', async () => {
    const app = await standInCourtyard();
    await turn(app, { trueHeading: 358 });
    const before = app.map();
    await turn(app, { trueHeading: 2 });
    expect(app.map()).toBe(before);
    await turn(app, { trueHeading: 90 });
    expect([cone(app), app.map().camera]).toEqual([90, before.camera]);
  });

  it("shows a scanned sign's facing with no compass, and asks for no permission", async () => {
    const app = await launchWith();
    const sign = campus.qrAnchors.find(({ headingDeg }) => headingDeg > 0);
    await app.scanSign(sign.code);
    expect(cone(app)).toBe(sign.headingDeg);
    expect([location.promptCount(), location.headingWatches()]).toEqual([0, 0]);
  });

  it('rests the compass under another screen', async () => {
    const app = await standInCourtyard();
    expect(location.headingWatches()).toBe(1);
    await app.tap('search-bar');
    expect([location.headingWatches(), app.map().isHidden]).toEqual([0, true]);
  });
});

describe('on a campus that is partly drawn', () => {
  const lab = placeWith(SECOND_FLOOR_LAB);
  const whole = placeWith('H');
  const listed = {
    ...whole,
    id: 'h/h-901',
    code: 'H-901',
    type: undefined,
    level: 9,
    undrawn: true,
  };
  const changed = { b: { floorRefs: { 2: 'M' } }, h: { floors: [] } };
  const launch = () =>
    standInCourtyard(() => {
      const buildings = campus.buildings.map((building) => ({
        ...building,
        ...changed[building.id],
      }));
      const partly = { ...campus, buildings, places: [...campus.places, listed] };
      jest.doMock('../../src/data/campus.js', () => ({
        overview: partly,
        loadListing: async () => partly,
        loadCampus: async () => partly,
      }));
    });

  it("the switcher names floors as the building's signs do", async () => {
    const app = await launch();
    await app.tap(`map-building-${lab.buildingId}`);
    expect(app.screen.getByTestId('floor-2')).toHaveTextContent(/M/);
    expect(app.screen.getByTestId('floor-2')).toHaveAccessibleName(/^Floor \W*M/);
  });

  it('a tap on a building with no plans chooses it', async () => {
    const app = await launch();
    await app.tap('map-building-h');
    expect(app.map()).toMatchObject({ selectedPlaceId: whole.id, floor: null });
    expect(app.screen.getByTestId('directions')).toBeOnTheScreen();
  });

  it('an undrawn room marks its building, and opens no floor all the way there', async () => {
    const app = await launch();
    await app.openPlace('H');
    await app.perform(() => app.map().onPressPlace(listed.id));
    const [marked] = app.screen.getByTestId('map-layer-selected-room').props.features;
    expect(marked.geometry).toEqual(campus.buildings.find(({ id }) => id === 'h').outline);
    await app.tap('directions');
    expect(app.map().floor).toBeNull();
    await app.tap('start-navigation');
    while (app.journey().navState !== 'arrived') {
      await app.tap('next-step');
      expect(app.map().floor).toBeNull();
    }
  });
});
