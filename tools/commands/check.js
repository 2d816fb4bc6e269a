import { campusFileIn } from '../campus/builtFolder.js';
import { campusShape } from '../check/campusShape.js';
import { checkCampus } from '../check/checkCampus.js';
import { isError } from '../findings.js';
import { checkLines } from '../report/lines.js';
import { print } from '../terminal.js';
import { readValidJson } from '../validJson.js';

/** The `check` command. */
export function run(options) {
  const checked = checkCampus(readValidJson(campusFileIn(options.campus), campusShape));
  print(checkLines(checked));
  if (checked.findings.some(isError)) process.exitCode = 1;
}
