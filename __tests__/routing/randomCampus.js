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

const BLOCK_NODES = 12;

/** Two well-knit buildings and a square with few ways between them, so that each gets shortcuts. */
export const blockyCampus = fc
  .record({
    nodes: fc.array(nodeShape, { minLength: 3 * BLOCK_NODES, maxLength: 3 * BLOCK_NODES }),
    tree: fc.array(edgeShape, { minLength: 3 * BLOCK_NODES, maxLength: 3 * BLOCK_NODES }),
    within: fc.array(edgeShape, { minLength: 40, maxLength: 40 }),
    between: fc.array(edgeShape, { minLength: 1, maxLength: 4 }),
    secondDoors: fc.array(fc.nat(), { maxLength: 1 }),
  })
  .map(({ nodes, within, between, ...rest }) => {
    const inBlock = (number, i) => (i % 3) * BLOCK_NODES + (number % BLOCK_NODES);
    const knit = within.map((edge, i) => ({
      ...edge,
      from: inBlock(edge.from, i),
      to: inBlock(edge.to, i),
    }));
    return draw({
      ...rest,
      nodes: nodes.map((node, i) => ({
        ...node,
        buildingId: ['A', null, 'B'][Math.floor(i / BLOCK_NODES)],
      })),
      // True lengths keep the search's estimate sharp, and so able to go wrong.
      tree: rest.tree.map((edge) => ({ ...edge, stretch: 1 })),
      loops: [...knit, ...between].map((edge) => ({ ...edge, stretch: Math.max(1, edge.stretch) })),
    });
  });
