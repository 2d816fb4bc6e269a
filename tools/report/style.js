import { markup } from './html.js';

// Ways differ in their dashes and rooms in their edges too, for those who cannot tell the colours.
export const style = markup`
:root { --cut: #c5221f; --level: #1765c1; --stepped: #a85a00; --guessed: #7b32b8; --noted: #5f6368; }
body { font: 16px/1.5 system-ui, sans-serif; color: #202124; background: #fff; max-width: 72rem; margin: 0 auto; padding: 1rem; overflow-wrap: anywhere; }
h1 { font-size: 1.7rem; line-height: 1.25; margin: .25rem 0; }
h2 { margin-top: 2rem; border-bottom: 1px solid #dadce0; }
h3 { margin-bottom: .25rem; }
a { color: var(--level); }
summary { cursor: pointer; padding: .4rem 0; }
details { border-bottom: 1px solid #eee; }
details p, details ul { margin: .25rem 0 .6rem; }
small { color: var(--noted); font-size: .875rem; }
.failed { color: var(--cut); font-weight: 600; }
.cut { --ink: var(--cut); --wash: #f6b3ae; }
.level { --ink: var(--level); --wash: #e6f1e4; }
.stepped { --ink: var(--stepped); --wash: #fdebc8; }
.guessed { --ink: var(--guessed); }
.noted { --ink: var(--noted); }
b.number { display: inline-block; min-width: 1.5em; border-radius: 1em; background: var(--ink); color: #fff; text-align: center; }
nav p { margin: .2rem 0; }
nav a { margin-inline-end: .75rem; white-space: nowrap; }
nav a.cut { color: var(--cut); font-weight: 600; }
.legend { position: sticky; top: 0; z-index: 1; display: flex; flex-wrap: wrap; gap: 0 1rem; padding: .4rem 0; background: #fff; font-size: .875rem; }
.legend svg { display: inline; width: 24px; height: 16px; vertical-align: middle; }
section { scroll-margin-top: 4rem; }
.frame { overflow: auto; max-height: 90vh; border: 1px solid #dadce0; background: #fafafa; }
.frame svg { display: block; width: 100%; }
section:has(input:checked) .frame svg { width: 400%; }
section:has(input:checked) .frame g > :not(title), section:has(input:checked) svg > circle { transform: scale(.3); transform-box: view-box; }
section:has(input:checked) svg > circle { transform-box: fill-box; transform-origin: center; }
path, circle, rect { vector-effect: non-scaling-stroke; fill-rule: evenodd; }
text { text-anchor: middle; dominant-baseline: central; pointer-events: none; }
.building { fill: #e8e6e3; stroke: #80766f; }
.hall { fill: #fff; stroke: #c9c5c0; }
.shaft { fill: #dfe3ee; stroke: #8d93a5; }
.wall { fill: none; stroke: #80766f; }
.room { fill: var(--wash); stroke: #8a8a84; }
.room.cut { stroke: var(--cut); stroke-width: 2; }
.way { fill: none; stroke: var(--ink); stroke-width: 1.4; pointer-events: none; }
.way.stepped { stroke-width: 3; }
.way.guessed { stroke-dasharray: 6 4; }
.way.cut { stroke-dasharray: 2 2; }
.door { fill: #202124; }
.entrance { fill: #188038; stroke: #fff; }
.stair { fill: var(--stepped); stroke: #fff; }
.elevator { fill: var(--level); stroke: #fff; }
.sign rect { fill: #202124; stroke: #fff; }
.sign text { font-size: 10px; font-weight: 700; stroke: #fff; stroke-width: 3; paint-order: stroke; }
.pin { scroll-margin: 40vh; }
.pin circle { fill: var(--ink); stroke: #fff; }
.pin text { fill: #fff; font-size: 10px; }
.pin:target circle { stroke: #fbbc04; stroke-width: 14; paint-order: stroke; }
table { border-collapse: collapse; }
th, td { padding: .15rem 1rem .15rem 0; text-align: start; vertical-align: top; }
td:first-child { white-space: nowrap; }
`;
