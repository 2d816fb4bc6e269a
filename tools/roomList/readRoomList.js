import path from 'node:path';
import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { fileError, readText } from '../files.js';
import { InputError } from '../InputError.js';
import { shownPath } from '../paths.js';
import { isBlank } from './cells.js';
import { findHeader, HEADER_WITHIN_ROWS } from './header.js';
import { HEADER_ADVICE, NO_HEADER, readTable } from './table.js';

const SEPARATORS = [',', ';', '\t', '|', '،', '؛'];
const MAX_ROWS = 50_000;
const UNDECODED = /[\uFFFD\0]/;

const tooManyRows = (file) =>
  fileError(file, `the list has more than the limit of ${MAX_ROWS.toLocaleString('en')} rows.`);

async function readSheets(file) {
  const { readWorkbook } = await import('./workbook.js');
  const sheets = readWorkbook(file);
  if (sheets.some(({ lines }) => lines.length > MAX_ROWS)) throw tooManyRows(file);
  return sheets.map((sheet) => ({
    ...sheet,
    source: sheets.length > 1 ? `${shownPath(file)}, sheet ${sheet.name}` : shownPath(file),
  }));
}

function assertDecoded(text, file, encoding) {
  const undecodedAt = text.search(UNDECODED);
  if (undecodedAt < 0) return;
  const row = text.slice(0, undecodedAt).split('\n').length;
  throw fileError(
    file,
    `row ${row} is not ${encoding} text. Save the list as .xlsx or "CSV UTF-8", or name its code page, such as windows-1256, with --encoding or in settings.json.`,
  );
}

/** The first `count` lines that are not blank, and the number of one with an open quotation. */
function filledLines(text, delimiter, count) {
  const lines = [];
  let number = 0;
  let unclosedAt;
  function step({ data: cells, errors }, parser) {
    number += 1;
    if (errors.length > 0) unclosedAt ??= number;
    if (cells.some(Boolean) && !isBlank(cells)) lines.push({ number, cells });
    if (lines.length >= count) parser.abort();
  }
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
  return { lines, unclosedAt };
}

function readSeparatedText(file, encoding, mayBeOther) {
  const text = readText(file, encoding).replace(/\r\n?/g, '\n');
  // A title above the header misleads a guess, so the separator is the one that gives a header.
  const separator = SEPARATORS.find((each) =>
    findHeader(filledLines(text, each, HEADER_WITHIN_ROWS).lines),
  );
  if (separator || !mayBeOther) assertDecoded(text, file, encoding);

  const { lines, unclosedAt } = filledLines(text, separator ?? ',', separator ? MAX_ROWS + 1 : 1);
  if (lines.length > MAX_ROWS) throw tooManyRows(file);
  if (separator && unclosedAt) {
    throw fileError(file, `row ${unclosedAt} has a quotation mark that is not closed.`);
  }
  return { source: shownPath(file), lines };
}

/**
 * Reads room lists: workbooks, or text with any separator.
 * @param {{ file: string, mayBeOther?: boolean }[]} lists `mayBeOther` marks a file that may turn
 *   out to be no list, such as a licence
 * @returns {Promise<{ rows: object[], findings: object[] }>}
 */
export async function readRoomLists(lists, encodingName) {
  const encoding = normalizeEncoding(encodingName ?? 'utf-8');
  if (!encoding) {
    throw new InputError(
      `"${encodingName}" is no known encoding. Arabic Windows uses windows-1256.`,
    );
  }
  const tables = [];
  for (const { file, mayBeOther } of lists) {
    const isWorkbook = path.extname(file).toLowerCase() === '.xlsx';
    const sheets = isWorkbook
      ? await readSheets(file)
      : [readSeparatedText(file, encoding, mayBeOther)];
    const read = sheets.map((sheet) => readTable({ ...sheet, fileName: path.parse(file).name }));
    if (!mayBeOther && !read.some(({ rows }) => rows)) {
      throw fileError(file, `${NO_HEADER}. ${HEADER_ADVICE}`);
    }
    tables.push(...read);
  }
  return {
    rows: tables.flatMap(({ rows }) => rows ?? []),
    findings: tables.flatMap(({ findings }) => findings),
  };
}
