import {
  LINE_HEIGHT_EM,
  PAGE_FILL_RATIO,
  PAGE_MARGIN_PT,
  type PageSize,
} from 'formats/navLog/pageLayout';

export const buildStyleSheet = ({
  widthPt,
  heightPt,
  fontSizePt,
}: PageSize): string => `
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0 1pt; }
html {
  color: #0f172a; -webkit-text-size-adjust: none;
  font: ${fontSizePt}pt/${LINE_HEIGHT_EM} -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
}
section {
  display: flex; flex-direction: column;
  min-height: ${Math.floor((heightPt - 2 * PAGE_MARGIN_PT) * PAGE_FILL_RATIO)}pt;
}
section + section { page-break-before: always; }
header { display: flex; align-items: baseline; border-bottom: 1.5pt solid; white-space: nowrap; }
h1 { flex: 1; margin: 0 1em 0 0; font-size: 1.7em; overflow: hidden; text-overflow: ellipsis; }
footer { margin-top: auto; padding-top: 0.6em; text-align: center; }
footer strong { display: block; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
caption { padding: 0.8em 0 0.2em; border-bottom: 0.75pt solid; font-weight: 700; text-align: left; }
th, td { padding: 0.2em 0.25em; vertical-align: top; }
caption, td { overflow-wrap: anywhere; }
.pair td { border-bottom: 0.5pt solid #cbd5e1; }
.pair td:first-child { width: 36%; }
.grid th, .grid td { border: 0.5pt solid #64748b; text-align: center; vertical-align: middle; }
.grid th { padding: 0.2em 0; background: #e2e8f0; font-size: 0.85em; }
.grid .figures td { height: 3.1rem; padding: 0.2em 0; }
.grid .text td { text-align: left; }
.title td { background: #f1f5f9; font-weight: 700; }
.heading { font-size: 1.25em; font-weight: 700; }
.running { color: #475569; font-style: italic; }
.strong { font-weight: 700; }
.blanks td { height: 2.6em; color: #475569; }
.critical td { color: #b91c1c; background: #fef2f2; font-weight: 700; }
.caution td { color: #92400e; background: #fffbeb; }
`;
