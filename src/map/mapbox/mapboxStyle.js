import { mapStyle } from '../style/index.js';

/** The style with Mapbox's fonts, which plugins/withGlyphs.js puts among the native assets. */
export const mapboxStyle = { ...mapStyle, glyphs: 'asset://glyphs/{fontstack}/{range}.pbf' };
