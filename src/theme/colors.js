import overview from '#campus/overview.json' with { type: 'json' };
import { paletteOf } from './palette.js';

/** The bundled campus's colours. The command works on any campus, so it calls `paletteOf`. */
export const colors = paletteOf(overview);
