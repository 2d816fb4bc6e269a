import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const entry = createRequire(import.meta.url).resolve('@mapbox/mapbox-gl-rtl-text');

/** The ICU shaping and reordering that Mapbox's renderers use, as a script for a map's worker. */
export const MAPBOX_TEXT_SCRIPT = path.join(entry, '../../dist/mapbox-gl-rtl-text.js');

/** Gives a function from a label to the characters that Mapbox draws, line by line from the left. */
export async function loadMapboxShaper() {
  const icu = await new Promise((registerRTLTextPlugin) => {
    new Function('self', readFileSync(MAPBOX_TEXT_SCRIPT, 'utf8'))({ registerRTLTextPlugin });
  });
  return (label) =>
    icu.processBidirectionalText(icu.applyArabicShaping(label), []).map((line) => line.trim());
}
