import { isStricter, passageOf } from '../../tools/importer/tags/passage.js';
import { metresOf, percentOf } from '../../tools/importer/tags/values.js';

const tagsIn = (text) => Object.fromEntries(text.split(', ').map((tag) => tag.split('=')));

test.each([
  ['0.7', 0.7],
  ['70 cm', 0.7],
  ['0,7 m', 0.7],
  ['700mm', 0.7],
  ['٧٠ سم', 0.7],
  ['2\'6"', 0.762],
  ['30 in', 0.762],
  ['wide', NaN],
])('the length %s is %d m', (text, metres) => {
  expect(metresOf(text).toFixed(3)).toBe(metres.toFixed(3));
});

test.each([
  ['8%', 8],
  ['-25 %', -25],
  ['10°', 17.6],
  ['1:12', 8.3],
  ['12,5%', 12.5],
  ['up', NaN],
])('the incline %s is %d%%', (text, percent) => {
  expect(percentOf(text).toFixed(1)).toBe(percent.toFixed(1));
});

describe('step-free', () => {
  test.each(['highway=steps', 'area:highway=steps', 'highway=steps, conveying=yes'])(
    '%s never is',
    (text) => {
      expect(passageOf({ ...tagsIn(text), wheelchair: 'yes' }).stepFree).toBe(false);
    },
  );

  test.each([
    'door=revolving',
    'door=turnstile',
    'barrier=gate, gate:type=turnstile',
    'barrier=cycle_barrier, spacing=0.5',
    'entrance:width=0.6',
    'door:step_count=1',
    'incline:across=20%',
    'surface=loose_gravel',
    'highway=track, tracktype=grade4',
    'obstacle:wheelchair=yes',
    'barrier=turnstile',
    'barrier=full-height_turnstile',
    'barrier=chain',
    'barrier=portcullis',
    'step_count=1',
    'entrance:step_count=2',
    'wheelchair:step_height=5 cm',
    'highway=footway, steps=yes',
    'elevator=paternoster',
    'barrier=kerb',
    'kerb=raised',
    'kerb=yes',
    'kerb=rolled',
    'kerb:height=0.04',
    'kerb=lowered, kerb:height=6 cm',
    'barrier=kerb, height=0.12',
    'incline=13%',
    'incline=-25%',
    'incline=8°',
    'incline=1:6',
    'width=0.69',
    'door:width=60 cm',
    'barrier=bollard, maxwidth:physical=0.6',
    'surface=sand',
    'surface=paving_stones;sand',
    'width=2;0.5',
    'surface=gravel',
    'surface=grass',
    'smoothness=very_bad',
  ])('%s is not, unless wheelchair=yes', (text) => {
    const verdicts = [{}, { wheelchair: 'yes' }].map(
      (more) => passageOf({ ...tagsIn(text), ...more }).stepFree,
    );
    expect(verdicts).toEqual([false, true]);
  });

  test.each([
    'step_count=0',
    'barrier=kerb, kerb=lowered',
    'kerb=flush',
    'barrier=kerb, kerb:height=3 cm',
    'barrier=kerb, kerb=flush, width=0.2',
    'incline=12.5%',
    'incline=7°',
    'incline=up',
    'width=70 cm',
    'surface=compacted',
    'smoothness=bad',
    'barrier=bollard',
  ])('%s is, unless wheelchair=limited', (text) => {
    const verdicts = [{}, { wheelchair: 'limited' }].map(
      (more) => passageOf({ ...tagsIn(text), ...more }).stepFree,
    );
    expect(verdicts).toEqual([true, false]);
  });
});

test.each([
  ['access=no', 'closed'],
  ['access=private;no', 'closed'],
  ['access=no, foot=yes', 'public'],
  ['disused=yes, foot=yes', 'closed'],
  ['highway=construction', 'closed'],
  ['highway=footway, construction=yes', 'closed'],
  ['highway=footway, construction=minor', 'public'],
  ['indoor=room, disused:highway=elevator', 'closed'],
  ['indoor=room, disused:shop=books', 'public'],
  ['opening_hours=closed', 'closed'],
  ['highway=footway, closed=yes', 'closed'],
  ['opening_hours=mo-fr 08:00-18:00; sa off', 'public'],
  ['barrier=wall', 'closed'],
  ['highway=pedestrian, barrier=fence', 'public'],
  ['highway=trunk', 'closed'],
  ['entrance=emergency', 'private'],
  ['access=customers', 'public'],
])('%s is %s', (text, access) => {
  expect(passageOf(tagsIn(text)).access).toBe(access);
});

test('one thing is stricter than another if it stops someone whom the other lets through', () => {
  expect([
    isStricter({ access: 'no' }, { access: 'private' }),
    isStricter({}, { wheelchair: 'no' }),
  ]).toEqual([true, false]);
});
