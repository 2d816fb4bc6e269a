import { sketchCampus } from '../support/sketchCampus.js';
import { directions, inside, routeOn } from './trips.js';

const TURNED_DEG = 40;

/** One building, with nodes at `points`, joined along each of `lines`. Room `end` is at node `end`. */
function floorPlan(points, lines) {
  const sketch = sketchCampus(TURNED_DEG);
  sketch.building('A', [-100, -100, 100, 100]);
  for (const [id, [x, y, level, kind]] of Object.entries(points))
    sketch.node(id, x, y, inside(level, kind));
  for (const line of lines) sketch.join(line.split(' '));
  sketch.place('end', 'end', points.end[0], points.end[1]);

  /** A room whose door at `[x, y]` opens off node `from`, facing `deg` as one goes in. */
  function room(id, from, [x, y], deg, fields) {
    sketch.node(id, x, y, { ...inside(0, 'door'), facingDeg: (deg + TURNED_DEG) % 360 });
    sketch.join([from, id]);
    sketch.place(id, id, x, y, fields);
  }
  return { ...sketch, room };
}

describe('the room that marks a turn', () => {
  const plan = () =>
    floorPlan(
      {
        start: [0, 0],
        by: [0, 21],
        earlier: [0, 24],
        turn: [0, 30],
        end: [20, 30],
        side: [20, 24],
        on: [0, 50],
      },
      ['start by earlier turn end', 'turn on'],
    );
  const markOf = ({ campus }) => routeOn(campus, 'start', 'end').steps[1].landmark;

  test('is the last one before it', () => {
    const sketch = plan();
    sketch.room('R', 'by', [1.5, 21], 90);
    expect(markOf(sketch)).toMatchObject({ relation: 'after', label: { code: 'R' } });
  });

  test.each([
    ['with no door drawn', { doorless: true }, 'Room R'],
    [
      'named only in Latin letters',
      { code: '', nameAr: 'مقصف Le Café', nameEn: 'Le Café', generatedLabel: true },
      'Le Café',
    ],
    [
      'with only a made-up label',
      { code: '', nameAr: 'مكتب', nameEn: 'Office', generatedLabel: true },
      undefined,
    ],
  ])('may be one %s only if it has a sign to read', (_, fields, name) => {
    const sketch = plan();
    sketch.room('R', 'by', [1.5, 21], 90, fields);
    expect(markOf(sketch).label?.nameEn).toBe(name);
  });

  test('is never one before an earlier junction, which it would send the walker down', () => {
    const sketch = plan();
    sketch.room('R', 'by', [1.5, 21], 90);
    sketch.join(['earlier', 'side']);
    expect(markOf(sketch).label).toBeUndefined();
    expect(directions(sketch.campus, 'start', 'end')[1]).toMatch(/^Take the second right\./);
  });
});

describe('a long corridor', () => {
  /** North for `lengthM`, past a room on the right and then one on the left, and round a corner. */
  function corridor(lengthM) {
    const [early, late] = [0.2 * lengthM, 0.6 * lengthM];
    const { campus, room } = floorPlan(
      { start: [0, 0], early: [0, early], late: [0, late], turn: [0, lengthM], end: [20, lengthM] },
      ['start early late turn end'],
    );
    room('E', 'early', [1.5, early], 90);
    room('L', 'late', [-1.5, late], 270);
    return (language) =>
      directions(campus, 'start', 'end', { headingDeg: TURNED_DEG, language })[0];
  }

  test('names a room in its second half, as something on the way', () => {
    const firstStep = corridor(60);
    expect(firstStep('en')).toMatch(/Walk 60 m to the far end, passing Room L on your left\.$/);
    expect(firstStep('ar')).toMatch(/حتى آخره، وفي طريقك تجد القاعة L على يسارك\.$/);
  });

  test('names none where it is under 40 m', () => {
    expect(corridor(35)('en')).toMatch(/Walk 35 m to the far end\.$/);
  });
});

