import { SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { campus, launch, launchWith, location, placeWith, storage } from '../support/wholeApp.js';

const [lab, hall, office] = [SECOND_FLOOR_LAB, 'H-003', 'A-001'].map(placeWith);
const rowsOf = (...places) => places.map(({ id }) => `place-${id}`);

test('refusing location in onboarding still leads to the map, and onboarding shows once', async () => {
  location.answerWith('denied');
  const app = await launch();
  await app.tap('onboarding-next');
  await app.tap('onboarding-next');
  await app.fire('step-free-default', 'valueChange', true);
  await app.tap('allow-location');
  expect(location.promptCount()).toBe(1);
  expect(app.screen.getByTestId('home-screen')).toBeOnTheScreen();

  const again = await launch();
  await again.previewRouteTo(lab.code);
  expect(again.screen.getByTestId('step-free').props.value).toBe(true);
});

test('tapping a building opens its floors, and tapping a room its detail', async () => {
  const app = await launchWith();
  await app.tap(`map-building-${lab.buildingId}`);
  const floors = app.screen.getAllByRole('radio').map(({ props }) => props.testID);
  expect(floors).toEqual(['floor-0', 'floor-1', 'floor-2', 'floor-3', 'floor-4']);

  await app.tap('floor-2');
  await app.tap(`map-place-${lab.id}`);
  for (const fact of [lab.nameAr, lab.nameEn, lab.code, 'Floor 2', 'Lab']) {
    expect(app.screen.getByTestId('place-detail')).toHaveTextContent(fact, { exact: false });
  }
});

test('the empty search screen lists recents, then favourites, and routes with one tap', async () => {
  const app = await launchWith({ recents: [hall.id], favourites: [lab.id, office.id] });
  await app.tap('search-bar');
  expect(app.rows()).toEqual(rowsOf(hall, lab, office));
  await app.tap(`place-${lab.id}`);
  expect(app.journey()).toMatchObject({ navState: 'previewing', destPlaceId: lab.id });
});

test('a chip alone lists its category, and a miss gives a hint', async () => {
  const app = await launchWith();
  await app.tap('search-bar');
  await app.tap('chip-office');
  const offices = rowsOf(...campus.places.filter(({ category }) => category === 'office'));
  expect(app.rows().length).toBeGreaterThan(10);
  expect(offices).toEqual(expect.arrayContaining(app.rows()));

  await app.type('zzzz');
  expect(app.screen.getByTestId('no-match')).toHaveTextContent(/No places match.*room code/);
});

test('favourites are reordered and removed without a gesture', async () => {
  const app = await launchWith({ favourites: [lab.id, hall.id, office.id] });
  await app.tap('saved-button');
  await app.tap('edit-favourites');
  await app.tap(`up-${office.id}`);
  await app.tap(`remove-${lab.id}`);

  const again = await launch();
  await again.tap('saved-button');
  expect(again.rows()).toEqual(rowsOf(office, hall));
});

test('favourites that share a name have buttons that do not', async () => {
  const toilets = campus.places.filter(
    ({ type, audience }) => type === 'toilets' && audience === 'men',
  );
  const app = await launchWith({ favourites: toilets.slice(0, 10).map(({ id }) => id) });
  await app.tap('saved-button');
  await app.tap('edit-favourites');
  const labels = app.screen.getAllByTestId(/^remove-/).map(({ props }) => props.accessibilityLabel);
  expect(new Set(labels).size).toBe(10);
});

test('Settings names the campus, its data version and the units', async () => {
  const app = await launchWith();
  await app.tap('menu-button');
  for (const fact of [campus.nameEn, campus.dataVersion.version, 'Metres']) {
    expect(app.screen.getByText(fact)).toBeOnTheScreen();
  }
});

test('clearing recents asks first and keeps favourites', async () => {
  const app = await launchWith({ recents: [hall.id], favourites: [lab.id] });
  await app.tap('menu-button');
  await app.tap('clear-recents');
  await app.tap('dialog-confirm');
  await app.tap('back');
  await app.tap('search-bar');
  expect(app.rows()).toEqual(rowsOf(lab));
});

test('the 101st favourite and a failed save are both reported', async () => {
  const others = campus.places.filter((place) => place !== lab).slice(0, 100);
  const app = await launchWith({ favourites: others.map(({ id }) => id) });
  await app.openPlace(lab.code);
  await app.tap('favourite-toggle');
  expect(app.screen.getByTestId('toast')).toHaveTextContent(/Favourites are full/);

  storage.failWrites();
  await app.tap('menu-button');
  await app.fire('step-free-default', 'valueChange', true);
  expect(app.screen.getByTestId('toast')).toHaveTextContent(/could not be saved/);
});

test('an error in one screen leaves a way back to the map', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchWith({}, () => {
    jest.doMock('../../src/components/settings/Fact.js', () => () => {
      throw new Error('A fault in Settings');
    });
  });
  await app.tap('menu-button');
  expect(app.screen.getByTestId('crash')).toHaveTextContent(/Something went wrong/);
  await app.tap('crash-back');
  expect(app.screen.getByTestId('home-screen')).toBeOnTheScreen();
  jest.dontMock('../../src/components/settings/Fact.js');
  logged.mockRestore();
});
