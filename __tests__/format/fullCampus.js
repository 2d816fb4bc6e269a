import { smallCampus } from '../support/smallCampus.js';

/** The small campus, with each optional field on some record. */
export function fullCampus() {
  const campus = smallCampus();
  const [building] = campus.buildings;
  const { outline } = building;
  const [wall] = outline.coordinates;
  const set = (records, isWanted, fields) => Object.assign(records.find(isWanted), fields);
  const withId = (wanted) => (record) => record.id === wanted;

  Object.assign(building, {
    code: 'A',
    aliases: ['العمارة'],
    generatedLabel: false,
    floorRefs: { 1: 'M', 2: '1' },
  });
  set(campus.places, withId('A-001'), {
    type: 'toilets',
    audience: 'women',
    wheelchair: true,
    aliases: ['حمام'],
    generatedLabel: true,
    doorless: false,
    otherDoorNodeIds: ['door-A-002'],
    outline,
  });
  campus.places.push({
    ...campus.places.find(withId('A-002')),
    id: 'A-401',
    code: 'A-401',
    undrawn: true,
    level: 4,
    doorNodeId: 'entrance',
  });
  set(campus.nodes, withId('door-A-001'), { facingDeg: 180 });
  set(campus.edges, ({ toId }) => toId === 'avenue', { unmapped: true, stepFree: false });
  set(campus.edges, ({ toId }) => toId === 'courtyard', { kind: 'ramp', incline: 'up' });
  set(campus.edges, ({ toId }) => toId === 'stairs3', { escalator: true });
  campus.qrAnchors[1].proposed = 'lift';

  const shape = (kind, geometry) => ({ type: 'Feature', properties: { kind }, geometry });
  const plan = { planImage: 'plans/a_0.png', bounds: wall.slice(1).reverse(), rotation: 0 };
  const full = {
    ...campus,
    nameAr: 'كلية',
    nameEn: 'Faculty',
    attribution: '© The faculty',
    demo: true,
    floors: [{ buildingId: 'A', level: 0, ...plan }],
    ground: {
      type: 'FeatureCollection',
      features: [
        shape('otherBuilding', outline),
        shape('path', { type: 'LineString', coordinates: wall.slice(0, 2) }),
      ],
    },
  };
  return JSON.parse(JSON.stringify(full));
}
