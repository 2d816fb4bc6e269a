import { mapboxToken } from './plugins/mapboxToken.cjs';

const UNLINKED = { platforms: { android: null, ios: null } };

export default { dependencies: mapboxToken ? {} : { '@rnmapbox/maps': UNLINKED } };
