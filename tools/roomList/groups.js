import { uniq } from 'es-toolkit/array/uniq';

/** Whether each value is written once, at the top of its rows, as CSV saves merged cells. */
function isGrouped(values) {
  const written = values.filter(Boolean);
  const isMostlyBlank = written.length * 2 <= values.length;
  return Boolean(values[0]) && isMostlyBlank && uniq(written).length === written.length;
}

/** In a grouped list, gives each row with no building the `group`: the building and floor above. */
export function withGroups(rows) {
  if (!isGrouped(rows.map(({ building }) => building))) return rows;
  let group;
  return rows.map((row) => {
    const { building, floor } = row;
    group = building ? { building, floor } : { ...group, floor: floor || group.floor };
    return building ? row : { ...row, group };
  });
}

/** Where only the floors are grouped, gives each row with none the `floorAbove` it in its building. */
export function withFloorsFromAbove(rows) {
  const floors = rows.map(({ building, floor }) => floor && [building, floor].join());
  if (floors.filter(Boolean).length < 2 || !isGrouped(floors)) return rows;
  let top;
  return rows.map((row) => {
    if (row.floor) top = row;
    const isUnder = !row.floor && !row.group && row.building === top.building;
    return isUnder ? { ...row, floorAbove: top.floor } : row;
  });
}
