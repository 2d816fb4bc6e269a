import { NONE } from './skeleton.js';

const MESH_LINKS = 3;

/** Marks the links that close a triangle on foot, and counts them at each junction. */
function findMesh({ nodes, edges, firstLink, linkTo, linkEdge }, { firstArc, wayOut }) {
  const inMesh = new Uint8Array(linkTo.length);
  const meshLinks = new Uint8Array(nodes.length);
  const besideOf = new Int32Array(nodes.length).fill(NONE);
  for (let node = 0; node < nodes.length; node++) {
    if (firstArc[node] === firstArc[node + 1]) continue;
    const end = firstLink[node + 1];
    for (let link = firstLink[node]; link < end; link++) besideOf[linkTo[link]] = node;
    for (let link = firstLink[node]; link < end; link++) {
      const to = linkTo[link];
      if (wayOut[to] !== NONE) continue;
      const last = firstLink[to + 1];
      let onward = firstLink[to];
      while (onward < last && besideOf[linkTo[onward]] !== node) onward++;
      if (onward === last || edges[linkEdge[link]].kind !== 'walk') continue;
      inMesh[link] = 1;
      meshLinks[node] = Math.min(MESH_LINKS, meshLinks[node] + 1);
    }
  }
  return { inMesh, meshLinks };
}

/**
 * Finds the squares and halls of a graph. Paths and corridors seldom close a triangle, while the
 * lines across an open area nearly always do.
 * @returns {{ areaOf: Int32Array, inMesh: Uint8Array }} for each node the first node of its area,
 *   or NONE; for each link of a junction whether it closes a triangle
 */
export function findOpenAreas(graph, skeleton) {
  const { nodes, firstLink, linkTo } = graph;
  const { inMesh, meshLinks } = findMesh(graph, skeleton);
  const areaOf = new Int32Array(nodes.length).fill(NONE);
  for (let first = 0; first < nodes.length; first++) {
    if (meshLinks[first] < MESH_LINKS || areaOf[first] !== NONE) continue;
    areaOf[first] = first;
    const inner = [first];
    for (const node of inner) {
      for (let link = firstLink[node]; link < firstLink[node + 1]; link++) {
        const to = linkTo[link];
        if (!inMesh[link] || areaOf[to] !== NONE) continue;
        if (nodes[to].buildingId !== nodes[first].buildingId) continue;
        areaOf[to] = first;
        if (meshLinks[to] === MESH_LINKS) inner.push(to);
      }
    }
  }
  return { areaOf, inMesh };
}
