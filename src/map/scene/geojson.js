export const collection = (features) => ({ type: 'FeatureCollection', features });

export const feature = (geometry, properties = {}) => ({ type: 'Feature', geometry, properties });

export const point = (coordinates, properties) =>
  feature({ type: 'Point', coordinates }, properties);

export const lngLatOf = ({ lng, lat }) => [lng, lat];
