import { floorName, nameOf } from '../src/i18n/names.js';
import { counted } from './terminal.js';

/**
 * @typedef {object} Finding something that the campus's maintainer should know
 * @property {'error' | 'warning'} severity
 * @property {string} id
 * @property {string} [name]
 * @property {string} [where]
 * @property {string} message what is wrong
 * @property {string} advice what to do
 */

const finding = (severity) => (subject, message, advice) => ({
  severity,
  ...subject,
  message,
  advice,
});

export const error = finding('error');
export const warning = finding('warning');

export const isError = ({ severity }) => severity === 'error';

const sentence = (text) => text[0].toUpperCase() + text.slice(1).replace(/\.?$/, '.');

export const subjectText = ({ id, name, where }) =>
  [id, name && `"${name}"`, where && `(${where})`].filter(Boolean).join(' ');

export function findingLine({ severity, message, advice, ...subject }) {
  const sentences = [message, advice].filter(Boolean).map(sentence);
  return `${severity}: ${subjectText(subject)}: ${sentences.join(' ')}`;
}

/** A line for each finding, errors last so that they stay in view, and then the counts. */
export function reportLines(findings) {
  const errors = findings.filter(isError);
  const warnings = findings.filter((each) => !isError(each));
  return [
    ...[...warnings, ...errors].map(findingLine),
    `${counted(errors.length, 'error')}, ${counted(warnings.length, 'warning')}.`,
  ];
}

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Returns a function that names the building and floor of a place or node. */
export function floorDescriber(campus, language = 'en') {
  const buildingById = byId(campus.buildings);
  return ({ buildingId, level }) => {
    if (buildingId == null) return language === 'ar' ? 'في الخارج' : 'outdoors';
    const building = buildingById.get(buildingId);
    const parts = [building ? nameOf(building, language) : buildingId];
    if (level != null) parts.push(floorName(level, language));
    return parts.join(language === 'ar' ? '، ' : ', ');
  };
}

/** Returns functions that say where things are, and that make the subjects of findings. */
export function describer(campus) {
  const buildingById = byId(campus.buildings);
  const nodeById = byId(campus.nodes);
  const floorOf = floorDescriber(campus);

  const spotOf = (located, [lng, lat]) =>
    `${floorOf(located)}, at ${lng.toFixed(6)},${lat.toFixed(6)}`;

  function whereNode(nodeId) {
    const node = nodeById.get(nodeId);
    return node && spotOf(node, [node.lng, node.lat]);
  }

  return {
    buildingById,
    nodeById,
    floorOf,
    spotOf,
    building: (building) => ({
      id: building.id,
      name: building.nameAr,
      where: whereOutline(building.outline),
    }),
    floor: (floor) => ({ id: `${floor.buildingId}/${floor.level}`, where: floorOf(floor) }),
    place: (place) => ({ id: place.id, name: place.nameAr, where: spotOf(place, place.centroid) }),
    node: (node) => ({ id: node.id, where: spotOf(node, [node.lng, node.lat]) }),
    edge: ({ fromId, toId }) => ({
      id: `${fromId}→${toId}`,
      where: whereNode(fromId) ?? whereNode(toId),
    }),
    anchor: ({ code, labelAr, nodeId }) => ({ id: code, name: labelAr, where: whereNode(nodeId) }),
  };
}

function whereOutline(outline) {
  const corner = outline?.coordinates[0]?.[0];
  return corner && `at ${corner[0].toFixed(6)},${corner[1].toFixed(6)}`;
}
