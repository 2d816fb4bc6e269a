import { z } from 'zod';
import { campusShape } from '../../tools/check/campusShape.js';

const TYPE_WORDS = { string: 'text', integer: 'whole number', boolean: 'true or false' };

const withoutNull = (field) => field.anyOf?.[0] ?? field;

function typeText(field) {
  const { title, enum: values, type, items } = withoutNull(field);
  if (title) return title;
  if (values) return values.map((value) => `\`${value}\``).join(', ');
  if (type === 'array') return `list of ${typeText(items)}`;
  const [base] = [type].flat();
  return TYPE_WORDS[base] ?? base;
}

function tableOf({ title, properties, required }) {
  const rows = Object.entries(properties).map(([name, field]) => {
    const label = required.includes(name) ? `**\`${name}\`**` : `\`${name}\``;
    return `| ${label} | ${typeText(field)} | ${field.description} |`;
  });
  return [`## ${title}`, '', '| Field | Is | Holds |', '|---|---|---|', ...rows, ''].join('\n');
}

/** The tables of docs/campus-format.md, one for each kind of record. */
export function formatTables() {
  const campus = z.toJSONSchema(campusShape);
  const records = Object.values(campus.properties)
    .map((field) => field.items ?? field)
    .filter(({ properties }) => properties);
  return [campus, ...records].map(tableOf).join('\n');
}
