import fs from 'node:fs';
import { read, SSF, utils } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { getOrAdd } from '../collections.js';
import { fileError } from '../files.js';
import { InputError } from '../InputError.js';
import { namesInZip, unpackZip } from '../zip.js';

const MAX_CONTENT_MB = 30;
const MAX_COLUMNS = 256;

// SheetJS spends time on each formatted empty cell, and makes a cell for all that a link spans.
const EMPTY_CELLS_AND_LINKS = /<(?:\w+:)?(?:c r="\w+"[^<>]*\/|hyperlink [^<>]*\/)>|<row [^<>]*\/>/g;
const EMPTY_ROWS = /<row r="\d+"[^<>]*><\/row>/g;

/** The workbook less its pictures and empty cells, refused if what is left is too large. */
function trimmed(bytes) {
  const names = namesInZip(bytes).filter((name) => /\.(xml|rels)$/i.test(name));
  const parts = [...unpackZip(bytes, names)].map(([name, part]) => {
    const xml = part.toString('latin1').replace(EMPTY_CELLS_AND_LINKS, '').replace(EMPTY_ROWS, '');
    return [name, Buffer.from(xml, 'latin1')];
  });
  if (parts.reduce((total, [, part]) => total + part.length, 0) > MAX_CONTENT_MB * 1e6) {
    throw new InputError(`its cells take more than the limit of ${MAX_CONTENT_MB} MB.`);
  }
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

function open(file) {
  const bytes = fs.readFileSync(file);
  try {
    const workbook = read(trimmed(bytes), { cellNF: true, cellHTML: false, cellFormula: false });
    const lost = workbook.SheetNames.find((name) => !workbook.Sheets[name]);
    if (lost) throw new InputError(`its sheet ${lost} is damaged.`);
    return workbook;
  } catch (error) {
    const cause = error instanceof InputError ? error.message : `${error.message}.`;
    const advice = 'Copy the rows and columns of the list alone into a new workbook.';
    throw fileError(file, `this is not an .xlsx workbook that can be read: ${cause} ${advice}`);
  }
}

/** A cell as Excel shows it, so that the room 2.10 is not 2.1. A date is written as ISO. */
function shown({ t: type, v: value, w: text, z: format }) {
  if (type === 'n' && SSF.is_date(format ?? '')) return SSF.format('yyyy-mm-dd', value);
  return type === 's' ? value : (text ?? String(value ?? ''));
}

/** Repeats a merged cell in each row that it spans, and notes there the columns that are `merged`. */
function fillMerges(lineByRow, merges) {
  const rows = [...lineByRow.keys()].sort((a, b) => a - b);
  const positionOf = new Map(rows.map((row, position) => [row, position]));
  for (const { s: start, e: end } of merges) {
    const text = lineByRow.get(start.r)?.cells[start.c];
    for (let i = positionOf.get(start.r) + 1; text && rows[i] <= end.r; i += 1) {
      const line = lineByRow.get(rows[i]);
      if (line.merged.has(start.c)) break;
      line.cells[start.c] = text;
      line.merged.add(start.c);
    }
  }
  return rows.map((row) => lineByRow.get(row));
}

function linesOf(sheet) {
  const lineByRow = new Map();
  for (const address of Object.keys(sheet).filter((key) => !key.startsWith('!'))) {
    const { r: row, c: column } = utils.decode_cell(address);
    const text = shown(sheet[address]);
    if (!text.trim() || column >= MAX_COLUMNS) continue;
    const line = getOrAdd(lineByRow, row, () => ({
      number: row + 1,
      cells: [],
      merged: new Set(),
    }));
    line.cells[column] = text;
  }
  return fillMerges(lineByRow, sheet['!merges'] ?? []);
}

/** Each sheet's `name` and its filled `lines`. */
export function readWorkbook(file) {
  const { SheetNames, Sheets } = open(file);
  return SheetNames.map((name) => ({ name, lines: linesOf(Sheets[name]) }));
}
