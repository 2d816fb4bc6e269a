import { haversineM } from '../../../../src/utils/geo.js';
import { mapById } from '../../../collections.js';
import { InputError } from '../../../InputError.js';
import { between } from '../../geometry/vectors.js';
import { typeOf } from '../../tags/placeKinds.js';
import {
  accessTags,
  labelsIn,
  nameTags,
  openingTags,
  placeTags,
  SOLID,
  unitTags,
} from './categories.js';
import { flightOf } from './flights.js';

const listed = (value) => [value ?? []].flat();

const shapesOf = ({ id, geometries }, tags) =>
  geometries.map((geometry) => ({ id, tags: Object.entries(tags), ...geometry }));

/** An opening is a line across the doorway. */
function doorwayOf({ geometries: [line] }) {
  if (line?.type !== 'LineString' || line.coordinates.length < 2) return { geometry: line };
  const [a, b] = [line.coordinates[0], line.coordinates.at(-1)];
  // A wide opening may bend with its wall.
  const middle = (line.coordinates.length - 1) / 2;
  const coordinates = between(...[Math.floor, Math.ceil].map((to) => line.coordinates[to(middle)]));
  return { geometry: { type: 'Point', coordinates }, width: haversineM(...a, ...b).toFixed(2) };
}

/** Looks up what the features of an archive say of each other. */
function referencesIn(features) {
  const byId = mapById(features);
  function levelOf(feature) {
    const unit = byId.get(feature.unit_id ?? listed(feature.unit_ids)[0]);
    const level = feature.type === 'level' ? feature : byId.get((unit ?? feature).level_id);
    if (Number.isFinite(level?.ordinal)) return level;
    throw new InputError(
      `the IMDF ${feature.type} ${feature.id} is on no level that has an ordinal. Import the whole archive, with its level.geojson.`,
    );
  }
  return {
    byId,
    levelOf,
    // A terrace is outdoors too, but is reached from inside.
    isOutdoors: (feature) => levelOf(feature).outdoor === true && levelOf(feature).ordinal === 0,
    levelTags(feature) {
      const { ordinal, short_name: shortName } = levelOf(feature);
      const signed = new Map(labelsIn(shortName));
      const ref = signed.get('en') ?? [...signed.values()][0];
      // The app says "Floor" itself, in the walker's language.
      return { level: ordinal, 'level:ref': ref?.replace(/^(level|floor|l|f) ?(?=\d+$)/i, '') };
    },
  };
}

/**
 * The features of one IMDF archive, as shapes with OpenStreetMap's tags.
 * @param {object[]} geoJsonFeatures from `featuresIn`, of all the archive's files
 */
export function imdfShapes(geoJsonFeatures) {
  const features = geoJsonFeatures.map(({ id, feature_type: type, properties, geometries }) => ({
    ...properties,
    category: `${properties?.category ?? 'unspecified'}`,
    ordinal: Number.parseFloat(properties?.ordinal),
    id,
    type,
    geometries,
  }));
  const references = referencesIn(features);
  const { byId, isOutdoors, levelTags } = references;
  const obstacle = (feature) =>
    shapesOf(feature, isOutdoors(feature) ? {} : { ...SOLID, ...levelTags(feature) });
  const spot = (located, described) =>
    shapesOf(located, {
      room: 'yes',
      ...placeTags(described.category),
      ...nameTags(described),
      ...accessTags(described),
      ...(!isOutdoors(located) && levelTags(located)),
    });

  const converters = {
    venue: (venue) => shapesOf(venue, { landuse: 'education' }),
    footprint(footprint) {
      if (footprint.category !== 'ground') return [];
      const building = byId.get(listed(footprint.building_ids)[0]) ?? footprint;
      return shapesOf(footprint, { building: 'university', ...nameTags(building) });
    },
    level: (level) =>
      isOutdoors(level) ? [] : shapesOf(level, { indoor: 'level', ...levelTags(level) }),
    unit(unit) {
      const tags = unitTags(unit, isOutdoors(unit));
      const floor = isOutdoors(unit) ? {} : levelTags(unit);
      return shapesOf(unit, { ...nameTags(unit), ...accessTags(unit), ...tags, ...floor });
    },
    opening(opening) {
      const { geometry, width } = doorwayOf(opening);
      const tags = { ...openingTags(opening), ...accessTags(opening), width };
      const geometries = listed(geometry);
      return shapesOf({ ...opening, geometries }, { ...tags, ...levelTags(opening) });
    },
    fixture: obstacle,
    kiosk: obstacle,
    amenity: (amenity) => (typeOf(placeTags(amenity.category)) ? spot(amenity, amenity) : []),
    occupant: (occupant) =>
      listed(byId.get(occupant.anchor_id)).flatMap((anchor) => spot(anchor, occupant)),
  };
  const flights = features
    .filter(({ type }) => type === 'relationship')
    .flatMap((relationship) => flightOf(relationship, references));
  const inFlights = new Set(flights.flatMap(({ units, openings }) => [...units, ...openings]));
  return [
    ...features
      .filter((feature) => !inFlights.has(feature) && Object.hasOwn(converters, feature.type))
      .flatMap((feature) => converters[feature.type](feature)),
    ...flights.flatMap(({ tags, coordinates, units, openings }) =>
      shapesOf(
        { id: units[0].id, geometries: [{ type: 'LineString', coordinates }] },
        Object.assign({}, ...[...units, ...openings].map(accessTags), tags),
      ),
    ),
  ];
}
