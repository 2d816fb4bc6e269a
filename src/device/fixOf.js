/** A phone's or a browser's position, as guidance takes it. */
export const fixOf = ({ coords, timestamp }) => ({
  lng: coords.longitude,
  lat: coords.latitude,
  accuracyM: coords.accuracy,
  at: timestamp,
});
