/* Colours and radii match src/theme/tokens.ts in the app. */
:root { --page: #f3f4f6; --divider: #e2e6e6; --border: #c3cbca; --text: #16201f; --muted: #566260; }
:root, .teal { --tone: #0b6b66; --tint: #ddf0ed; }
.plum { --tone: #7a3e9d; --tint: #f1e7f7; }
.blue { --tone: #1f5fb0; --tint: #e3edfa; }
.amber { --tone: #8a5200; --tint: #fcefd8; }
.green { --tone: #1e6f3e; --tint: #e0f2e6; }
.red { --tone: #b3261e; --tint: #fce8e6; }
.grey { --tone: #566260; --tint: #e9ecee; }

* { box-sizing: border-box; min-width: 0; margin: 0; padding: 0; }
html {
  min-height: 100%;
  background: linear-gradient(#d5ece6, #f6ebe4 12rem, var(--page) 24rem) no-repeat var(--page);
  color: var(--text);
  font: 100%/1.4 -apple-system, "Segoe UI", sans-serif;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}
body { max-width: 62rem; margin: auto; padding: 1rem 1rem 2rem; }
h1 { font-size: 2.125rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { display: flex; align-items: center; gap: 0.5rem; margin-bottom: 0.625rem; font-size: 1.25rem; letter-spacing: -0.015em; }
h2::before { content: ""; flex: none; width: 0.625rem; height: 0.625rem; border-radius: 50%; background: var(--tone); }
h3, strong { font-size: 1em; font-weight: 600; }
section, footer { margin-top: 1.5rem; }
ul { list-style: none; }

.muted { color: var(--muted); font-size: 0.9375rem; }
.caption, footer.muted { color: var(--muted); font-size: 0.8125rem; font-weight: 400; }
.card + .caption { margin: 0.5rem 1rem 0; }
.card { padding: 1rem; border-radius: 1.125rem; background: #fff; }
.badge { display: inline-block; padding: 0.125rem 0.625rem; border-radius: 1rem; background: var(--tint); color: var(--tone); font-size: 0.8125rem; font-weight: 600; vertical-align: 0.0625rem; }
.notice { margin: 0.75rem 0; padding: 0.75rem 1rem; border-radius: 1.125rem; background: var(--tint); font-size: 0.9375rem; }
.unshared { border: 1px dashed var(--muted); background: none; }

.brand { display: flex; align-items: center; gap: 0.5rem; margin-bottom: 1.25rem; font-size: 1.125rem; }
.brand svg { width: 2rem; height: 2rem; }
.printed-name { display: none; }
.patient { display: grid; gap: 1rem; }
.diagnosis { font-size: 1.25rem; font-weight: 600; }
.facts { display: grid; grid-template-columns: auto 1fr; gap: 0.375rem 1rem; font-size: 0.9375rem; }
.facts dt { color: var(--muted); }
.facts dd { font-weight: 600; }
.unavailable { max-width: 30rem; margin: 12vh auto; padding: 2rem 1.5rem; text-align: center; }
.unavailable h1 { margin-bottom: 0.75rem; font-size: 1.5rem; }

.rows > li + li { margin-top: 0.75rem; padding-top: 0.75rem; border-top: 1px solid var(--divider); }
.medication, .seizures, .grid { display: grid; gap: 0.75rem; }
.grid { grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr)); }
.counts { align-self: center; padding: 0.5rem 0.75rem; border-radius: 0.75rem; background: var(--page); }
.change { color: var(--tone); font-size: 0.9375rem; font-weight: 600; }
.note { font-size: 0.9375rem; }
.note p { white-space: pre-wrap; }
.note summary { display: block; cursor: pointer; }
.note summary span { color: var(--tone); font-weight: 600; text-decoration: underline; }
.note[open] summary bdi { display: none; }

.statistics { display: flex; flex-wrap: wrap; gap: 0.25rem 0.5rem; }
.statistics > div { flex: auto; }
.statistics dt { color: var(--muted); font-size: 0.8125rem; }
.statistics dd { font-size: 1.25rem; font-weight: 700; line-height: 1.25; letter-spacing: -0.02em; }
.statistics .detail { color: var(--muted); font-size: 0.75rem; font-weight: 400; }

.series { display: flex; flex-direction: column; }
article .statistics { margin-top: 0.5rem; }
.chart { display: grid; grid-template-columns: auto 1fr; gap: 0.375rem 0.5rem; margin-top: auto; padding-top: 1.125rem; color: var(--muted); font-size: 0.75rem; }
.chart svg { width: 100%; height: 4.5rem; overflow: visible; border-block: 1px solid var(--divider); fill: var(--tone); }
.chart rect { stroke: var(--tone); stroke-width: 0.5; }
.chart line { stroke: var(--tone); stroke-width: 1.75; stroke-linecap: round; }
.chart .gap { stroke-width: 1; stroke-dasharray: 2 3; }
.chart .spread { stroke-width: 4; opacity: 0.2; }
.x-axis, .y-axis { display: flex; justify-content: space-between; }
.x-axis { grid-column: 2; }
.y-axis { flex-direction: column; margin: -0.5rem 0; text-align: right; }
.seizures .chart { flex: auto; grid-template-rows: minmax(3rem, 1fr) auto; }
.seizures .chart svg { height: 0; min-height: 100%; }
.frequencies { display: grid; grid-template-columns: fit-content(50%) 1fr auto; align-items: center; gap: 0.125rem 0.5rem; margin-top: 0.75rem; font-size: 0.8125rem; }
.frequencies svg { display: block; width: 100%; height: 0.5rem; fill: var(--tone); }

@media (min-width: 44rem), print {
  .patient { grid-template-columns: 1fr auto; align-items: end; }
  .medication { grid-template-columns: 1fr 18rem; }
  .seizures { grid-template-columns: 1fr 1fr; gap: 2.75rem; }
  .dated { display: grid; grid-template-columns: 14rem 1fr; align-items: baseline; }
}

@page { size: A4; margin: 14mm; @bottom-right { content: counter(page) " of " counter(pages); font: 8pt sans-serif; } }
@media print {
  html { background: none; font-size: 9.5pt; }
  /* A table's header repeats on every page, so each sheet names the patient. */
  body { display: table; table-layout: fixed; width: 100%; max-width: none; padding: 0; }
  header { display: table-header-group; break-inside: avoid; }
  .brand { margin-bottom: 0.75rem; }
  .printed-name { display: block; flex: 1; font-weight: 600; text-align: right; }
  h2 { break-after: avoid; }
  li, article, .seizures { break-inside: avoid; }
  section { margin-top: 1rem; }
  .card { padding: 0.75rem 1rem; border: 1px solid var(--border); border-radius: 0.75rem; box-decoration-break: clone; }
  .rows > li + li { margin-top: 0.5rem; padding-top: 0.5rem; }
  .note summary span { display: none; }
  /* A note cannot be expanded on paper. */
  @supports selector(::details-content) {
    .note summary { display: none; }
    .note::details-content { content-visibility: visible; }
  }
}
