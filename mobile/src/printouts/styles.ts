import { brand, lightColors } from '@/theme/colors';

import type { Html } from './html';
import { PAPERS, type Paper } from './paper';

// Printers drop backgrounds, so the design is made of type and rules alone.
const SHARED = `
* { box-sizing: border-box; margin: 0; padding: 0 }
body {
  font: 1rem/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; color: #000;
  overflow-wrap: anywhere; -webkit-text-size-adjust: none;
}
h2, dt, th { color: var(--muted); font-size: .8rem; font-weight: 700 }
small { display: block; color: var(--muted); font-size: .88rem; font-weight: 400 }
section, .facts, .totals, .stamp { margin-top: var(--gap) }
h3 { color: var(--ink); font-size: 1.25rem; break-after: avoid }
h1, .company, .grand { color: var(--ink); font-weight: 700; line-height: 1.2 }
.lines { white-space: pre-line }
.stamp { padding: .6rem 1rem; border: .15rem solid; color: var(--alert) }
.stamp b { display: block; font-size: 1.25rem; letter-spacing: .1em; text-transform: uppercase }
table { width: 100%; border-collapse: collapse; font-size: inherit }
th, td { text-align: left; vertical-align: baseline }
th { white-space: nowrap }
.number { text-align: right; white-space: nowrap }
tr, .totals, .signatures, .passage { break-inside: avoid }
.totals div { display: flex; justify-content: space-between; align-items: baseline; gap: 1rem }
.totals .grand { margin-top: .4rem; padding-top: .5rem; border-top: .15rem solid; font-size: 1.5rem }
.signatures { display: flex; gap: 10%; padding-top: 4.5rem }
.signatures small { flex: 1; padding-top: .3rem; border-top: .07rem solid }
`;

const A4 = `
:root {
  --ink: ${brand.navy}; --muted: ${lightColors.text.second}; --alert: ${lightColors.text.bad};
  --rule: .07rem solid #D4D4D8; --gap: 2rem;
}
header { display: flex; justify-content: space-between; gap: 3rem; padding-bottom: 1.5rem;
  border-bottom: .25rem solid ${brand.gold} }
hgroup { flex: none; max-width: 55%; text-align: right }
hgroup p { font-size: 1.3rem }
h1 { font-size: 2.5rem; letter-spacing: -.02em }
h2, dt, th { letter-spacing: .06em; text-transform: uppercase }
h2, dt { margin-bottom: .2rem }
.company { margin: .6rem 0 .3rem; font-size: 1.6rem }
.parties { display: flex; gap: 2rem }
.parties section { flex: 1 }
.parties b { font-size: 1.25rem }
.facts { display: grid; grid-template-columns: repeat(4, 1fr); gap: 1rem 2rem }
dd { font-size: 1.1rem }
.pages table + table { break-before: page }
section:has(table) ~ section table { break-inside: avoid }
th, td { padding: .55rem 0 .55rem 1.3rem; border-bottom: var(--rule) }
td { overflow-wrap: normal }
th:first-child, td:first-child { padding-left: 0; overflow-wrap: anywhere }
th { border-bottom: .12rem solid var(--ink) }
.totals { width: 42%; margin-left: auto; font-size: 1.1rem; line-height: 1.7 }
.sku { display: inline-block; margin-left: .3rem }
.together { break-inside: avoid }
.summary { display: flex; align-items: flex-start }
.summary section { width: 48% }
@media screen { main { aspect-ratio: ${PAPERS.a4.width} / ${PAPERS.a4.height} } }
`;

const ROLL = `
:root { --ink: #000; --muted: #000; --alert: #000; --rule: .08rem dashed #000; --gap: 1rem }
header, .stamp { text-align: center }
hgroup { margin-top: 1rem; padding: .7rem 0; border: solid; border-width: .15rem 0 }
hgroup p { font-size: 1.2rem }
h1 { font-size: 1.7rem }
.company { font-size: 1.4rem }
.facts div { display: flex; justify-content: space-between; gap: 1rem }
dt { flex: none; font: inherit }
dd { text-align: right }
thead { border-bottom: .1rem solid }
tbody { border-bottom: var(--rule); break-inside: avoid }
th, td { padding: 0 0 .35rem .4rem }
td { font-size: .92rem }
th:first-child, td:first-child { padding-left: 0 }
tr:first-child td { padding-top: .35rem }
.lead { padding-bottom: 0 }
td.lead { font-size: 1rem; font-weight: 700 }
.sku { display: none }
.number:first-child { text-align: left }
`;

// A screen shows one endless sheet on the app's own ground, so a table's pages join up again.
const ON_SCREEN = `
body { padding: 4vw 0 }
main { margin: auto; background: #fff; box-shadow: 0 0 0 1px rgba(0, 0, 0, .08), 0 .6vw 2vw rgba(0, 0, 0, .18) }
.pages { display: table; width: 100%; border-collapse: collapse }
.pages table { display: contents }
.pages table + table colgroup, .pages table + table thead { display: none }
`;

const DESIGNS = {
  a4: {
    rules: A4,
    fontSize: 9,
    pageNumber: 'counter(page) " / " counter(pages)',
    screenPercentage: 92,
  },
  roll: { rules: ROLL, fontSize: 8.5, pageNumber: 'none', screenPercentage: 84 },
};

/** Every size is in rem, so that a screen can show the whole width of the page at any scale. */
export function stylesFor(paper: Paper): Html {
  const { width, height, margin } = PAPERS[paper];
  const { rules, fontSize, pageNumber, screenPercentage } = DESIGNS[paper];

  const markup = `<style>
${SHARED}
${rules}
html { font-size: ${fontSize}pt }
@page { size: ${width}pt ${height}pt; margin: ${margin}pt }
@page { @bottom-right { content: ${pageNumber}; font: 8pt sans-serif } }
@media screen {
  ${ON_SCREEN}
  html { font-size: ${(screenPercentage * fontSize) / width}vw }
  main { width: ${screenPercentage}%; padding: ${margin / fontSize}rem }
}
</style>`;
  return { markup };
}
