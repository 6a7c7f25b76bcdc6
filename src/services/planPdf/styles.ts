import { LIGHT_COLORS } from '@/constants/colors';

import type { Html } from './html';

const { ink, body, muted, line, page, accent, danger, success, warning, warningSoft } =
  LIGHT_COLORS;

/*
 * A4 is 794 × 1123 CSS pixels. iOS shrinks a page to fit its widest element, so a fixed width
 * gives one layout on both platforms, and the spare height keeps rounding from adding a page.
 * Text of unknown length is clamped, and line heights are fixed, so no font can overflow the page.
 */
export const STYLE_ELEMENT: Html = {
  markup: `<style>
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10.5px/15px -apple-system, Roboto, 'Noto Sans', sans-serif; color: ${body}; }
main { width: 792px; height: 1104px; margin: 0 auto; padding: 34px 42px 10px; overflow: hidden;
  display: flex; flex-direction: column; justify-content: space-between; gap: 12px; }
main > * { flex: none; }
h1 { font-size: 30px; line-height: 38px; letter-spacing: -0.6px; color: ${ink}; }
h2 { font-size: 12.5px; line-height: 18px; color: ${ink}; }
b { color: ${ink}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { font-weight: 400; font-size: 9.5px; color: ${muted}; text-align: left; }
th, td, .one-line { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.two-lines, .three-lines { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden;
  overflow-wrap: anywhere; -webkit-line-clamp: 2; }
.three-lines { -webkit-line-clamp: 3; }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
.columns { display: flex; gap: 24px; }
.wide { flex: 1; min-width: 0; }
.narrow { flex: none; width: 216px; }
.note { font-size: 9px; line-height: 13px; color: ${muted}; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.loss { color: ${danger}; }
.gain { color: ${success}; }
.section-heading { border-bottom: 1.5px solid ${ink}; padding-bottom: 4px; margin-bottom: 7px; }
.ruled th, .ruled td { border-bottom: 1px solid ${line}; height: 20px; }

.overline { font-size: 10px; font-weight: 700; letter-spacing: 1.6px; text-transform: uppercase; color: ${muted}; }
.brand { font: italic 17px/18px Georgia, 'Noto Serif', serif; color: ${ink}; }
.brand::before { content: ''; display: inline-block; width: 8px; height: 8px; margin-right: 5px;
  border-radius: 4px; background: ${accent}; }
.location { font-size: 14px; line-height: 20px; font-weight: 600; color: ${ink}; }
.warning { margin-top: 5px; padding: 3px 10px; border-radius: 6px; background: ${warningSoft}; }
.warning b { color: ${warning}; }

.figures { display: flex; justify-content: space-between; gap: 12px; padding: 12px 18px; border-radius: 10px; background: ${page}; }
.figure { min-width: 0; }
.figure .value { font-size: 18px; line-height: 26px; font-weight: 700; letter-spacing: -0.4px; color: ${ink}; }
.figure .value.long { font-size: 15px; }

.reason { font-size: 11.5px; line-height: 16px; margin-bottom: 4px; }
.customers { margin-bottom: 7px; }
.customers td:last-child, .customers th:last-child { padding-left: 18px; }
.map { display: block; border-radius: 10px; }
.legend { display: flex; justify-content: center; gap: 10px; margin-top: 4px; }
.legend i { display: inline-block; width: 6px; height: 6px; margin-right: 3px; border-radius: 3px; }

/* The chart takes the height that the other sections leave. */
.cash-flow { flex: 1 0 auto; max-height: 236px; display: flex; flex-direction: column; }
.chart { flex: 1 0 32px; position: relative; display: flex; margin: 7px 0 3px 48px; }
.chart > div { flex: 1; position: relative; }
.bar { position: absolute; left: 16px; right: 0; border-radius: 2px; background: currentColor; }
.bar.loss { opacity: 0.55; }
.baseline { position: absolute; left: 0; right: 0; border-top: 1px solid ${muted}; }
.baseline span { position: absolute; top: -7px; left: -48px; }
.cash th:first-child { width: 48px; }
.cash td { font-size: 9.5px; }
.cash th, .cash td { height: 18px; }
.cash .total td { font-weight: 700; }

.loan { padding-bottom: 4px; margin-bottom: 4px; border-bottom: 1px solid ${line}; }
.loan .row .note { flex: none; max-width: 52%; }
.loan p { font-size: 9.5px; line-height: 13px; }
.assumptions { margin: -5px 0 5px; table-layout: auto; }
.assumptions td:last-child { font-weight: 700; color: ${ink}; }

footer { padding-top: 7px; border-top: 1px solid ${line}; }
</style>`,
};
