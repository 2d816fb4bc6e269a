import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const FAKE_TOKEN = 'pk.not-a-real-token';
export const BUILDS = [
  { name: 'with no token', token: '' },
  { name: 'with a token', token: FAKE_TOKEN },
];

const NATIVE_PROJECT_SOURCES = [
  'app.config.js',
  'app.json',
  'locales',
  'package.json',
  'plugins',
  'react-native.config.js',
  'scripts',
  'src',
  'tools',
];

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'campus-phone-'));

/** Runs one of Expo's programs offline, and gives what it printed. */
export const runExpo = (program, args, { token, cwd, env }) =>
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin', program), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', MAPBOX_TOKEN: token, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** Writes both native projects into a copy of the app, and gives the copy's folder. */
export function prebuildCopy({ token, env }) {
  const cwd = scratchFolder();
  for (const name of NATIVE_PROJECT_SOURCES)
    cpSync(name, path.join(cwd, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(cwd, 'node_modules'));
  runExpo('cli', ['prebuild', '--no-install'], { token, cwd, env });
  return cwd;
}
