// Notes that follow from what a stage returned, and not from a step of its work.
import { groupBy } from '../../collections.js';
import { distance } from '../geometry/vectors.js';
import { pointsOf } from '../read/features.js';
import { isSteps } from '../tags/passage.js';
import { unreadTagsOf } from '../tags/roles.js';
import { shaftKindTagged } from '../tags/spaceKinds.js';
import { isSet } from '../tags/values.js';
import { CAUSES } from './causes.js';

const SAME_CROSSING_M = 2;

function causeOfMisdrawn({ role, tags }) {
  if (role === 'unclosed') return 'unclosed';
  if (['lift', 'stairwell'].includes(role) && !shaftKindTagged(tags) && !isSteps(tags))
    return 'shaftByName';
  const isOneWayPoint = ['door', 'gate'].includes(role) && isSet(tags.oneway);
  return isOneWayPoint && !['entrance', 'exit'].includes(tags.entrance) ? 'oneWayPoint' : undefined;
}

/** Notes misdrawn features, and once for each, the tag values on the campus that are not read. */
export function noteFeatures(features, { isOnCampus }, notes) {
  for (const feature of features.filter(causeOfMisdrawn)) {
    notes.add(causeOfMisdrawn(feature), feature, { level: feature.levels[0] });
  }
  const unread = features
    .flatMap((feature) => unreadTagsOf(feature).map((tag) => ({ tag, feature })))
    .filter(({ feature }) => pointsOf(feature).some(isOnCampus));
  for (const [tag, [{ feature }, ...others]] of groupBy(unread, (each) => each.tag)) {
    const cause = tag.startsWith('barrier=') ? 'unknownBarrier' : 'unreadTag';
    const label = others.length ? `${tag} on ${others.length + 1} objects` : tag;
    notes.add(cause, feature, { level: feature.levels[0], label });
  }
}

/** Notes each spot at which a path that is not closed goes through a fence or wall with no gate. */
export function noteFenceCrossings(crossings, notes) {
  const noted = [];
  for (const { obstacle, edge, at } of crossings) {
    if (!obstacle.isSolid || edge.traits.access === 'closed') continue;
    if (noted.some((other) => distance(other, at) < SAME_CROSSING_M)) continue;
    noted.push(at);
    const { feature } = obstacle;
    const details = {
      level: edge.from.storey?.level,
      label: feature.tags.barrier ?? feature.tags.waterway ?? feature.tags.natural,
    };
    notes.add('pathThroughFence', { ...feature, at }, details);
  }
}

/** Notes the rooms that have no door. */
export function notePlaces(drafts, notes) {
  for (const draft of drafts.filter(({ lack }) => lack)) {
    const { id, lack, storey } = draft;
    notes.add(lack, draft, {
      level: storey.level,
      placeId: id,
      ...(!CAUSES[lack].isGuess && { cutsOff: [id] }),
    });
  }
}
