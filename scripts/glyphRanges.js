import fontnik from 'fontnik';
import { promisify } from 'node:util';
import { PbfReader, PbfWriter } from 'pbf';

export const RANGE_SIZE = 256;
const ARABIC_LETTERS = 0x600;
const EXTRA_LETTER_FORMS = 0xfb00;

// Field numbers in fontnik's glyphs.proto. A file holds stacks, and a stack holds glyphs.
const STACK = 1;
const STACK_GLYPH = 3;
const GLYPH_ID = 1;

function fieldsOf(bytes, wanted, read = (pbf) => pbf.readBytes()) {
  return new PbfReader(bytes).readFields((field, found, pbf) => {
    if (field === wanted) found.push(read(pbf));
  }, []);
}

function encode(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

/** The glyphs of a range file, as bytes by character. */
export const glyphsOf = (file) =>
  new Map(
    fieldsOf(fieldsOf(file, STACK)[0], STACK_GLYPH).map((glyph) => [
      String.fromCodePoint(fieldsOf(glyph, GLYPH_ID, (pbf) => pbf.readVarint()).at(-1)),
      glyph,
    ]),
  );

/**
 * Mapbox asks for a lone پ, چ or ٱ by the code of its isolated form, but the font has those
 * drawings only under the letters' own codes. This adds them under both.
 */
function withIsolatedForms(formsFile, letters) {
  const forms = glyphsOf(formsFile);
  const added = encode((stack) => {
    for (let id = EXTRA_LETTER_FORMS; id < EXTRA_LETTER_FORMS + RANGE_SIZE; id++) {
      const form = String.fromCodePoint(id);
      const letter = letters.get(form.normalize('NFKC'));
      if (!letter || forms.has(form)) continue;
      // Of a field that comes twice, the last counts.
      const newId = encode((glyph) => glyph.writeVarintField(GLYPH_ID, id));
      stack.writeBytesField(STACK_GLYPH, Buffer.concat([letter, newId]));
    }
  });
  const [stack] = fieldsOf(formsFile, STACK);
  return encode((file) => file.writeBytesField(STACK, Buffer.concat([stack, added])));
}

const render = (font, start) =>
  promisify(fontnik.range)({ font, start, end: start + RANGE_SIZE - 1 });

/** The file of a font's glyphs from the code `start`, in the form that Mapbox reads. */
export async function glyphRange(font, start) {
  const file = await render(font, start);
  if (start !== EXTRA_LETTER_FORMS) return file;
  return withIsolatedForms(file, glyphsOf(await render(font, ARABIC_LETTERS)));
}
