import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { glyphsOf } from '../../scripts/glyphRanges.js';
import { floorName, LANGUAGES } from '../../src/i18n/names.js';
import { buildingAnchors, buildingLabels, roomLabels } from '../../src/map/scene/campusFeatures.js';
import { FONTS } from '../../src/map/style/constants.js';
import { loadDemoCampus } from '../support/demoCampus.js';
import { loadMapboxShaper } from '../support/mapboxText.js';

const folder = mkdtempSync(path.join(tmpdir(), 'glyphs-'));
beforeAll(() => execFileSync(process.execPath, ['scripts/write-glyphs.js', folder]));
afterAll(() => rmSync(folder, { recursive: true }));

const charactersOf = (font) =>
  new Set(
    readdirSync(path.join(folder, font)).flatMap((file) => [
      ...glyphsOf(readFileSync(path.join(folder, font, file))).keys(),
    ]),
  );

function demoLabels() {
  const { buildings, places, floors } = loadDemoCampus();
  const anchors = buildingAnchors(buildings);
  return LANGUAGES.flatMap((language) => [
    ...[buildingLabels(anchors, language), roomLabels(places, language)]
      .flatMap((labels) => labels.features)
      .flatMap(({ properties }) => [properties.name, properties.code]),
    ...floors.map(({ level }) => floorName(level, language)),
  ]);
}

describe.each(Object.values(FONTS))('the glyph files of %s', (font) => {
  async function missingFrom(labels) {
    const shape = await loadMapboxShaper();
    const bundled = charactersOf(font);
    const needed = new Set(labels.filter(Boolean).flatMap((label) => [...shape(label).join('')]));
    expect(needed.size).toBeGreaterThan(100);
    return [...needed].filter((character) => !bundled.has(character));
  }

  it('hold every character of every label of the demo, once shaped', async () => {
    expect(await missingFrom(demoLabels())).toEqual([]);
  });

  it('hold every Arabic letter in every position, for any other campus', async () => {
    const letters = [...'ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىيپچڤگژکیٱ'];
    const words = letters.flatMap((letter) => [letter, `${letter}ب`, `ل${letter}ب`, `بل${letter}`]);
    expect(await missingFrom([...words, '٠١٢٣٤٥٦٧٨٩ ،؛؟«»–’ äöüßéç'])).toEqual([]);
  });

  it('leave out no range that Mapbox could ask for', () => {
    expect(readdirSync(path.join(folder, font))).toHaveLength(256);
  });
});
