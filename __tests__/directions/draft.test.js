import { draftOf, finishStep } from '../../src/services/directions/draft.js';

test('a finished step has each field that its draft was given', () => {
  const fields = Object.fromEntries(Object.keys(draftOf({})).map((name, i) => [name, i]));
  expect(finishStep(draftOf(fields), 'Walk.')).toStrictEqual({ ...fields, text: 'Walk.' });
});

test('a finished step has no other', () => {
  const fields = { index: 0, kind: 'walk', nodeId: 'n', pathIndex: 0, distanceM: 0, level: 0 };
  expect(finishStep(draftOf(fields), 'Walk.')).toStrictEqual({ ...fields, text: 'Walk.' });
});
