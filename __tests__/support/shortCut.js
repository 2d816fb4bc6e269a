// A campus with one direct way to room 001, which tests obstruct, and perhaps a long way round.
import { approach, box, floor, footway, importShapes } from './drawnMap.js';

const [outline, entrance, , gate] = approach();

/** The way from the gate at (-40, 6.5) is open from x = -30 to x = -10 alone. */
export const MIDDLE = {
  path: [
    footway([
      [-30, 6.5],
      [-20, 6.5],
      [-10, 6.5],
    ]),
  ],
  square: [box([-30, -3.5, -10, 16.5], { highway: 'pedestrian', area: 'yes' })],
  lane: [box([-30, 5, -10, 8], { highway: 'pedestrian', area: 'yes' })],
};

export const ends = [
  outline,
  entrance,
  gate,
  ...floor(0),
  footway([
    [-40, 6.5],
    [-35, 6.5],
    [-30, 6.5],
  ]),
  footway([
    [-10, 6.5],
    [-5, 6.5],
    [0, 6.5],
  ]),
];

const wayRound = footway([
  [-35, 6.5],
  [-35, 60],
  [-5, 60],
  [-5, 6.5],
]);

/** Who takes the direct way past `shapes`, when there is a way round: 'all', 'walkers' or 'nobody'. */
export async function whoPasses(shapes) {
  const { route } = await importShapes([...ends, wayRound, ...shapes]);
  const [walker, wheelchair] = [false, true].map((stepFree) =>
    route('001', { stepFree }).points.every(([, y]) => y < 50),
  );
  if (wheelchair) return 'all';
  return walker ? 'walkers' : 'nobody';
}

export const causesOf = ({ notes }) => notes.map(({ cause }) => cause);
