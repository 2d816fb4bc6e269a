import { codeKey } from '../../src/services/search/codes.js';
import { groupBy } from '../collections.js';
import { claimsByKey, claimsNearby, createPairing, withoutFarther } from './pairing.js';
import { bestShift, NO_SHIFT, shifted } from './shifts.js';

export const SAME_SPOT_M = 5;
// A proposal's node moves whenever the corridor in front of its lift or stairs is redrawn.
const SAME_PROPOSAL_M = 10;
const CLEARLY_NEARER = 4;

/** The issued signs, moved along with their buildings where the new ones show that they did. */
export function followBuildings(issued, news, moveOf) {
  const newsIn = groupBy(news, ({ building }) => building);
  return [...groupBy(issued, ({ building }) => building)].flatMap(([id, olds]) => {
    const { building, shift, centreShift } = moveOf(id);
    const live = olds.filter(({ removed }) => !removed);
    const best = bestShift(live, newsIn.get(building) ?? [], shift, [NO_SHIFT, centreShift]);
    return olds.map((old) => ({ ...shifted(old, best), building }));
  });
}

const asRecorded = ({ name, level, at }) => JSON.stringify([name, level, at]);

/** Signs that the map draws with qr=yes go by their label and spot, and in doubt by neither. */
function pairDrawn(pairing, olds, news) {
  const nearby = () =>
    claimsNearby(pairing.unpaired(olds), pairing.unpaired(news), () => SAME_SPOT_M);
  pairing.accept(claimsByKey(olds, news, asRecorded));
  const namesakes = nearby().filter(({ old, entry }) => old.name === entry.name);
  pairing.acceptUnrivalled(withoutFarther(namesakes, CLEARLY_NEARER));

  // A label that has turned up on another sign of the floor is a claim on that one.
  const byLabel = claimsByKey(pairing.unpaired(olds), pairing.unpaired(news), ({ name, level }) =>
    [name, level].join(),
  );
  const labelMoved = new Set(byLabel.flatMap(({ old, entry }) => [old, entry]));
  const unclaimed = withoutFarther(nearby(), CLEARLY_NEARER).filter(
    ({ old, entry }) => !labelMoved.has(old) && !labelMoved.has(entry),
  );
  pairing.acceptUnrivalled(unclaimed);
}

/** A proposal's label and node are derived, so its sign goes by the nearest of its kind. */
function pairProposed(pairing, olds, news) {
  const claims = claimsNearby(olds, news, () => SAME_PROPOSAL_M).sort(
    (a, b) => a.apartM - b.apartM,
  );
  pairing.accept(claims.filter(({ old, entry }) => old.proposed === entry.proposed));
  pairing.accept(claims.filter(({ apartM }) => apartM <= SAME_SPOT_M));
}

/**
 * Finds the issued sign that each new one continues. A code that was dropped comes back only where
 * the map names it.
 * @param {object[]} drawn the map's own anchors, of which some have a `code`
 * @param {object[][]} proposals in groups, each tried only for the signs that the last left over
 */
export function pairSigns(olds, drawn, proposals) {
  const pairing = createPairing();
  pairing.accept(claimsByKey(olds, drawn, ({ code }) => code));
  pairing.accept(claimsByKey(olds, drawn, ({ code }) => code && codeKey(code)));

  const live = olds.filter(({ removed }) => !removed);
  pairDrawn(
    pairing,
    live,
    drawn.filter(({ code }) => !code),
  );
  const issuedProposals = live.filter(({ proposed }) => proposed);
  for (const group of proposals) pairProposed(pairing, issuedProposals, group);
  return pairing;
}
