import { checkCampus } from '../../tools/check/checkCampus.js';
import { checkLines } from '../../tools/report/lines.js';
import { smallCampus } from '../support/smallCampus.js';
import { workspace } from './helpers.js';

const withId = (records, id) => records.find((record) => record.id === id);
const edgeBetween = ({ edges }, fromId, toId) =>
  edges.find((edge) => edge.fromId === fromId && edge.toId === toId);
const walk = (fromId, toId) => ({
  fromId,
  toId,
  lengthM: 99,
  kind: 'walk',
  stepFree: true,
  bidirectional: false,
});

const linesOf = (campus) => checkLines(checkCampus(campus)).slice(1, -1);

/** The lines that a change to the small campus adds to its report. */
function linesAfter(change) {
  const campus = smallCampus();
  const before = new Set(linesOf(campus));
  change(campus);
  return linesOf(campus).filter((line) => !before.has(line));
}

test('a warning gives the id, the name, where it is and what to do', () => {
  expect(linesOf(smallCampus())).toEqual([
    'warning: A "مبنى العمارة" (Architecture Building, Floor 3): No step-free way leads to this floor. If a lift, a ramp or a level path serves it, add that to the map. Not step-free: A-301.',
    'warning: A "مبنى العمارة" (Architecture Building, Floor 1): The floor has no QR anchor. Add a node with qr=yes and level=1 where a sign will hang.',
    'warning: A "مبنى العمارة" (Architecture Building, Floor 3): The floor has no QR anchor. Add a node with qr=yes and level=3 where a sign will hang.',
  ]);
});

test.each([
  ['a missing door', (c) => (withId(c.places, 'A-101').doorNodeId = 'gone'), /A-101 .*node gone/],
  ['a missing other door', (c) => (c.places[1].otherDoorNodeIds = ['gone']), /A-001 .*node gone/],
  ['an edge to nowhere', (c) => c.edges.push(walk('gate', 'gone')), /gate→gone .*node gone/],
  ['a missing anchor node', (c) => (c.qrAnchors[0].nodeId = 'gone'), /A0 .*node gone/],
  ['a missing entrance', (c) => c.buildings[0].entranceNodeIds.push('gone'), /A .*node gone/],
  ['a floor of no building', (c) => c.floors.push({ buildingId: 'Z', level: 0 }), /building Z/],
  ['a repeated place id', (c) => c.places.push(c.places[1]), /A-001 .*Duplicate id/],
  ['a repeated node id', (c) => c.nodes.push(c.nodes[0]), /gate .*Duplicate id/],
  ['a repeated QR code', (c) => (c.qrAnchors[1].code = 'a-0'), /a-0 .*Duplicate QR code/],
  ['a door elsewhere', (c) => (c.places[1].doorNodeId = 'gate'), /A-001 .*another building/],
  ['a door upstairs', (c) => (c.places[1].doorNodeId = 'door-A-101'), /A-001 .*another floor/],
  ['a walk upstairs', (c) => c.edges.push(walk('hall0', 'hall1')), /joins floors 0 and 1/],
  ['a walk through a wall', (c) => c.edges.push(walk('hall0', 'gate')), /inner node hall0/],
  [
    'step-free stairs',
    (c) => (edgeBetween(c, 'stairs0', 'stairs1').stepFree = true),
    /stairs0→stairs1 .*marked step-free/,
  ],
])('%s is an error', (_, change, pattern) => {
  const errors = linesAfter(change).filter((line) => line.startsWith('error: '));
  expect(errors).toEqual([expect.stringMatching(pattern)]);
});

test.each([
  ['a stray marker', (c) => (c.places[1].centroid[1] += 0.001), /A-001 .*far from its room/],
  ['a short edge', (c) => (c.edges[0].lengthM = 10), /gate→avenue .*straight line of 60.0 m/],
  ['an unnamed building', (c) => (c.buildings[0].generatedLabel = true), /A .*generated.*name:ar/],
  ['a generated label', (c) => (c.places[1].generatedLabel = true), /A-001 .*generated/],
  [
    'a door that only lets people in',
    (c) => (edgeBetween(c, 'by-A-101', 'door-A-101').bidirectional = false),
    /A-101 .*No route leads out/,
  ],
  [
    'a door that wheelchairs cannot leave by',
    (c) => {
      edgeBetween(c, 'by-A-101', 'door-A-101').bidirectional = false;
      c.edges.push({ ...walk('door-A-101', 'by-A-101'), stepFree: false });
    },
    /A-101 .*No step-free way leads out of it\./,
  ],
])('%s is a warning', (_, change, pattern) => {
  const lines = linesAfter(change);
  expect(lines).toEqual([expect.stringMatching(pattern)]);
  expect(lines[0]).toMatch(/^warning: /);
});

describe('the check command', () => {
  const check = (campus) =>
    workspace({ 'built/campus.json': campus }).run('check', '--campus', 'built');

  test('exits 0 on warnings, and counts them', () => {
    const { status, stdout } = check(smallCampus());
    expect(status).toBe(0);
    expect(stdout).toMatch(/^13 of 13 rooms reachable, 12 step-free\.\n/);
    expect(stdout).toMatch(/\n0 errors, 3 warnings\.\n$/);
  });

  test('exits 1 on an error, and keeps a name on its line as text', () => {
    const campus = smallCampus();
    Object.assign(campus.places[1], {
      doorNodeId: 'gone',
      nameAr: '=1+1 <b>"x"</b>\n\u001b[2Jend',
    });
    const { status, stdout } = check(campus);
    expect(status).toBe(1);
    expect(stdout).toContain('error: A-001 "=1+1 <b>"x"</b> [2Jend" (');
    expect(stdout).toMatch(/\n1 error, 3 warnings\.\n$/);
  });

  test.each([
    ['{"buildings": [', /campus\.json: this is not valid JSON/],
    [
      { ...smallCampus(), places: [{ ...smallCampus().places[1], code: 204 }] },
      /places\[0\]\.code: .*expected string.* \(in "A-001"\)/,
    ],
    [{ ...smallCampus(), nodes: [{ id: 'n', lng: 'east' }] }, /campus\.json: nodes\[0\]\.lng: /],
  ])('names the fault of a damaged file', (content, pattern) => {
    const { status, stderr } = check(content);
    expect(status).toBe(1);
    expect(stderr).toMatch(pattern);
  });
});
