import { html } from './html';
import {
  EVENT_ROW_HEIGHT_PX,
  PAGE_BODY_HEIGHT_PX,
  PAGE_FOOTER_HEIGHT_PX,
  PAGE_HEIGHT_PT,
  PAGE_MARGIN_PT,
  PAGE_WIDTH_PT,
  TABLE_ROW_HEIGHT_PX,
  TABLE_TITLE_HEIGHT_PX,
} from './pageLayout';
import { PALETTES } from '../../constants/theme';

const palette = PALETTES.light;

export const STYLESHEET = html`<style>
  @page {
    size: ${PAGE_WIDTH_PT}pt ${PAGE_HEIGHT_PT}pt;
    margin: ${PAGE_MARGIN_PT}pt;
  }
  /* iOS applies expo-print's margins, and would add the ones above to them. */
  @supports (-webkit-touch-callout: none) {
    @page {
      margin: 0;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${palette.textPrimary};
    font:
      11px/16px -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  section + section {
    page-break-before: always;
  }
  main {
    min-height: ${PAGE_BODY_HEIGHT_PX}px;
  }
  footer {
    height: ${PAGE_FOOTER_HEIGHT_PX}px;
    padding-top: 6px;
    border-top: 1px solid ${palette.border};
    font-size: 9px;
    line-height: 13px;
  }
  h1 {
    font-size: 20px;
    line-height: 26px;
  }
  h2,
  caption {
    font-size: 13px;
    font-weight: bold;
    text-align: left;
  }
  .muted,
  footer,
  th {
    color: ${palette.textTertiary};
  }
  .spread {
    display: flex;
    justify-content: space-between;
    gap: 12px;
  }
  .columns {
    display: flex;
    gap: 24px;
    margin-top: 14px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .summary {
    padding: 14px;
    border: 1px solid ${palette.border};
    border-radius: 12px;
  }
  .headline {
    font-size: 24px;
    font-weight: bold;
    line-height: 34px;
  }
  .entry {
    display: flex;
    gap: 6px;
    align-items: baseline;
    padding: 2px 0;
  }
  .entry b {
    margin-left: auto;
    white-space: nowrap;
  }
  .share {
    flex: none;
    width: 42px;
    text-align: right;
  }
  .swatch {
    flex: none;
    width: 8px;
    height: 8px;
    border-radius: 4px;
  }
  .bar {
    display: flex;
    gap: 2px;
    margin: 6px 0;
  }
  .bar span {
    min-width: 3px;
    height: 8px;
    border-radius: 4px;
  }
  .notice {
    margin-top: 8px;
    padding: 6px 12px;
    border-radius: 8px;
    background: ${palette.background};
  }
  .danger {
    background: ${palette.dangerTint};
    color: ${palette.danger};
  }
  .warning {
    background: ${palette.warningTint};
    color: ${palette.warning};
  }
  .positive {
    background: ${palette.positiveTint};
    color: ${palette.positive};
  }
  table {
    width: 100%;
    border-spacing: 0;
    font-size: 10px;
    line-height: 12px;
  }
  caption {
    height: ${TABLE_TITLE_HEIGHT_PX}px;
    padding-top: 18px;
  }
  caption small {
    float: right;
    font-size: 9px;
    font-weight: normal;
  }
  th,
  td {
    padding: 0 4px;
    border-bottom: 1px solid ${palette.border};
  }
  .events td {
    width: 50%;
    height: ${EVENT_ROW_HEIGHT_PX}px;
  }
  .schedule th,
  .schedule td {
    height: ${TABLE_ROW_HEIGHT_PX}px;
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }
  .schedule .label {
    text-align: left;
  }
  .compact {
    font-size: 7.5px;
  }
  .total {
    background: ${palette.background};
    font-weight: bold;
  }
</style>`;
