import { smallCampus } from '../support/smallCampus.js';
import { toLngLat, workspace } from './helpers.js';

const campus = smallCampus();
campus.places.push({ ...campus.places[1], id: 'twin-1', code: 'T1' });
campus.places.push({ ...campus.places[2], id: 'twin-2', code: 'T1' });
campus.places.push({ ...campus.places[3], id: 'padded', code: 'T01' });
const space = workspace({ 'built/campus.json': campus });
const run = (...args) => space.run(...args, '--campus', 'built');
const json = (...args) => JSON.parse(run(...args, '--json').stdout);

describe('search', () => {
  test('prints the code, both names, the building and the floor', () => {
    expect(run('search', 'معمل', 'الفيزياء').stdout).toBe(
      'A-203 | معمل الفيزياء | Physics Lab | Architecture Building, Floor 2\n',
    );
  });

  test('lists a category for an empty query', () => {
    expect(json('search', '', '--category', 'lab').map(({ id }) => id)).toEqual(['A-203']);
  });

  test('says when nothing matches', () => {
    expect(run('search', 'zzzzzz').stdout).toMatch(/^No places match/);
    expect(json('search', 'zzzzzz')).toEqual([]);
  });

  test('says where it found no campus', () => {
    const { status, stderr } = space.run('search', 'lab', '--campus', 'elsewhere');
    expect(status).toBe(1);
    expect(stderr).toMatch(/^error: elsewhere: no campus is built here/);
  });
});

describe('route', () => {
  test.each([
    ['a QR code', 'A2', 'hall2'],
    ["a sign's link", 'campuswayfinding://qr/A0', 'hall0'],
    ["a place's code, as typed", 'a ١٠٢', 'door-A-102'],
    ['the code that is most like what was typed', 't01', 'door-A-003'],
    ["a place's id", 'twin-2', 'door-A-002'],
    ['a node id', 'avenue', 'avenue'],
    ['a position', toLngLat(3, -42).join(), 'courtyard'],
  ])('starts from %s', (_, from, startNodeId) => {
    const route = json('route', '--from', from, '--to', 'a203');
    expect(route).toMatchObject({ startNodeId, destPlaceId: 'A-203' });
  });

  test('prints numbered steps, in Arabic unless told', () => {
    const args = ['route', '--from', 'gate', '--to', 'A-203'];
    expect(run(...args).stdout).toMatch(/^معمل الفيزياء \| .*\n1\. \p{Script=Arabic}/u);
    expect(run(...args, '--lang', 'en').stdout).toMatch(/^Physics Lab \| .*\n\d+\. .*stairs/s);
  });

  test('takes the lift when asked for a step-free route', () => {
    const { steps } = json('route', '--from', 'gate', '--to', 'A-201', '--step-free');
    const kinds = steps.map(({ kind }) => kind);
    expect(kinds).toContain('takeElevator');
    expect(kinds).not.toContain('takeStairs');
  });

  test.each([
    [['gate', 'A-301', '--step-free'], /No step-free route to this place/],
    [['gate', 'Z-9'], /No place has the code or id "Z-9"/],
    [['nowhere', 'A-203'], /"nowhere" is no QR code/],
    [['gate', 'T1'], /"T1" fits 2 places.*twin-1.*twin-2/],
    [['30.02,31.2', 'A-203'], /far from the campus/],
    [[toLngLat(20, 10).join(), 'A-203'], /inside a building/],
  ])('refuses %j', ([from, to, ...rest], pattern) => {
    const { status, stdout, stderr } = run('route', '--from', from, '--to', to, ...rest);
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toMatch(pattern);
  });
});
