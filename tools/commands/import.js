import fs from 'node:fs';
import path from 'node:path';
import { readManifest, REPORT_FILE } from '../campus/builtFolder.js';
import { updateFolder } from '../campus/updateFolder.js';
import { fileError } from '../files.js';
import { findingLine } from '../findings.js';
import { InputError } from '../InputError.js';
import { APP_CAMPUS_DIR, bundledCampusFolder, IN_CHECKOUT, shownPath } from '../paths.js';
import { counted, print, printProblem, progressPrinter } from '../terminal.js';

function outputFolder(out) {
  if (!out && !IN_CHECKOUT) throw new InputError('Name the folder to build into with --out.');
  const folder = path.resolve(out ?? APP_CAMPUS_DIR);
  if (fs.existsSync(folder) && !fs.statSync(folder).isDirectory()) {
    throw fileError(folder, '--out takes a folder, and this is a file.');
  }
  return folder;
}

/** What to import: what the user names, what was imported last, or the bundled campus. */
function chooseInput(files, { refresh, encoding }, last) {
  const bundled = bundledCampusFolder();
  if (files.length > 0) {
    if (refresh) throw new InputError('--refresh takes no files.');
    return { named: files.map((file) => path.resolve(file)), bundled, encoding };
  }
  // Naming another campus in package.json is a newer choice than the last import.
  if (refresh && last?.bundled === bundled) {
    return { named: last.named, bundled, encoding: encoding ?? last.encoding };
  }
  return { named: [bundled], bundled, encoding };
}

const trialNotice = ({ named }) =>
  `The app shows ${named.map(shownPath).join(', ')}. To put the bundled campus back: npm run campus -- import`;

/** The `import` command. */
export async function run(files, options) {
  const folder = outputFolder(options.out);
  const input = chooseInput(files, options, readManifest(folder));
  const isTrial = folder === APP_CAMPUS_DIR && input.named.join() !== input.bundled;
  // Said first, since it is also the way out where the files of the trial are gone.
  if (isTrial && options.refresh) print(trialNotice(input));

  const { errors, ...result } = await updateFolder(folder, input, {
    allowRemovals: options.allowRemovals,
    onProgress: options.quiet ? () => {} : progressPrinter(),
  });
  const pointer = `Every floor and finding is in ${shownPath(path.join(folder, REPORT_FILE))}`;
  if (!options.quiet) print(result.report);
  if (errors) {
    printProblem(errors.map(findingLine));
    throw new InputError(
      `${counted(errors.length, 'error')} stopped the import, and nothing was built. ${pointer}`,
    );
  }

  if (options.quiet) return print(result.changes);
  const outcome = result.wasBuilt
    ? `Built ${shownPath(folder)}`
    : `${shownPath(folder)} is up to date`;
  print([...result.changes, `${outcome}: ${result.summary}.`, pointer, result.location]);
  if (isTrial && !options.refresh) print(trialNotice(input));
}
