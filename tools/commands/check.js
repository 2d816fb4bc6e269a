import { campusFileIn } from '../campus/builtFolder.js';
import { campusShape } from '../check/campusShape.js';
import { checkCampus } from '../check/checkCampus.js';
import { isError, reportLines } from '../findings.js';
import { print } from '../terminal.js';
import { readValidJson } from '../validJson.js';

/** The `check` command. */
export function run(options) {
  const findings = checkCampus(readValidJson(campusFileIn(options.campus), campusShape));
  print(reportLines(findings));
  if (findings.some(isError)) process.exitCode = 1;
}
