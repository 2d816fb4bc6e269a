import { SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { campus, launchWith, links, placeWith } from '../support/wholeApp.js';

const lab = placeWith(SECOND_FLOOR_LAB);
const DATA = '../../src/data/campus.js';

const launchLoading = (loaders) =>
  launchWith({}, () => jest.doMock(DATA, () => ({ ...jest.requireActual(DATA), ...loaders })));

async function launchBeforeCampus() {
  let arrive;
  const app = await launchLoading({
    loadCampus: () => new Promise((resolve) => (arrive = resolve)),
  });
  return { ...app, campusArrives: () => app.perform(() => arrive(campus)) };
}

test('a place can be found and picked before the campus has loaded, and opens once it has', async () => {
  const app = await launchBeforeCampus();
  await app.openPlace(lab.code);
  expect(app.screen.queryByTestId('search-screen')).toBeNull();
  expect(app.screen.queryByTestId('place-detail')).toBeNull();

  await app.campusArrives();
  expect(app.screen.getByTestId('place-detail')).toHaveTextContent(new RegExp(lab.code));
});

test("results that came before the campus get their distances from a sign's link", async () => {
  const app = await launchBeforeCampus();
  await app.perform(() => links.open('campuswayfinding://qr/GATE1'));
  await app.tap('search-bar');
  await app.type(lab.code);
  expect(app.rows()).toEqual([`place-${lab.id}`]);
  expect(app.screen.queryByTestId('distance')).toBeNull();

  await app.campusArrives();
  expect(app.screen.getByTestId('distance')).toHaveTextContent(/\d+ m/);
});

test('Search uses the campus if the listing cannot be loaded', async () => {
  const app = await launchLoading({ loadListing: () => Promise.reject(new Error('offline')) });
  await app.tap('search-bar');
  await app.type(lab.code);
  expect(app.rows()[0]).toBe(`place-${lab.id}`);
});
