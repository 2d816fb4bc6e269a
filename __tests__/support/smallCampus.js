import { sketchCampus } from './sketchCampus.js';

/**
 * A campus with only the required fields. From `gate`, a path runs north to `courtyard` and on
 * to building A's `entrance`. On each of A's floors 0 to 2, a corridor runs east from `hall<level>`
 * past rooms A-<level>01 to 03 (south side) and 04 (north side). The stairs are at its west end,
 * and go on to A-301. The lift is at its far east end.
 */
export function smallCampus(turnedDeg = 0) {
  const { campus, node, join, building, place } = sketchCampus(turnedDeg);
  building('A', [-12, 0, 52, 20], {
    nameAr: 'مبنى العمارة',
    nameEn: 'Architecture Building',
    floors: [0, 1, 2, 3],
  });
  node('gate', -60, -100);
  node('avenue', -60, -40);
  node('courtyard', 0, -40);
  node('entrance', 0, 0, { kind: 'entrance', buildingId: 'A', level: 0 });
  join(['gate', 'avenue', 'courtyard', 'entrance']);
  place('gate', 'gate', -60, -100, {
    code: '',
    nameAr: 'البوابة الرئيسية',
    nameEn: 'Main Gate',
    category: 'facility',
  });

  for (const level of [0, 1, 2, 3]) {
    const inside = { buildingId: 'A', level };
    const corridor = [`stairs${level}`, `hall${level}`];
    node(`stairs${level}`, -10, 10, { ...inside, kind: 'stair' });
    node(`hall${level}`, 0, 10, inside);
    for (const room of level < 3 ? [1, 2, 3, 4] : [1]) {
      const code = `A-${level}0${room}`;
      const north = room === 4 ? 1 : -1;
      node(`by-${code}`, room * 8, 10, inside);
      node(`door-${code}`, room * 8, 10 + north * 1.5, { ...inside, kind: 'door' });
      join([`by-${code}`, `door-${code}`]);
      place(code, `door-${code}`, room * 8, 10 + north * 5);
      corridor.push(`by-${code}`);
    }
    if (level < 3) {
      node(`lift${level}`, 50, 10, { ...inside, kind: 'elevator' });
      corridor.push(`lift${level}`);
    }
    join(corridor);
  }
  join(['entrance', 'hall0']);
  join(['stairs0', 'stairs1', 'stairs2', 'stairs3'], { kind: 'stairs' });
  join(['lift0', 'lift1', 'lift2', 'lift0'], { kind: 'elevator' });

  const lab = campus.places.find(({ id }) => id === 'A-203');
  Object.assign(lab, { nameAr: 'معمل الفيزياء', nameEn: 'Physics Lab', category: 'lab' });
  campus.qrAnchors.push(
    {
      code: 'A0',
      nodeId: 'hall0',
      headingDeg: turnedDeg,
      labelAr: 'بهو مبنى العمارة',
      labelEn: 'Architecture lobby',
    },
    { code: 'A2', nodeId: 'hall2', labelAr: 'ممر الطابق الثاني', labelEn: 'Floor 2 corridor' },
  );
  return campus;
}
