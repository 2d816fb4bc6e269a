import { generateCampus } from '../../bench/generator/generateCampus.js';
import { seededRandom } from '../../bench/random.js';
import { checkCampus } from '../../tools/check/checkCampus.js';
import { loadDemoCampus } from '../support/demoCampus.js';

const models = loadDemoCampus().places.filter((place) => place.outline);

describe.each([1, 2, 3])("the benchmark's campus from seed %i", (seed) => {
  const campus = generateCampus(1000, seededRandom(seed), models);

  test('has the size that the tables state', () => {
    expect([campus.places.length, campus.nodes.length]).toEqual([1000, 5000]);
  });

  test('passes the data check, but for having no signs', () => {
    const messages = new Set(checkCampus(campus).findings.map(({ message }) => message));
    expect([...messages]).toEqual(['The floor has no QR anchor']);
  });
});