describe('leaving a room', () => {
  test('for a corridor that begins two paces aside turns twice, and does not face a wall', () => {
    const { campus, room } = floorPlan({ mat: [0, 1.3], mouth: [-2.4, 1.3], end: [-2.4, 30] }, [
      'mat mouth end',
    ]);
    room('R', 'mat', [0, 0], 180);
    expect(directions(campus, 'R', 'end')[0]).toMatch(
      /^With your back to Room R, turn left, then right\./,
    );
  });

  test('with two turns in its first paces is told once', () => {
    const { campus, room } = floorPlan({ mat: [0, 1], mouth: [3.2, 1], end: [3.2, -30] }, [
      'mat mouth end',
    ]);
    room('R', 'mat', [0, 0], 180);
    expect(directions(campus, 'R', 'end').slice(0, -1)).toEqual([
      'With your back to Room R, turn right. Walk 4 m to the far end.',
      'Turn right. Walk 30 m to Room end.',
    ]);
  });

  test('through an outer one keeps the turn into the corridor, though the way only jogs', () => {
    const { campus, room, join } = floorPlan({ mid: [3, 0], foot: [0, 0], end: [0, -40] }, [
      'foot end',
    ]);
    room('Outer', 'foot', [1.2, 0], 90);
    join(['Outer', 'mid']);
    room('Inner', 'mid', [3, 1.5], 0);
    expect(directions(campus, 'Inner', 'end')[0]).toMatch(
      /^Leave through Room Outer, then turn left\./,
    );
    expect(directions(campus, 'Inner', 'end', { language: 'ar' })[0]).toMatch(
      /^اخرج عبر القاعة Outer، ثم انعطف يسارًا\./,
    );
  });
});

describe('stairs', () => {
  function stairwell() {
    const sketch = floorPlan(
      {
        landing: [0, -1, 0],
        foot: [0, 0, 0, 'stair'],
        top: [0, 0, 1, 'stair'],
        north: [0, 2.5, 1],
        south: [0, -6, 1],
        end: [-40, 2.5, 1],
      },
      ['landing foot', 'south top north end'],
    );
    sketch.join(['foot', 'top'], { kind: 'stairs' });
    return sketch.campus;
  }

  test('that can be left on two sides are themselves the thing to keep on one side', () => {
    expect(directions(stairwell(), 'foot', 'end')[0]).toBe(
      'Take the stairs up to floor 1. Then, with the stairs on your left, walk 40 m to Room end.',
    );
  });

  test.each([undefined, 0, 200])(
    'are the first step from a sign on their landing (facing %s)',
    (headingDeg) => {
      const { steps, totalM } = routeOn(stairwell(), 'landing', 'end', { headingDeg });
      expect(steps[0]).toMatchObject({ kind: 'takeStairs', pathIndex: 0, distanceM: totalM });
    },
  );
});

describe('a zigzag', () => {
  /** Four steps of 6 m north and east. With `pillars`, each can be taken the other way round too. */
  function zigzag(pillars) {
    const points = { start: [0, -10] };
    for (let i = 0; i <= 4; i++) {
      Object.assign(points, {
        [`a${i}`]: [6 * i, 6 * i],
        [`b${i}`]: [6 * i + 6, 6 * i],
        [`c${i}`]: [6 * i - 0.3, 6 * i + 6.3],
      });
    }
    points.end = [24, 40];
    const others = pillars ? [0, 1, 2, 3].map((i) => `a${i} c${i} a${i + 1}`) : [];
    return floorPlan(points, ['start a0 b0 a1 b1 a2 b2 a3 b3 a4 end', ...others]).campus;
  }
  const turnsOn = (campus) =>
    routeOn(campus, 'start', 'end').steps.filter(({ kind }) => kind.startsWith('turn'));

  test('between pillars is a walk across the hall', () => {
    expect(turnsOn(zigzag(true)).length).toBeLessThanOrEqual(2);
    expect(directions(zigzag(true), 'start', 'end').join(' ')).toMatch(/across the hall/);
  });

  test('between walls keeps every turn', () => expect(turnsOn(zigzag(false))).toHaveLength(8));
});

test('a room whose door is only a guess is itself the thing to keep on one side', () => {
  const { campus, place } = floorPlan({ start: [0, 0, 0, 'door'], turn: [0, 30], end: [30, 30] }, [
    'start turn end',
  ]);
  place('S', 'start', -4, 0, { doorless: true, outline: campus.buildings[0].outline });
  expect(directions(campus, 'start', 'end')[0]).toMatch(
    /^With Room S on your left, go straight ahead\./,
  );
});

test('a room round a corner is not something to head towards', () => {
  const { campus, room } = floorPlan(
    { start: [0, 0], turn: [0, 30], by: [15, 30], end: [30, 30] },
    ['start turn by end'],
  );
  room('R', 'by', [15, 31.5], 0);
  expect(directions(campus, 'start', 'end')[0]).toBe('Head north-east. Walk 30 m to the far end.');
});

test('a door among others in a recess is not counted', () => {
  const { campus, room } = floorPlan(
    { start: [0, 0], mouth: [0, 20], back: [2.4, 20], end: [0, 40] },
    ['start mouth end', 'mouth back'],
  );
  room('Deep', 'back', [3.4, 20], 90);
  const arrival = () => routeOn(campus, 'start', 'Deep').steps.at(-1);
  expect(arrival()).toMatchObject({ side: 'right', doorCount: 1 });
  room('Side', 'back', [2.4, 19], 180);
  expect(arrival().doorCount).toBeUndefined();
});
