import { codeKey } from '../../src/services/search/codes.js';
import { haversineM } from '../../src/utils/geo.js';
import { mapById } from '../collections.js';
import { hashOf } from '../hash.js';
import { leftOver, pairUp } from './pairing.js';
import { spotOf } from './record.js';

const SAME_SPOT_M = 5;
// A proposal's node moves whenever the corridor in front of its lift or stairs is redrawn.
const SAME_LIFT_OR_STAIRS_M = 10;

// A code that was dropped comes back only where the map names it.
const goesBySpot = (sign) => !sign.isCodedInMap && !sign.removed;

const RULES = [
  { keyOf: (sign) => sign.code && [sign.code] },
  { keyOf: (sign) => sign.code && [codeKey(sign.code) || sign.code] },
  {
    keyOf: (sign) => goesBySpot(sign) && sign.proposed && [sign.proposed, sign.level],
    withinM: SAME_LIFT_OR_STAIRS_M,
  },
  { keyOf: (sign) => goesBySpot(sign) && [sign.level], withinM: SAME_SPOT_M },
];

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

const hasMoved = (sign, old) =>
  sign.level !== old.level || haversineM(...sign.at, ...old.at) > SAME_SPOT_M;

/**
 * Settles which anchors the campus has and gives each its code. Proposals are taken where the map
 * has no anchors; once issued they stay, since their signs may be on the walls, even where a slip
 * in the map cuts them off.
 * @returns {{ qrAnchors: object[], entries: object[], dropped: object[], moved: object[][] }}
 *   `entries` are for the record, and `moved` pairs each new entry with its old one
 */
export function issueQrCodes(campus, proposals, issued) {
  const nodeById = mapById(campus.nodes);
  const entryFor = (anchor) => {
    const node = nodeById.get(anchor.nodeId);
    const { code, labelAr: name, proposed } = anchor;
    return {
      anchor,
      code,
      isCodedInMap: Boolean(code),
      name,
      proposed,
      ...spotOf(node, [node.lng, node.lat]),
    };
  };
  const mapped = campus.qrAnchors.map(entryFor);
  const proposed = [...proposals.usable, ...proposals.cutOff].map(entryFor);
  const wanted = new Set(mapped.length ? [] : proposals.usable);

  const oldOf = pairUp(issued, mapped, RULES);
  const issuedProposals = leftOver(issued, oldOf).filter((old) => old.proposed);
  for (const [entry, old] of pairUp(issuedProposals, proposed, RULES)) oldOf.set(entry, old);
  const current = [
    ...mapped,
    ...proposed.filter((each) => wanted.has(each.anchor) || oldOf.has(each)),
  ];

  const usedKeys = new Set(
    [...issued, ...mapped, ...campus.places].map(({ code }) => code && codeKey(code)),
  );
  for (const entry of current) entry.code ||= oldOf.get(entry)?.code ?? newCode(entry, usedKeys);

  const gone = leftOver(issued, oldOf);
  return {
    qrAnchors: current.map(({ anchor, code }) => ({ ...anchor, code })),
    entries: [...current, ...gone.map((old) => ({ ...old, removed: true }))],
    moved: [...oldOf].filter(
      ([sign, old]) => sign.isCodedInMap && !old.removed && hasMoved(sign, old),
    ),
    dropped: gone.filter((old) => !old.removed),
  };
}
