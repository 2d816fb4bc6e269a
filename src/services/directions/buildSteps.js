import { turnDeg } from '../../utils/geo.js';
import { angleOf, findBends, joinBends, turnFields } from './corners.js';
import { findPassages } from './passages.js';
import { labelFor } from './surroundings.js';
import { textOf } from './wording.js';

/** The worded steps of a walk that ends at the door of `place`. */
export function buildSteps(walk, surroundings, { place, headingDeg, language }) {
  const steps = [];
  const add = (point, endsAt, step) => {
    step.index = steps.length;
    step.nodeId = point.node.id;
    step.pathIndex = point.index;
    if (endsAt.buildingId != null) {
      step.buildingId = endsAt.buildingId;
      step.level = endsAt.level;
    }
    steps.push(step);
  };
  const end = walk.length - 1;
  const arrival = {
    first: end,
    last: end,
    endsAt: walk[end].node,
    fields: { kind: 'arrive', place: labelFor(place) },
  };
  let from = 0;
  for (const passage of [...findPassages(walk, surroundings), arrival]) {
    const points = walk.slice(from, passage.first + 1);
    const { bends } = findBends(points, steps.length ? undefined : (headingDeg ?? undefined));
    const tail = bends[bends.length - 1];
    if (tail && walk[passage.first].atM - tail.point.atM <= 4) {
      bends.pop();
      passage.fields.side = turnDeg(tail.inDeg, tail.outDeg) > 0 ? 'right' : 'left';
    }
    const corners = joinBends(bends);
    if (!steps.length && points.length > 1 && corners[0]?.point.index !== 0) {
      add(walk[0], walk[0].node, { kind: 'walk' });
    }
    for (const corner of corners) add(corner.point, corner.point.node, turnFields(angleOf(corner)));
    add(walk[passage.first], passage.endsAt, passage.fields);
    from = passage.last;
  }
  steps.forEach((step, index) => {
    step.distanceM = walk[steps[index + 1]?.pathIndex ?? end].atM - walk[step.pathIndex].atM;
    step.walkM = step.distanceM;
    step.text = textOf(step, language);
  });
  return steps;
}
