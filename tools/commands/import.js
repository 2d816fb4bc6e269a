import fs from 'node:fs';
import path from 'node:path';
import { builtFiles, readManifest, writeBuiltFolder } from '../campus/builtFolder.js';
import { fingerprintOf, hashOf } from '../campus/fingerprint.js';
import { findSources, ISSUED_FILE } from '../campus/sources.js';
import { fileError } from '../files.js';
import { findingLine, isError, reportLines, subjectText } from '../findings.js';
import { InputError } from '../InputError.js';
import { APP_CAMPUS_DIR, bundledCampusFolder, IN_CHECKOUT, shownPath } from '../paths.js';
import { counted, print, printProblem, progressPrinter } from '../terminal.js';

const BACK_TO_BUNDLED = '"npm run campus -- import" puts the bundled campus back.';

function outputFolder(out) {
  if (!out && !IN_CHECKOUT) throw new InputError('Name the folder to build into with --out.');
  const folder = path.resolve(out ?? APP_CAMPUS_DIR);
  if (fs.existsSync(folder) && !fs.statSync(folder).isDirectory()) {
    throw fileError(folder, '--out takes a folder, and this is a file.');
  }
  return folder;
}

/** What to import: what the user names, what was imported last, or the bundled campus. */
function chooseInput(files, options, folder, last) {
  const bundled = bundledCampusFolder();
  if (files.length > 0) {
    if (options.refresh) throw new InputError('--refresh takes no files.');
    return { named: files.map((file) => path.resolve(file)), encoding: options.encoding };
  }
  // Naming another campus in package.json is a newer choice than the last import.
  if (options.refresh && last && path.resolve(folder, last.bundled) === bundled) {
    return {
      named: last.named.map((file) => path.resolve(folder, file)),
      encoding: options.encoding ?? last.encoding,
    };
  }
  return { named: [bundled], encoding: options.encoding };
}

function summaryOf({ buildings, floors, places, qrAnchors, dataVersion }) {
  const counts = [
    counted(buildings.length, 'building'),
    counted(floors.length, 'floor plan'),
    counted(places.length, 'place'),
    counted(qrAnchors.length, 'QR anchor'),
  ];
  return `${counts.join(', ')}; version ${dataVersion.version}`;
}

/** The `import` command. */
export async function run(files, options) {
  const folder = outputFolder(options.out);
  const last = readManifest(folder);
  const { named, encoding } = chooseInput(files, options, folder, last);
  const fromFolder = (file) => path.relative(folder, file);
  const inFolder = (file) => path.resolve(folder, file);

  if (folder === APP_CAMPUS_DIR && named.join() !== bundledCampusFolder()) {
    print(`The app holds ${named.map(shownPath).join(', ')}. ${BACK_TO_BUNDLED}`);
  }

  const sources = findSources(named);
  const recordFile = path.join(sources.folder ?? folder, ISSUED_FILE);
  const inputs = sources.entries.map(({ file }) => file).filter((file) => file !== recordFile);
  const fingerprint = (otherInputs) =>
    fingerprintOf([...inputs, ...otherInputs], { encoding, named: named.map(fromFolder) });
  const recordHash = () => fs.existsSync(recordFile) && hashOf(fs.readFileSync(recordFile));

  const isUpToDate =
    last?.fingerprint === fingerprint(last?.otherInputs.map(inFolder) ?? []) &&
    last.recordHash === recordHash() &&
    last.files.every((name) => fs.existsSync(inFolder(name)));
  if (isUpToDate) {
    if (!options.quiet)
      print([...last.report, `${shownPath(folder)} is up to date: ${last.summary}.`]);
    return;
  }

  const { buildCampus } = await import('../campus/buildCampus.js');
  const built = await buildCampus(sources, {
    encoding,
    allowRemovals: options.allowRemovals,
    keptRecordFile:
      last?.files.includes(ISSUED_FILE) &&
      fs.existsSync(inFolder(ISSUED_FILE)) &&
      inFolder(ISSUED_FILE),
    onProgress: options.quiet ? () => {} : progressPrinter(),
  });
  if (!built.campus) {
    const errors = built.findings.filter(isError);
    printProblem(errors.map(findingLine));
    throw new InputError(
      `${counted(errors.length, 'error')} stopped the import. Nothing was written.`,
    );
  }

  const contents = builtFiles(built.campus, built.images);
  if (!sources.folder) contents.set(ISSUED_FILE, built.record);
  const manifest = {
    named: named.map(fromFolder),
    bundled: fromFolder(bundledCampusFolder()),
    encoding,
    otherInputs: built.otherInputs.map(fromFolder),
    fingerprint: fingerprint(built.otherInputs),
    recordHash: hashOf(built.record),
    summary: summaryOf(built.campus),
    report: reportLines(built.findings),
  };
  writeBuiltFolder(folder, contents, manifest, sources.folder ? [[recordFile, built.record]] : []);

  if (!options.quiet) print(manifest.report);
  print([
    ...built.removedPlaces.map((place) => `Removed place ${subjectText(place)}.`),
    ...built.removedCodes.map(
      (sign) => `Removed QR code ${subjectText(sign)}. Take its sign down.`,
    ),
  ]);
  if (!options.quiet) print(`Built ${shownPath(folder)}: ${manifest.summary}.`);
}
