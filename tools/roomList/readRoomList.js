import path from 'node:path';
import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { fileError, readText } from '../files.js';
import { InputError } from '../InputError.js';
import { shownPath } from '../paths.js';
import { findHeader, HEADER_ADVICE, NO_HEADER, readTable } from './table.js';

const SEPARATORS = [',', ';', '\t', '|', '،', '؛'];
const HEADER_WITHIN_ROWS = 50;
const UNDECODED = /[\uFFFD\0]/;

async function readWorkbook(file) {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(file).catch((error) => {
    throw fileError(file, `this is not an .xlsx workbook, or it is damaged (${error.message}).`);
  });
  return sheets.map(({ sheet, data }) => ({
    source: sheets.length > 1 ? `${shownPath(file)}, sheet ${sheet}` : shownPath(file),
    table: data,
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

function readSeparatedText(file, encoding, mayBeOther) {
  const text = readText(file, encoding).replace(/\r\n?/g, '\n');
  const parse = (delimiter, preview) => Papa.parse(text, { delimiter, preview, newline: '\n' });
  // A title above the header misleads a guess, so the separator is the one that gives a header.
  const separator = SEPARATORS.find((each) => findHeader(parse(each, HEADER_WITHIN_ROWS).data));
  if (separator || !mayBeOther) assertDecoded(text, file, encoding);
  if (!separator) return { source: shownPath(file), table: [[text]] };

  const { data, errors } = parse(separator);
  if (errors.length > 0) {
    throw fileError(file, `row ${errors[0].row + 1} has a quotation mark that is not closed.`);
  }
  return { source: shownPath(file), table: data };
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
      ? await readWorkbook(file)
      : [readSeparatedText(file, encoding, mayBeOther)];
    const read = sheets.map(({ source, table }) => readTable(table, source));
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
