import { html } from './html';

// iOS prints through WebKit, which needs the page-break-* properties and breaks pages reliably
// only between blocks. Rules replace fills, because printing drops backgrounds.
export const PRINT_STYLES = html`
  <style>
    @page {
      size: A4;
      margin: 40pt;
    }
    @media screen {
      .page {
        max-width: 515pt;
        margin: 40pt auto;
      }
    }
    body {
      margin: 0;
      color: #14201b;
      font:
        14px/1.35 -apple-system,
        Roboto,
        'Noto Sans',
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: 100%;
    }
    h1,
    h2,
    p {
      margin: 0;
    }
    h1 {
      font-size: 24px;
    }
    h2 {
      font-size: 18px;
    }
    .page + .page {
      page-break-before: always;
    }
    header {
      margin-bottom: 16px;
      padding-bottom: 10px;
      border-bottom: 2px solid #0b6b4f;
    }
    .business {
      color: #0b6b4f;
      font-weight: 600;
    }
    .draft {
      float: right;
      padding: 2px 12px;
      border: 1px solid;
      border-radius: 12px;
      font-weight: 600;
    }
    .detail {
      color: #56635d;
      font-size: 13px;
      font-weight: 400;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    tr,
    .signatures {
      page-break-inside: avoid;
    }
    th {
      text-align: start;
    }
    .number {
      text-align: end;
      font-variant-numeric: tabular-nums;
    }
    td.number {
      white-space: nowrap;
    }

    .rows {
      margin-top: 18px;
    }
    .rows th,
    .rows td {
      padding: 5px 0;
      border-bottom: 1px solid #c5cec8;
    }
    .rows .number {
      padding-inline-start: 16px;
    }
    .rows .detail {
      margin-inline-start: 6px;
    }
    .rows .total > * {
      border-bottom-color: #14201b;
    }
    .total {
      font-weight: 700;
    }
    .net {
      font-size: 20px;
      font-weight: 700;
    }
    .net td {
      border-bottom: 2px solid #14201b;
    }
    .balance {
      margin-top: 6px;
      font-weight: 700;
      text-align: end;
    }

    .grid {
      /* At full width, the page margin clips the last border. */
      width: calc(100% - 2px);
      font-size: 12px;
      line-height: 14px;
    }
    .grid th,
    .grid td {
      height: 29px;
      padding: 2px 6px;
      border: 1px solid #7c8983;
    }
    .grid th {
      overflow-wrap: normal;
    }
    .grid .detail {
      font-size: 11px;
    }
    .grid .signature {
      width: 22%;
    }

    .signatures {
      display: flex;
      padding-top: 48px;
    }
    .signatures p {
      flex: 1;
      padding-top: 4px;
      border-top: 1px solid #14201b;
    }
    .signatures p + p {
      margin-inline-start: 24px;
    }
  </style>
`;
