import { uniq } from 'es-toolkit/array/uniq';
import { byId, slugOf, slugOfName, slugOfPosition, withIds } from '../ids.js';
import { withLabels } from '../labels.js';
import { buildingCodeOf } from '../layout/buildings.js';
import { describePlace, namesOf } from '../tags/placeKinds.js';
import { buildingNames } from './buildings.js';
import { withoutBlanks } from './geometry.js';

function wordsOf({ tags, type, entranceOf, pointsInside = [] }) {
  const described = describePlace(tags);
  if (type === 'building') {
    return {
      ...described,
      ...buildingNames(tags),
      code: buildingCodeOf(tags) ?? '',
      category: 'facility',
      type,
    };
  }
  if (entranceOf) {
    const { nameAr, nameEn } = buildingNames(entranceOf.tags);
    return {
      ...described,
      nameAr: `مدخل ${nameAr}`,
      nameEn: nameEn && `${nameEn} entrance`,
      generatedLabel: true,
      type,
    };
  }
  const innerNames = pointsInside.flatMap((point) => Object.values(namesOf(point.tags)));
  const aliases = uniq([...described.aliases, ...innerNames]).filter(
    (alias) => alias && alias !== described.nameAr && alias !== described.nameEn,
  );
  return { ...described, aliases, type: type ?? described.type };
}

/** The drafts, each with its `words` and an `id` from its building and its code. */
export const namedDrafts = (drafts, plane) =>
  withIds(
    drafts.map((draft) => ({ ...draft, words: wordsOf(draft) })),
    ({ words, building, storey, at }) => {
      const { code, type, category, audience, ...names } = words;
      const scope = building?.id ?? 'outdoors';
      const own =
        slugOf(code) || slugOfName(names) || [type ?? category, audience].filter(Boolean).join('-');
      const first = type === 'building' ? scope : `${scope}/${own}`;
      return [first, String(storey?.floor ?? 0), slugOfPosition(plane, at)];
    },
  );

export const placeRecords = (named, nodes, geometry) =>
  named.toSorted(byId).map((draft) => {
    const [doorNodeId, ...others] = draft.doors.map((node) => nodes.get(node).id);
    return withoutBlanks({
      id: draft.id,
      ...withLabels(draft.words, draft),
      buildingId: draft.building?.id,
      level: draft.storey?.floor,
      doorNodeId,
      otherDoorNodeIds: others.length ? others : undefined,
      centroid: geometry.position(draft.at),
      outline: draft.polygon && geometry.polygon(draft.polygon),
      doorless: ['doorless', 'streetFront'].includes(draft.lack) || undefined,
      square: draft.isSquare || undefined,
    });
  });
