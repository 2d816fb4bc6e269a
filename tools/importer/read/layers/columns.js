import { getOrAdd } from '../../../collections.js';
import { columnKey } from '../cleanTags.js';
import { cellText } from './rules.js';

const MOST_COLUMNS = 20;
const MOST_EXAMPLES = 3;
const FLOOR_COLUMN =
  /^((رقم|اسم) ?_?|addr[:_])?(floor|flr|level|lvl|lev|storey|story|[eé]tage|niveau|(ال)?(طابق|دور))[_ -]?(no\.?|nr|num|number|id|name|code|key)?$/;

export const isFloorColumn = (column) => FLOOR_COLUMN.test(columnKey(column));

/** The values that the shapes have in each of their columns. */
export function valuesByColumn(shapes) {
  const found = new Map();
  for (const [column, value] of shapes.flatMap(({ columns }) => columns)) {
    if (cellText(value)) getOrAdd(found, column, () => new Set()).add(cellText(value));
  }
  return [...found].map(([column, values]) => [column, [...values]]);
}

export function columnsText(shapes) {
  const examples = ([column, values]) => {
    const shown = values.slice(0, MOST_EXAMPLES).map((value) => value.slice(0, 30));
    return `${column} (${shown.join(', ')}${values.length > shown.length ? ', …' : ''})`;
  };
  const columns = valuesByColumn(shapes).slice(0, MOST_COLUMNS).map(examples);
  return columns.length ? `Its columns are ${columns.join(', ')}.` : 'It has no columns.';
}
