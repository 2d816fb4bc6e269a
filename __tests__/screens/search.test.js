import { SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { campus, launchWith, placeWith } from '../support/wholeApp.js';

const lab = placeWith(SECOND_FLOOR_LAB);
const placeOfRow = (testID) => campus.places.find(({ id }) => `place-${id}` === testID);

async function openSearch() {
  const app = await launchWith();
  await app.tap('search-bar');
  return app;
}

test('guesses stand under a heading, and sure matches do not', async () => {
  const app = await openSearch();
  await app.type('ma3mal el kimya');
  expect(app.screen.getByRole('heading', { name: 'Closest matches' })).toBeOnTheScreen();
  await app.type('chemistry');
  expect(app.screen.queryByText('Closest matches')).toBeNull();
});

test('a chip says when its list is cut and when it hides a match, and can be lifted', async () => {
  const app = await openSearch();
  await app.tap('chip-office');
  expect(app.screen.getByTestId('cut-short')).toHaveTextContent(/first 50/);
  expect(app.screen.queryByTestId('hidden-matches')).toBeNull();

  await app.type('concrete');
  expect(app.screen.getByTestId('hidden-matches')).toBeOnTheScreen();
  await app.type(lab.code);
  expect(app.screen.getByTestId('no-match')).toHaveTextContent(/Other categories have matches/);
  await app.tap('show-all');
  expect(app.rows()[0]).toBe(`place-${lab.id}`);
});

test('one tap lists the toilets, the nearest first and with the distance', async () => {
  const sign = campus.qrAnchors.find(({ code }) => code === 'BGIN');
  const app = await launchWith();
  await app.scanSign(sign.code);
  await app.tap('search-bar');
  expect(app.screen.getByText('Nearest to you')).toBeOnTheScreen();
  await app.tap('nearest-toilets');
  expect(placeOfRow(app.rows()[0])).toMatchObject({ type: 'toilets', buildingId: 'b', level: 0 });
  expect(app.screen.getAllByTestId('distance')[0]).toHaveTextContent(/^\d+ m$/);

  // A row that follows a longer walk says why.
  const distances = app.screen.getAllByTestId('distance').map(({ props }) => props.children);
  const outOfOrder = distances.filter((text, i) => parseInt(text) < parseInt(distances[i - 1]));
  expect(outOfOrder).not.toHaveLength(0);
  for (const text of outOfOrder) expect(text).toMatch(/^\d+ m \+ (stairs|lift)$/);
});

test('only an accessible toilet has the wheelchair icon, and no distance is made up', async () => {
  const app = await openSearch();
  const icons = () =>
    app.screen.queryAllByTestId('wheelchair-icon', { includeHiddenElements: true });
  await app.type('toilet');
  const accessible = app.rows().filter((row) => placeOfRow(row).wheelchair);
  expect(accessible).not.toHaveLength(0);
  expect(icons()).toHaveLength(accessible.length);
  expect(app.screen.queryByTestId('distance')).toBeNull();
});
