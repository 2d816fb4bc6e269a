import { execFileSync } from 'node:child_process';
import { addLaunchHints } from './launchHints.js';

/** Exports the web app to `folder`. Its addresses are relative, so it runs under any path. */
export function exportWeb(folder, env) {
  const args = ['node_modules/expo/bin/cli', 'export', '--platform=web', '--output-dir', folder];
  execFileSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_URL: '.', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  addLaunchHints(folder);
}
