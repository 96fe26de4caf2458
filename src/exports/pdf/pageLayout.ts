import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { type Html, html } from './html';
import { PRINT_STYLES } from './printStyles';
import type { Period } from '../../domain/records';
import { joinDetails } from '../../i18n/joinDetails';
import type { PdfDocument } from '../../services/exportDocument';
import type { ExportContext } from '../exportContext';

type Page = { heading: MessageDescriptor; period: Period; caption?: string; content: Html };

export function renderPage(
  { formatter: { i18n, formatDateRange }, businessName }: ExportContext,
  { heading, period, caption, content }: Page,
): Html {
  return html`
    <section class="page">
      <header>
        ${period.status === 'open' && html`<p class="draft">${i18n._(msg`Draft`)}</p>`}
        <p class="business">${businessName}</p>
        <h1>${i18n._(heading)}</h1>
        <p>${joinDetails(formatDateRange(period, 'withYear'), caption)}</p>
      </header>
      ${content}
    </section>
  `;
}

export function renderSignatureLines(
  { formatter: { i18n } }: ExportContext,
  labels: readonly MessageDescriptor[],
): Html {
  const lines = labels.map((label) => html`<p class="detail">${i18n._(label)}</p>`);
  return html`<div class="signatures">${lines}</div>`;
}

export function createPdfDocument(
  { formatter: { i18n, locale } }: ExportContext,
  title: string,
  pages: readonly Html[],
): PdfDocument {
  const { source } = html`<!doctype html>
    <html lang="${locale.tag}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${pages.length > 0 ? pages : i18n._(msg`No workers in this period`)}
      </body>
    </html>`;
  return { fileType: 'pdf', title, html: source };
}
