import { parseArgs } from 'node:util';
import { jest } from '@jest/globals';
import { camelCase, mapKeys } from 'es-toolkit';
import { run as importCampus } from '../../tools/commands/import.js';
import { run as printSigns } from '../../tools/commands/signs.js';
import { describeFailure } from '../../tools/terminal.js';
import { PROGRESS_LINES, workspace } from './helpers.js';

const OPTIONS = {
  out: { type: 'string' },
  campus: { type: 'string' },
  quiet: { type: 'boolean' },
  'allow-removals': { type: 'boolean' },
};

function runCommand([name, ...args]) {
  const { positionals, values } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const options = mapKeys({ ...values }, (_, flag) => camelCase(flag));
  return name === 'import'
    ? importCampus(positionals, options)
    : printSigns({ out: 'signs.pdf', ...options });
}

/** A workspace that runs `import` and `signs` in this process, and so loads their code only once. */
export function quickWorkspace(files) {
  const space = workspace(files);
  async function run(...args) {
    const result = { status: 0, stdout: '', stderr: '' };
    const spies = ['stdout', 'stderr'].map((stream) =>
      jest.spyOn(process[stream], 'write').mockImplementation((text) => {
        result[stream] += text.replace(PROGRESS_LINES, '');
      }),
    );
    const home = process.cwd();
    process.chdir(space.pathOf('.'));
    try {
      await runCommand(args);
    } catch (error) {
      result.stderr += `error: ${describeFailure(error)}\n`;
      result.status = 1;
    } finally {
      process.chdir(home);
      spies.forEach((spy) => spy.mockRestore());
    }
    return result;
  }
  return { ...space, run };
}
