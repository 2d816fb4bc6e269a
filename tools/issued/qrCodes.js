import { codeKey } from '../../src/services/search/codes.js';
import { haversineM } from '../../src/utils/geo.js';
import { mapById } from '../collections.js';
import { hashOf } from '../hash.js';
import { followBuildings, pairSigns, SAME_SPOT_M } from './pairSigns.js';
import { isPrinted, isUp, spotOf } from './record.js';
import { signsLeftBehind } from './signsLeftBehind.js';

/**
 * A code that is short enough to type on any keyboard. It comes from the spot and not from a
 * count, so that if the record is lost an old sign is unknown, and does not point elsewhere.
 */
function newCode({ at, level }, usedKeys) {
  for (let attempt = 0; ; attempt += 1) {
    const hash = hashOf(JSON.stringify([at, level, attempt]));
    const code = `Q${10000 + (parseInt(hash.slice(0, 8), 16) % 90000)}`;
    if (usedKeys.has(codeKey(code))) continue;
    usedKeys.add(codeKey(code));
    return code;
  }
}

const isAt = (sign, old) =>
  sign.level === old.level && haversineM(...sign.at, ...old.at) <= SAME_SPOT_M;

/**
 * Whether the map has put a printed code on what is plainly another sign: one far from where the
 * code was retired, or one that has the label and spot of another printed sign.
 */
function isOnAnotherSign({ sign, old }, printed) {
  if (old.removed) return !isAt(sign, old);
  const fits = (each) => each.name === sign.name && isAt(sign, each);
  return !fits(old) && printed.some(fits);
}

/**
 * Settles which anchors the campus has and gives each its code. Proposals are taken where the map
 * has no anchors; once issued they stay, since their signs may be on the walls, even where a slip
 * in the map cuts them off.
 * @param {{ usable: object[], spare: object[] }} proposals
 * @param {object} context what `signsLeftBehind` needs, and `moveOf`: what became of each building
 * @returns {{ qrAnchors: object[], entries: object[], dropped: object[], moved: object[],
 *   stranded: object[], misused: object[] }} `entries` are for the record. The rest concern printed signs alone, and
 *   `moved` and `misused` hold each new `sign` with the `old` one that had its code
 */
export function issueQrCodes(campus, proposals, issued, { moveOf, ...ways }) {
  const nodeById = mapById(campus.nodes);
  const entryFor = (anchor) => {
    const node = nodeById.get(anchor.nodeId);
    const { code, labelAr: name, labelEn, proposed } = anchor;
    const nameEn = proposed && labelEn;
    return { anchor, code, name, nameEn, proposed, ...spotOf(node, [node.lng, node.lat]) };
  };
  const drawn = campus.qrAnchors.map(entryFor);
  const [usable, spare] = [proposals.usable, proposals.spare].map((group) => group.map(entryFor));
  const olds = followBuildings(issued, [...drawn, ...usable], moveOf);
  const { oldOf, unpaired, accept } = pairSigns(olds, drawn, [usable, spare]);
  const leftBehind = signsLeftBehind(campus, unpaired(olds), unpaired(usable), ways);
  accept(leftBehind);

  // A node that was drawn to keep a proposed sign is no choice to place all the signs by hand.
  const hasOwnAnchors = drawn.some((sign) => !oldOf.get(sign)?.proposed);
  const isIssued = (sign) => oldOf.has(sign);
  const proposed = [
    ...(hasOwnAnchors ? usable.filter(isIssued) : usable),
    ...spare.filter(isIssued),
    ...leftBehind.map(({ entry }) => entry),
  ];
  const usedKeys = new Set(
    [...issued, ...drawn, ...campus.places].map(({ code }) => code && codeKey(code)),
  );
  const current = [...drawn, ...proposed].map((sign) => {
    const old = oldOf.get(sign);
    const code = sign.code || (old?.code ?? newCode(sign, usedKeys));
    return {
      ...sign,
      code,
      proposed: sign.proposed ?? old?.proposed,
      unprinted: old ? old.unprinted : true,
    };
  });

  const gone = unpaired(olds);
  const up = olds.filter(isUp);
  const coded = drawn
    .map((sign) => ({ sign, old: oldOf.get(sign) }))
    .filter(({ sign, old }) => sign.code && old && isPrinted(old));
  return {
    qrAnchors: current.map(({ anchor, code }) => ({ ...anchor, code })),
    entries: [...current, ...gone.map((old) => ({ ...old, removed: true }))],
    stranded: current.filter(({ loneNode }) => loneNode),
    dropped: gone.filter(isUp),
    moved: coded.filter(({ sign, old }) => !isAt(sign, old)),
    misused: coded.filter((pair) => isOnAnotherSign(pair, up)),
  };
}
