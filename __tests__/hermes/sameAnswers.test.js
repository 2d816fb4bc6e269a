import { ENGINES, runOn } from '../../bench/engines.js';
import { seededRandom } from '../../bench/random.js';
import { keystrokeTasks } from '../../bench/tasks.js';
import { loadDemoCampus } from '../support/demoCampus.js';

const ANSWERS = new URL('./answers.js', import.meta.url);
const STEP_KINDS = 'arrive enterBuilding takeElevator takeStairs turnLeft turnRight walk';

// Text on which engines' Unicode tables, case rules and regular expressions could disagree.
const AWKWARD_QUERIES = [
  ...['ب٢٠٤', 'B 204', 'h.03', 'ب۲۰۴', 'شئون الطلاب', 'قـــاعة', 'مُدَرَّج ١', 'مکتبه', 'مصلی'],
  ...['ٱلاتصالات', '\uFEE3\uFECC\uFEE4\uFEDE', '\u200Fمعمل\u200E\u00A0fluid', 'ا\u0654مين'],
  ...['عبدالرحمن', 'المدرج الثالث', 'قاعة 2', 'معمل مبنى مدني الدور الثاني', 'حمام', 'WC'],
  ...['الاتصلات', 'electornics', 'lulg', 'مشلا', 'CAFÉ', 'İT UNİT', 'ＬＡＢ', 'dean’s', '(B-204)'],
  ...['', ' ', '.*', '\\', '__proto__', 'constructor', '😀', 'معمل '.repeat(60)],
];

function questionsFor(campus) {
  const random = seededRandom(1);
  const journeys = campus.qrAnchors.flatMap(({ nodeId, headingDeg }) => {
    const placeId = random.pick(campus.places).id;
    return [
      { startId: nodeId, headingDeg, placeId, stepFree: false },
      { startId: random.pick(campus.nodes).id, placeId, stepFree: true },
    ];
  });
  const queries = [
    ...AWKWARD_QUERIES.flatMap((query) => [{ query }, { query, category: 'lab' }]),
    ...keystrokeTasks(campus, random, 500),
  ];
  const scans = ['campuswayfinding://qr/GATE1', ' gate ١ ', 'https://example.org/GATE1'];
  return { campus, journeys, queries, scans };
}

if (!ENGINES.hermes) console.warn('Skipped: the Hermes VM has no build for this processor.');

(ENGINES.hermes ? describe : describe.skip)('the Hermes VM and Node', () => {
  let onNode;
  let onHermes;
  beforeAll(() => {
    const questions = questionsFor(loadDemoCampus());
    onNode = runOn(ENGINES.node, ANSWERS, questions);
    onHermes = runOn(ENGINES.hermes, ANSWERS, questions);
  });

  test('find the same routes and word the same steps in both languages', () => {
    const kinds = onNode.routes.flatMap(({ ar }) => ar?.steps.map(({ kind }) => kind) ?? []);
    expect([...new Set(kinds)].sort().join(' ')).toBe(STEP_KINDS);
    onNode.routes.forEach((answer, i) => expect(onHermes.routes[i]).toEqual(answer));
  });

  test('find the same places, in the same order, with the same highlights', () => {
    expect(onNode.searches.filter(({ ids }) => ids.length > 0).length).toBeGreaterThan(450);
    onNode.searches.forEach((answer, i) => expect(onHermes.searches[i]).toEqual(answer));
  });

  test('choose the same plural forms, though Hermes has no Intl', () => {
    expect(onHermes.quantities).toEqual(onNode.quantities);
    expect(onHermes.quantities).toEqual(expect.arrayContaining(['دقيقتان', '3 دقائق', '11 دقيقة']));
  });

  test('read the same signs', () => {
    expect(onHermes.anchors).toEqual(onNode.anchors);
    expect(onHermes.anchors).toEqual(['GATE1', 'GATE1', null]);
  });
});
