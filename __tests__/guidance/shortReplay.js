import { createReplay } from '../../bench/walks/replay.js';

/** A few walks and departures, for comparing engines. */
export function main(campus) {
  const replay = createReplay(campus, { seed: 1 });
  return { walks: replay.walks(10), departures: replay.departures(5) };
}
