import { uniq } from 'es-toolkit';

/** Whether each building is written once, at the top of its rows, as CSV saves merged cells. */
function isGrouped(rows) {
  const written = rows.map(({ building }) => building).filter(Boolean);
  const isMostlyBlank = written.length * 2 <= rows.length;
  return Boolean(rows[0]?.building) && isMostlyBlank && uniq(written).length === written.length;
}

/** In a grouped list, gives each row with no building the `group`: the building and floor above. */
export function withGroups(rows) {
  if (!isGrouped(rows)) return rows;
  let group;
  return rows.map((row) => {
    const { building, floor } = row;
    group = building ? { building, floor } : { ...group, floor: floor || group.floor };
    return building ? row : { ...row, group };
  });
}
