import { floorName, nameOf } from '../../src/i18n/names.js';
import { headlineOf } from '../check/tally.js';
import { groupBy } from '../collections.js';
import { isError, sentence } from '../findings.js';
import { hangingDescriber } from '../signs/hanging.js';
import { byCause, costOf, countsText } from './causes.js';
import { drawSheet, findingClass, placeClass } from './drawing.js';
import { markup, own } from './html.js';
import { sheetsOf } from './sheets.js';
import { style } from './style.js';

const OPEN_CAUSES = 3;
const LONGEST_OPEN_LIST = 12;

const swatch = (kind) => markup`<rect class="room ${kind}" x="2" y="2" width="20" height="12"/>`;
const stroke = (kind) => markup`<path class="way ${kind}" d="M0,8H24"/>`;
const dot = (kind) => markup`<circle class="${kind}" cx="12" cy="8" r="4"/>`;
const LEGEND = [
  [swatch('cut'), 'Unreachable'],
  [swatch('stepped'), 'Only by steps'],
  [swatch('level'), 'Step-free'],
  [stroke('level'), 'Step-free way'],
  [stroke('stepped'), 'Other way'],
  [stroke('guessed'), 'Guessed'],
  [stroke('cut'), 'Cut off'],
  [dot('entrance'), 'Entrance'],
  [dot('stair'), 'Stairs'],
  [dot('elevator'), 'Lift'],
  [markup`<g class="sign"><rect x="8" y="4" width="8" height="8"/></g>`, 'QR sign'],
].map(([shape, meaning]) => markup`<span><svg aria-hidden="true">${shape}</svg> ${meaning}</span>`);

const joined = (items) => items.map((item, i) => [i > 0 && ', ', item]);
const wordsOf = ({ message, advice }) => [message, advice].filter(Boolean).map(sentence).join(' ');

function findingItem(finding, first) {
  const { id, name, where, sourceId, position, pinId } = finding;
  const cost = costOf([finding]);
  const details = [where, sourceId].filter(Boolean).map(own);
  return markup`<li>${position ? markup`<a href="#${pinId}">${own(id)}</a>` : own(id)} ${name && own(name)}
<small>${joined(details)}</small> ${wordsOf(finding) !== wordsOf(first) && wordsOf(finding)}
${cost && markup`<br><small>${cost.text}: ${joined(cost.placeIds.map(own))}</small>`}</li>`;
}

function causeSection(group) {
  const [first] = group;
  const isOpen =
    isError(first) || (first.number <= OPEN_CAUSES && group.length <= LONGEST_OPEN_LIST);
  const facts = [
    group.length > 1 && `${group.length} times`,
    first.isGuess && 'a guess',
    costOf(group)?.text.toLowerCase(),
  ];
  return markup`<details class="${findingClass(first)}"${isOpen && markup` open`}>
<summary><b class="number">${first.number}</b> ${isError(first) && 'Error: '}${sentence(first.message)} <small>${joined(facts.filter(Boolean))}</small></summary>
${first.advice && markup`<p>${sentence(first.advice)}</p>`}
<ul>${group.map((finding) => findingItem(finding, first))}</ul></details>`;
}

const floorOf = ({ building, level }) => (building ? floorName(level, 'en', building) : 'Outdoors');
const titleOf = (sheet) =>
  [sheet.building && nameOf(sheet.building, 'en'), floorOf(sheet)].filter(Boolean).join(', ');

function contents(sheets, cutOffOn) {
  function link(sheet) {
    const count = cutOffOn(sheet).length;
    const text = count ? `${floorOf(sheet)} (${count} unreachable)` : floorOf(sheet);
    return markup`<a href="#${sheet.id}" class="${count > 0 && 'cut'}">${text}</a> `;
  }
  return [...groupBy(sheets, ({ building }) => building)].map(
    ([building, floors]) =>
      markup`<p>${building && [own(nameOf(building, 'en')), ': ']}${floors.map(link)}</p>`,
  );
}

/**
 * The report of an import, as one HTML page that loads nothing and runs nothing.
 * @param {{ findings: object[], reach: object, tally: object }} checked from `checkCampus`
 * @param {{ sketches: object[], plane: object }} drawings from the importer
 */
export function reportPage(campus, { findings, reach, tally }, { sketches, plane }) {
  const groups = byCause(findings).map((group, i) =>
    group.map((finding, j) => ({ ...finding, number: i + 1, pinId: `pin-${i + 1}-${j + 1}` })),
  );
  // The gravest pins are drawn last, so that none hides them.
  const sheets = sheetsOf(campus, sketches, groups.flat().reverse());
  const cutOffOn = ({ places }) => places.filter((place) => placeClass(place, reach) === 'cut');
  const hangingOf = hangingDescriber(campus);

  function sheetSection(sheet) {
    const title = titleOf(sheet);
    const cutOff = cutOffOn(sheet).map(({ code, nameAr }) => own(code || nameAr));
    const signs = sheet.signs.map(
      (sign) =>
        markup`<tr><td>${own(sign.code)}</td><td>${own(sign.labelAr)}</td><td>${hangingOf(sign)}</td></tr>`,
    );
    return markup`<section id="${sheet.id}"><h3>${own(title)}</h3>
<label><input type="checkbox"> Enlarge</label>
<div class="frame" tabindex="0">${drawSheet(sheet, { campus, plane, reach, title })}</div>
${cutOff.length > 0 && markup`<p><span class="failed">Unreachable:</span> ${joined(cutOff)}</p>`}
${signs.length > 0 && markup`<table><tr><th>Sign</th><th>Label</th><th>Hangs</th></tr>${signs}</table>`}</section>`;
  }

  const name = campus.nameEn ?? campus.nameAr;
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Import report${name && `: ${name}`}</title><style>${style}</style></head><body><main>
<small>Import report${name && [': ', own(name)]}</small>
<h1>${headlineOf(tally)}</h1>
<p>${countsText(findings)} ${findings.some(isError) && markup`<span class="failed">The import failed, and the last build stays as it was.</span>`}</p>
${groups.length > 0 && markup`<h2>Findings</h2>${groups.map(causeSection)}`}
<h2>Floors</h2><nav>${contents(sheets, cutOffOn)}</nav>
<p><small>North is up. A pin's number is that of its finding. Point at a room, a sign or a pin for its name.</small></p>
<div class="legend">${LEGEND}</div>
${sheets.map(sheetSection)}
<p><small>${campus.attribution}</small></p></main></body></html>
`.text;
}
