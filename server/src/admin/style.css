/* The app's colours, as LOOK.md lists them. `.light` and `.dark` fix a part's theme. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f8fafc, #0e1117);
  --card: light-dark(#ffffff, #161b22);
  --inset: light-dark(#eef2f7, #1c2230);
  --divider: light-dark(#e2e8f0, #2a3140);
  --border: light-dark(#708eb5, #5c6c8d);
  --text: light-dark(#0f172a, #e6edf3);
  --muted: light-dark(#5d6c81, #8b949e);
  --brand: light-dark(#1e3a8a, #478af7);
  --link: light-dark(#1f5eea, #5a89f0);
  --gain: light-dark(#117a38, #22c55e);
  --loss: light-dark(#cb2121, #f05454);
  --warning: light-dark(#9f5704, #f59e0b);
  --fill: #2563eb;
  --mono: 'IBM Plex Mono', ui-monospace, monospace;
}
.light {
  color-scheme: light;
}
.dark {
  color-scheme: dark;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  font:
    15px/24px 'IBM Plex Sans',
    system-ui,
    sans-serif;
}
body,
.light,
.dark {
  background: var(--page);
  color: var(--text);
}
h1,
h2,
h3,
p,
figure,
dl,
dd {
  margin: 0;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  line-height: 32px;
}
h2,
h3 {
  font-size: 16px;
}
a {
  color: var(--link);
}
small {
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
  min-height: 60px;
  padding: 8px max(16px, 50% - 584px);
  background: var(--card);
  border-bottom: 1px solid var(--divider);
}
.brand {
  color: var(--brand);
  font-size: 17px;
  font-weight: 700;
}
.top nav {
  display: flex;
  flex: auto;
  flex-wrap: wrap;
  gap: 4px;
}
.top nav a {
  padding: 10px 12px;
  border-radius: 12px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}
.top nav a:hover,
.top nav a[aria-current] {
  background: var(--inset);
  color: var(--text);
}
main {
  max-width: 1200px;
  margin: auto;
  padding: 24px 16px 48px;
}
main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.row,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.heading {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--column, 240px)), 1fr));
  align-items: start;
  gap: 16px;
}
.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 6px #0f172a14;
}
.narrow {
  width: min(100%, 400px);
  margin: 48px auto;
}

.muted {
  color: var(--muted);
}
.gain {
  color: var(--gain);
}
.loss {
  color: var(--loss);
}
.warning {
  color: var(--warning);
}
.badge,
.notice {
  background: color-mix(in srgb, currentColor 6%, var(--card));
}
.badge {
  display: inline-block;
  padding: 0 8px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
}
.notice a {
  color: inherit;
}
.notice ul {
  margin: 0;
  padding-inline-start: 20px;
}

button,
.button {
  display: inline-block;
  padding: 10px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.quiet {
  background: var(--inset);
  color: var(--text);
}
button:hover,
.button:hover {
  filter: brightness(0.95);
}
button:active,
.button:active {
  filter: brightness(0.85);
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}
.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field > label,
legend {
  font-size: 13px;
  font-weight: 600;
}
.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  resize: vertical;
}
.field > [aria-invalid='true'] {
  border: 2px solid var(--loss);
}
.choice {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline-end: 20px;
}
.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--fill);
}

.table {
  padding: 4px 8px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: start;
}
th {
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}
td {
  border-top: 1px solid var(--divider);
}
td small {
  display: block;
}
td a {
  font-weight: 600;
}
.figure {
  text-align: end;
}
td.figure {
  font-family: var(--mono);
  font-size: 14px;
  white-space: nowrap;
}
progress {
  display: block;
  width: 100%;
  min-width: 96px;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--divider);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--fill);
}
progress::-moz-progress-bar {
  background: var(--fill);
}

.tight {
  gap: 8px;
}
.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
  align-items: start;
  gap: 24px;
}
.editor {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  align-items: start;
  gap: 16px;
}
@media (width < 900px) {
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
}
.previews {
  --column: 300px;
}
.previews figure {
  gap: 8px;
  padding: 12px 16px 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
}
.ad {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--inset);
  overflow-wrap: anywhere;
}
.ad img {
  width: 100%;
  aspect-ratio: 1200 / 628;
  border-radius: 12px;
}
.ad-top {
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}
.ad-label {
  margin-inline-end: 4px;
  padding: 1px 6px;
  border: 1px solid;
  border-radius: 6px;
  color: var(--text);
}
.ad-warning {
  padding: 8px 12px;
  border-radius: 8px;
  border: 1px solid var(--warning);
  font-size: 13px;
  line-height: 18px;
}
.ad-button {
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--card);
  color: var(--link);
  font-weight: 600;
  text-align: center;
}

.filters {
  --column: 205px;
}
.filters .row {
  flex-wrap: nowrap;
  gap: 8px;
  margin-top: 28px;
  white-space: nowrap;
}
.tiles {
  --column: 110px;
}
.tiles dd {
  font: 600 21px/28px var(--mono);
}
.served {
  --series: var(--border);
}
.viewable {
  --series: var(--fill);
}
.clicks {
  --series: var(--warning);
}
.key::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-inline-end: 6px;
  border-radius: 3px;
  background: var(--series);
  content: '';
}
.chart {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px;
}
.chart svg {
  width: 100%;
  height: 200px;
  overflow: visible;
}
.chart path {
  stroke: var(--divider);
  vector-effect: non-scaling-stroke;
}
.chart rect {
  fill: var(--series);
}
.levels {
  display: grid;
  align-content: space-between;
  margin-block: -9px;
  text-align: end;
}
.days {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
}
