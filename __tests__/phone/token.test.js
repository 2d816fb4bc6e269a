import { spawnSync } from 'node:child_process';

const readToken = (MAPBOX_TOKEN) =>
  spawnSync(process.execPath, ['--print', "require('./plugins/mapboxToken.cjs').mapboxToken"], {
    env: { ...process.env, MAPBOX_TOKEN },
    encoding: 'utf8',
  });

describe('the Mapbox token', () => {
  it('comes from the environment', () => {
    expect(readToken('pk.not-a-real-token').stdout.trim()).toBe('pk.not-a-real-token');
  });

  it('is absent when blank', () => {
    expect(readToken(' ').stdout.trim()).toBe('undefined');
  });

  it('is refused when it is a secret one, and is not printed', () => {
    const { status, stdout, stderr } = readToken('sk.not-a-real-token');
    expect(status).toBe(1);
    expect(stderr).toContain('MAPBOX_TOKEN must be a public token');
    expect(stdout + stderr).not.toContain('not-a-real-token');
  });
});
