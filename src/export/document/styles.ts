import { html } from '@/i18n/html';
import { lightTheme } from '@/theme/tokens';

const { colors, tones } = lightTheme;

// Cells are inline blocks, because WebKit does not print CSS columns.
export const STYLES = html`<style>
  @page {
    size: A4;
    margin: 16mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 9pt sans-serif;
      color: ${tones.muted.color};
    }
  }
  * {
    margin: 0;
    box-sizing: border-box;
  }
  body {
    color: ${colors.text};
    font:
      11pt/1.4 -apple-system,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  header {
    padding: 18pt;
    border-radius: 12pt;
    background: ${tones.accent.tint};
  }
  aside {
    margin-top: 8pt;
    font-size: 9.5pt;
  }
  h1 {
    font-size: 26pt;
    line-height: 1.25;
  }
  h2 {
    margin-top: 20pt;
    padding-bottom: 4pt;
    border-bottom: 1.5pt solid;
    color: var(--tone);
    font-size: 15pt;
    break-after: avoid;
  }
  h3 {
    font-size: 12pt;
  }
  h1,
  h3,
  p {
    white-space: pre-wrap;
    text-align: left;
  }
  .brand {
    color: ${tones.accent.color};
    font-weight: 700;
  }
  .title {
    font-weight: 600;
  }
  .label,
  .muted {
    color: ${tones.muted.color};
  }
  .subheading {
    margin-top: 10pt;
    padding: 6pt 10pt;
    border-radius: 6pt;
    background: var(--tint);
    break-inside: avoid;
    break-after: avoid;
  }
  .item {
    display: flex;
    padding: 5pt 0;
    border-bottom: 0.5pt solid ${colors.border};
    break-inside: avoid;
  }
  .item:last-child {
    border-bottom: 0;
  }
  .label {
    flex: none;
    width: 28%;
    padding-right: 10pt;
  }
  .body {
    flex: 1;
  }
  h4 {
    margin: 8pt 0 2pt;
    font-size: 10pt;
    break-after: avoid;
  }
  .month {
    break-inside: avoid;
  }
  .cell {
    display: inline-block;
    width: 33.33%;
    padding-right: 6pt;
    font-size: 9.5pt;
    vertical-align: top;
  }
  .notes {
    font-size: 9.5pt;
  }
  .notes .item {
    margin-top: 4pt;
    padding: 2pt 8pt;
    border: 0;
    border-left: 2pt solid var(--tone);
  }
  .cell .muted {
    display: inline-block;
    min-width: 74pt;
    padding-right: 4pt;
  }
  .cell b {
    display: inline-block;
    min-width: 15pt;
  }
  .bar {
    display: inline-block;
    height: 5pt;
    border-radius: 3pt;
    background: var(--tone);
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4pt 0;
    border-bottom: 0.5pt solid ${colors.border};
    text-align: left;
  }
</style>`;
