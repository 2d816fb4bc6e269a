import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { findingLine } from '../../tools/findings.js';
import { applyRoomList } from '../../tools/roomList/applyRoomList.js';
import { readRoomLists } from '../../tools/roomList/readRoomList.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { workspace } from './helpers.js';

const CODES = { A: ['A-101', '007', '2.10', '2.01', '12'], B: ['B-204', '12', 'WC1'] };

export function unnamedCampus() {
  const { campus, node, building, place } = sketchCampus();
  building('A', [0, 0, 20, 20], { code: 'A', nameAr: 'مبنى الإدارة' });
  building('B', [30, 0, 50, 20], { code: 'B', nameAr: 'مبنى الكهرباء' });
  for (const [buildingId, codes] of Object.entries(CODES)) {
    node(buildingId, 0, 0, { buildingId, level: 0 });
    for (const code of codes) {
      const names = { nameAr: `غرفة ${code}`, nameEn: `Room ${code}`, generatedLabel: true };
      place(`${buildingId}/${code}`, buildingId, 0, 0, { code, category: 'facility', ...names });
    }
  }
  Object.assign(campus.places.at(-1), {
    type: 'toilets',
    audience: 'women',
    nameAr: 'دورة مياه WC1 (سيدات)',
    nameEn: 'Toilets WC1 (women)',
  });
  place('A', 'A', 0, 0, { code: '1020', type: 'building' });
  return campus;
}

export const csv = (table, options) => Papa.unparse(table, { newline: '\n', ...options });
export const workbook = (table) => writeExcelFile(table).toBuffer();

/** Reads a list and joins it to a campus. `lines` are the findings. */
export async function joined(
  content,
  { name = 'rooms.csv', encoding, campus = unnamedCampus() } = {},
) {
  const file = workspace({ [name]: await content }).pathOf(name);
  const list = await readRoomLists([{ file }], encoding);
  const { places, findings } = applyRoomList(campus, list.rows);
  const place = (id) => places.find((each) => each.id === id);
  return { places, place, lines: [...list.findings, ...findings].map(findingLine) };
}
