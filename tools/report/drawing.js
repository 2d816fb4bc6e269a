import { isStepFree } from '../../src/services/routing/costs.js';
import { boxAround } from '../../src/utils/geo.js';
import { groupBy } from '../collections.js';
import { hasDoorIn } from '../check/reachability.js';
import { isError } from '../findings.js';
import { markup } from './html.js';

// Each sheet is drawn this many units wide, so that marks are the same size on all.
const WIDTH = 1000;
const TALLEST = 800;
const MARGIN = 24;
const LEAST_SPAN_M = 20;
const LARGEST_LABEL = 11;

/** Places points in metres on a sheet that holds all of `extent`, north up. */
function frameAround(extent) {
  const [west, south, east, north] = boxAround(extent.length ? extent : [[0, 0]]);
  const [widthM, heightM] = [east - west, north - south];
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / Math.max(widthM, LEAST_SPAN_M),
    TALLEST / Math.max(heightM, LEAST_SPAN_M),
  );
  const left = (WIDTH - widthM * scale) / 2;
  const round = (value) => Math.round(value * 10) / 10;
  const place = ([x, y]) => [round(left + (x - west) * scale), round(MARGIN + (north - y) * scale)];
  return { place, height: Math.ceil(heightM * scale + 2 * MARGIN) };
}

function wayClass(edge, { wayIn }) {
  if (!edge.ends.some(({ id }) => wayIn.has(id))) return 'cut';
  if (edge.unmapped) return 'guessed';
  return isStepFree(edge) ? 'level' : 'stepped';
}

export function placeClass(place, { wayIn, stepFree }) {
  if (!hasDoorIn(place, wayIn)) return 'cut';
  return hasDoorIn(place, stepFree.wayIn) ? 'level' : 'stepped';
}

export function findingClass(finding) {
  if (isError(finding) || finding.cutsOff) return 'cut';
  return finding.isGuess ? 'guessed' : 'noted';
}

/** One sheet as SVG: its walls and rooms, the graph over them, then signs and findings. */
export function drawSheet(sheet, { campus, plane, reach, title }) {
  const inMetres = (position) => plane.toMetres(position[0], position[1]);
  const ringsOf = ({ outline }) => outline.coordinates.map((ring) => ring.map(inMetres));
  const spotOf = ({ lng, lat }) => plane.toMetres(lng, lat);
  const buildings = sheet.building ? [sheet.building] : campus.buildings;
  const { halls = [], rooms = [], shafts = [], walls = [] } = sheet.sketch ?? {};
  const { place, height } = frameAround([
    ...buildings.flatMap((building) => ringsOf(building)[0]),
    ...rooms.flatMap(({ polygon }) => polygon[0]),
    ...sheet.places.map(({ centroid }) => inMetres(centroid)),
    // A download's roads run on far beyond the campus.
    ...(sheet.building ? sheet.nodes : sheet.signs.map(({ node }) => node)).map(spotOf),
  ]);

  const trace = (lines, end = '') =>
    lines.map((line) => `M${line.map(place).join(' ')}${end}`).join('');
  const area = (kind, rings, name) =>
    markup`<path class="${kind}" d="${trace(rings, 'Z')}">${name && markup`<title>${name}</title>`}</path>`;
  const mark = (at, kind, name, content, id) =>
    markup`<g class="${kind}" transform="translate(${place(at).join()})"${id && markup` id="${id}"`}><title>${name}</title>${content}</g>`;

  function room(each) {
    const [kind, name] = [`room ${placeClass(each, reach)}`, `${each.id} ${each.nameAr}`];
    if (each.outline) return area(kind, ringsOf(each), name);
    return mark(inMetres(each.centroid), kind, name, markup`<circle r="5"/>`);
  }
  function label(each) {
    const [west, , east] = boxAround(ringsOf(each)[0].map(place));
    const size = Math.min(LARGEST_LABEL, (1.2 * (east - west)) / each.code.length).toFixed(1);
    const [x, y] = place(inMetres(each.centroid));
    return markup`<text x="${x}" y="${y}" font-size="${size}">${each.code}</text>`;
  }
  const ways = [...groupBy(sheet.edges, (edge) => wayClass(edge, reach))].map(
    ([kind, edges]) =>
      markup`<path class="way ${kind}" d="${trace(edges.map(({ ends }) => ends.map(spotOf)))}"/>`,
  );
  const stops = sheet.nodes
    .filter(({ kind }) => kind !== 'path')
    .map((node) => {
      const [x, y] = place(spotOf(node));
      return markup`<circle class="${node.kind}" cx="${x}" cy="${y}" r="${node.kind === 'door' ? 2 : 4}"/>`;
    });
  const signs = sheet.signs.map(({ node, code, labelAr }) =>
    mark(
      spotOf(node),
      'sign',
      labelAr,
      markup`<rect x="-4" y="-4" width="8" height="8"/><text y="-11">${code}</text>`,
    ),
  );
  const pins = sheet.findings.map((finding) =>
    mark(
      inMetres(finding.position),
      `pin ${findingClass(finding)}`,
      `${finding.id}: ${finding.message}`,
      markup`<circle r="8"/><text>${finding.number}</text>`,
      finding.pinId,
    ),
  );
  // On the grounds a building stands for its own place, and is shown as a room is.
  const outlineOf = new Map(buildings.map(({ id, outline }) => [id, outline]));
  const wholeBuildings = (sheet.building ? [] : campus.places)
    .filter(({ type }) => type === 'building')
    .map((each) => ({ ...each, outline: outlineOf.get(each.buildingId) }));
  const shown = [...wholeBuildings, ...sheet.places];
  return markup`<svg viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${title}">${[
    buildings.map((building) => area('building', ringsOf(building), building.nameAr)),
    [...halls, ...rooms.map(({ polygon }) => polygon)].map((rings) => area('hall', rings)),
    shafts.map(({ polygon }) => area('shaft', polygon)),
    shown.map(room),
    markup`<path class="wall" d="${trace(walls.map(({ line }) => line))}"/>`,
    ways,
    stops,
    shown.filter(({ code, outline }) => code && outline).map(label),
    signs,
    pins,
  ]}</svg>`;
}
