import fc from 'fast-check';
import { sketchCampus } from '../support/sketchCampus.js';

const pick = (...values) => fc.constantFrom(...values);

const nodeShape = fc.record({
  x: fc.integer({ min: 0, max: 60 }),
  y: fc.integer({ min: 0, max: 60 }),
  buildingId: pick(null, 'A', 'A', 'B'),
  level: fc.integer({ min: -1, max: 3 }),
  kind: pick('path', 'path', 'path', 'door', 'door', 'stair', 'elevator', 'entrance'),
  facingDeg: fc.option(fc.integer({ min: 0, max: 359 }), { freq: 2 }),
});

const edgeShape = fc.record({
  from: fc.nat(),
  to: fc.nat(),
  kind: pick('walk', 'walk', 'walk', 'walk', 'walk', 'ramp', 'stairs', 'elevator'),
  stretch: pick(1, 1, 1, 1, 1.2, 3, 0.4, 0),
  stepFree: pick(true, true, true, true, true, true, false),
  bidirectional: pick(true, true, true, true, true, false),
});

function draw({ nodes, tree, loops, secondDoors }) {
  const { campus, node, join, building, place } = sketchCampus();
  building('A', [0, 0, 30, 60]);
  building('B', [30, 0, 60, 60]);
  const idOf = (number) => `n${number % nodes.length}`;
  nodes.forEach(({ x, y, buildingId, level, ...fields }, index) => {
    node(idOf(index), x, y, buildingId ? { buildingId, level, ...fields } : {});
    const otherDoorNodeIds = index % 3 ? undefined : secondDoors.map(idOf);
    place(`p${index}`, idOf(index), x + 3, y - 2, { otherDoorNodeIds });
  });
  function addEdge(from, to, { kind, stretch, stepFree, bidirectional }) {
    join([idOf(from), idOf(to)], { kind, stepFree, bidirectional });
    campus.edges.at(-1).lengthM *= stretch;
  }
  // Each node hangs from a recent one, which makes corridors and dead ends as buildings have.
  tree.slice(0, nodes.length - 1).forEach((edge, i) => {
    addEdge(Math.max(0, i - (edge.from % 3)), i + 1, edge);
  });
  loops.forEach((edge) => addEdge(edge.from, edge.to, edge));
  return campus;
}

/** Untidy campuses: one-way, parallel and looping edges, short lengths, and parts cut off. */
export const randomCampus = fc
  .record({
    nodes: fc.array(nodeShape, { minLength: 2, maxLength: 30, size: 'max' }),
    tree: fc.array(edgeShape, { minLength: 20, maxLength: 30 }),
    loops: fc.array(edgeShape, { maxLength: 12, size: 'max' }),
    secondDoors: fc.array(fc.nat(), { maxLength: 2 }),
  })
  .map(draw);
