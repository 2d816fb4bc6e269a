/** Adds the Mapbox token, where the environment has one, to the settings in app.json. */
export default function withMapboxToken({ config }) {
  const mapboxToken = process.env.MAPBOX_TOKEN;
  return mapboxToken ? { ...config, extra: { mapboxToken } } : config;
}
