import { sketchCampus } from '../support/sketchCampus.js';
import { smallCampus } from '../support/smallCampus.js';
import { directions, inside, onward, routeOn } from './trips.js';

const LEFT_OR_RIGHT = /left|right/i;

describe('setting off', () => {
  const campus = smallCampus();
  const opening = (options) => directions(campus, 'hall0', 'A-003', options)[0];

  test("follows the sign's heading", () => {
    expect(opening({ headingDeg: 0 })).toMatch(/^Facing the sign, turn right\./);
    expect(opening({ headingDeg: 180 })).toMatch(/^Facing the sign, turn left\./);
    expect(opening({ headingDeg: 90 })).toMatch(/^Facing the sign, go straight ahead\./);
    expect(opening({ headingDeg: 270 })).toMatch(/^Turn your back to the sign\./);
  });

  test('with no heading names what to walk towards, and no left or right', () => {
    expect(opening()).toBe('Head towards Room A-001. Walk 25 m to Room A-003.');
    expect(opening({ headingDeg: null })).not.toMatch(LEFT_OR_RIGHT);
    expect(directions(campus, 'hall2', 'A-301')[0]).toBe('Head towards the stairs. Walk 10 m.');
    expect(directions(campus, 'courtyard', 'A-001')[0]).not.toMatch(LEFT_OR_RIGHT);
    expect(directions(campus, 'avenue', 'gate')[0]).toMatch(/^Head south towards Main Gate\./);
  });

  test("from a room starts with one's back to its door", () => {
    const opens = (language) => directions(campus, 'door-A-101', 'A-103', { language })[0];
    expect(opens('en')).toBe(
      'With your back to Room A-101, turn right. Walk 20 m to the second door on your right.',
    );
    expect(opens('ar')).toMatch(/^عند خروجك من القاعة A-101، انعطف يمينًا\./);
  });

  test('from a lift in the middle of a corridor names a room, not a side', () => {
    const { nodes, edges } = campus;
    const walkOn = { ...edges[0], fromId: 'lift2', toId: 'beyond' };
    const beyond = { ...nodes.find(({ id }) => id === 'lift2'), id: 'beyond', kind: 'path' };
    const open = { ...campus, nodes: [...nodes, beyond], edges: [...edges, walkOn] };
    expect(directions(open, 'lift0', 'A-201')[0]).toBe(
      'Take the lift up to floor 2. Then head towards Room A-204 and walk 45 m to Room A-201.',
    );
  });
});

test('doors along a curved corridor are not counted', () => {
  const { campus, node, join, building, place } = sketchCampus();
  building('A', [-40, -40, 40, 40]);
  const stops = [0, 15, 30, 45, 60].map((deg) => {
    node(`by${deg}`, ...onward([0, 0], deg, 30), inside());
    node(`door${deg}`, ...onward([0, 0], deg, 28.5), {
      ...inside(0, 'door'),
      facingDeg: deg + 180,
    });
    join([`by${deg}`, `door${deg}`]);
    place(`R${deg}`, `door${deg}`, ...onward([0, 0], deg, 25));
    return `by${deg}`;
  });
  join(stops);
  expect(directions(campus, 'by0', 'R60').at(-1)).toBe('Room R60 is on your right.');
});

describe('an inner office', () => {
  const { campus, node, join, building, place } = sketchCampus();
  building('A', [-30, -10, 30, 50]);
  node('south', 0, 0, inside());
  node('west', -20, 20, inside());
  node('junction', 0, 20, inside());
  node('outer', 1.5, 20, { ...inside(0, 'door'), facingDeg: 90 });
  node('inner', 8, 20, { ...inside(0, 'door'), facingDeg: 90 });
  join(['south', 'junction', 'outer', 'inner']);
  join(['west', 'junction']);
  place('O', 'outer', 4, 20);
  place('I', 'inner', 12, 20);

  test('is reached by way of the outer one, which is named', () => {
    expect(directions(campus, 'south', 'I')[1]).toBe('Turn right into Room O. Walk 8 m to Room I.');
    expect(directions(campus, 'west', 'I')[0]).toMatch(/ to Room I, through Room O\.$/);
  });

  test('is left by way of the outer one', () => {
    node('start', 0, -5, inside(0, 'door'));
    join(['south', 'start']);
    place('S', 'start', 0, -8);
    expect(directions(campus, 'inner', 'S')[0]).toMatch(/^Leave through Room O, then turn left\./);
  });
});

describe('a corridor with rooms on both sides', () => {
  /** North from `start` past rooms W1 to W3 and E1 to E3, then east to room Z. */
  function corridor({ doorsAside, mapped }) {
    const { campus, node, join, building, place } = sketchCampus(33);
    building('A', [-10, -10, 30, 50]);
    const line = ['start'];
    node('start', 0, 0, inside());
    [1, 2, 3].forEach((number) => {
      for (const [wall, sign] of [
        ['W', -1],
        ['E', 1],
      ]) {
        const [id, y] = [wall + number, number * 8 + sign];
        const facing = mapped && { facingDeg: (33 + sign * 90 + 360) % 360 };
        node(id, sign * doorsAside, y, { ...inside(0, 'door'), ...facing });
        place(id, id, sign * 5, y + 2);
        if (doorsAside) {
          node(`by-${id}`, 0, y, inside());
          join([`by-${id}`, id]);
        }
        line.push(doorsAside ? `by-${id}` : id);
      }
    });
    node('corner', 0, 28, inside());
    node('Z', 20, 28, inside(0, 'door'));
    place('Z', 'Z', 24, 28);
    join([...line, 'corner', 'Z']);
    return campus;
  }

  describe.each([
    ['doors that say how they face', { doorsAside: 1.2, mapped: true }],
    ['doors on short side edges', { doorsAside: 1.5 }],
    ['doors on the walls of a narrow corridor', { doorsAside: 0.7 }],
    ["doors on the corridor's own line", { doorsAside: 0 }],
  ])('drawn with %s', (_, drawing) => {
    const campus = corridor(drawing);
    const arrival = (start, place) => routeOn(campus, start, place).steps.at(-1);

    test("tells the door's side and counts along that wall", () => {
      expect(arrival('start', 'E3').text).toBe('Room E3 is the third door on your right.');
      expect(arrival('start', 'W2').text).toBe('Room W2 is the second door on your left.');
      expect(arrival('corner', 'W1')).toMatchObject({ side: 'right', doorCount: 3 });
      expect(arrival('start', 'Z').text).toBe('Room Z is straight ahead.');
    });

    test('anchors a turn to the room before it', () => {
      expect(directions(campus, 'start', 'Z').slice(0, 2)).toEqual([
        'Head towards Room W1. Walk 30 m, just past Room E3.',
        'Turn right. Walk 20 m to Room Z.',
      ]);
      const { landmark } = routeOn(campus, 'start', 'Z').steps[1];
      expect([landmark.relation, landmark.label.code]).toEqual(['after', 'E3']);
    });
  });
});
