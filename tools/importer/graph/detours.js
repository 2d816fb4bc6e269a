import FlatQueue from 'flatqueue';
import { lengthOf, otherEnd } from './Graph.js';

const isOpenFloor = ({ from, to, traits }) =>
  traits.kind === 'walk' &&
  traits.stepFree &&
  !traits.oneWay &&
  !from.stepped &&
  !to.stepped &&
  from.storey &&
  from.storey === to.storey;

const isMereBend = (node) =>
  node.kind === 'path' &&
  !node.pinned &&
  node.edges.size === 2 &&
  [...node.edges].every(isOpenFloor);

/** The run of mere bends that `bend` is part of, with the nodes at its ends and its length. */
function runThrough(bend) {
  const bends = new Set([bend]);
  let lengthM = 0;
  const ends = [...bend.edges].map((first) => {
    let [edge, node] = [first, otherEnd(first, bend)];
    lengthM += lengthOf(edge);
    while (isMereBend(node) && !bends.has(node)) {
      bends.add(node);
      edge = [...node.edges].find((next) => next !== edge);
      node = otherEnd(edge, node);
      lengthM += lengthOf(edge);
    }
    return node;
  });
  return { bends, ends, lengthM };
}

function hasShorterWay({ bends, ends: [start, end], lengthM }) {
  const metres = new Map([[start, 0]]);
  const queue = new FlatQueue();
  queue.push(start, 0);
  while (queue.length) {
    const node = queue.pop();
    if (node === end) return true;
    for (const edge of [...node.edges].filter(isOpenFloor)) {
      const next = otherEnd(edge, node);
      const total = metres.get(node) + lengthOf(edge);
      if (bends.has(next) || total >= (metres.get(next) ?? lengthM)) continue;
      metres.set(next, total);
      queue.push(next, total);
    }
  }
  return false;
}

/** Removes indoor paths that no route takes, such as the far side of a pillar. */
export function removeDetours(graph) {
  const seen = new Set();
  for (const node of graph.nodes) {
    if (seen.has(node) || !isMereBend(node)) continue;
    const run = runThrough(node);
    const isNeedless = hasShorterWay(run);
    for (const bend of run.bends) {
      if (isNeedless) graph.remove(bend);
      seen.add(bend);
    }
  }
}
