import fc from 'fast-check';
import { NOTHING_ISSUED, recordText } from '../../tools/issued/record.js';
import { reissue } from '../../tools/issued/reissue.js';
import { applyEdit, campusOf, editOf, EDITS, newSite, siteForms } from './editedCampus.js';

const RUNS = {
  seed: Number(process.env.EDIT_SEED ?? 36),
  numRuns: Number(process.env.EDIT_RUNS ?? 60),
};

/** Imports the site, and again after each batch of edits. Yields what each key was issued. */
function* imports(form, batches) {
  const site = newSite(form);
  let record = NOTHING_ISSUED;
  for (const edits of [[], ...batches]) {
    for (const edit of edits) applyEdit(site, edit);
    const { campus, entries } = reissue(campusOf(site), record, { allowRemovals: true });
    record = JSON.parse(recordText({ dataVersion: null, ...entries }));
    yield new Map([
      ...campus.places.map(({ key, id }) => [key, id]),
      ...campus.qrAnchors.map(({ key, code }) => [key, code]),
    ]);
  }
}

const seriesOf = (batch) => fc.array(batch, { minLength: 4, maxLength: 8 });

// Where one import both deletes a room or sign and puts a new one in its place, nobody can tell
// that from an edit of the old one. So new things come in imports of their own.
const ADDING = ['addRoom', 'reuseCode', 'addSign'];
const CHANGING = Object.keys(EDITS).filter((kind) => !ADDING.includes(kind));

test('no id or code ever passes to another room or sign', () => {
  const batch = fc.oneof(
    { weight: 3, arbitrary: fc.array(editOf(CHANGING), { minLength: 1, maxLength: 3 }) },
    { weight: 1, arbitrary: fc.array(editOf(ADDING), { minLength: 1, maxLength: 2 }) },
  );
  const property = fc.property(siteForms, seriesOf(batch), (form, batches) => {
    const holderOf = new Map();
    for (const issued of imports(form, batches)) {
      const passed = [...issued].filter(([key, id]) => (holderOf.get(id) ?? key) !== key);
      expect(passed).toEqual([]);
      expect(new Set(issued.values()).size).toBe(issued.size);
      for (const [key, id] of issued) holderOf.set(id, key);
    }
  });
  fc.assert(property, RUNS);
});

test('named rooms and signs keep their ids and codes through any one edit at a time', () => {
  const kinds = Object.keys(EDITS).filter((kind) => kind !== 'moveSignFar');
  const batches = seriesOf(fc.tuple(editOf(kinds)));
  const property = fc.property(siteForms, batches, (form, series) => {
    const first = new Map();
    for (const issued of imports({ ...form, naming: 'own' }, series)) {
      expect([...issued].filter(([key, id]) => (first.get(key) ?? id) !== id)).toEqual([]);
      for (const [key, id] of issued) first.set(key, id);
    }
  });
  fc.assert(property, RUNS);
});

test('unnamed rooms and signs keep theirs when their building is moved, renamed or counted anew', () => {
  const edits = editOf(['moveBuilding', 'renameBuilding', 'countLevelsAnew']);
  const property = fc.property(siteForms, seriesOf(fc.tuple(edits)), (form, series) => {
    const [first, ...later] = imports(form, series);
    for (const issued of later) expect(issued).toEqual(first);
  });
  fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns / 4 });
});
