import { html, type Markup } from './html';
import { PAGE_BODY_HEIGHT_PX } from './pageLayout';

/** Markup that is never split, with an upper bound on its height. */
export type MarkupBlock = Readonly<{ content: Markup; heightPx: number }>;

export type PdfTable = Readonly<{
  className: string;
  /** The caption and column names, repeated on every page that the table reaches. */
  header: MarkupBlock;
  rowGroups: readonly MarkupBlock[];
}>;

type TablePart = { table: PdfTable; rows: Markup[] };
type Page = { parts: TablePart[]; freeHeightPx: number };

function renderTablePart({ table, rows }: TablePart): Markup {
  return html`<table class="${table.className}">
    ${table.header.content}
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/**
 * Distributes tables over pages, and returns each page's tables. `reservedHeightPx` of the first
 * page is already in use. WebKit neither repeats a header nor keeps a row whole at a page break.
 */
export function paginateTables(tables: readonly PdfTable[], reservedHeightPx: number): Markup[][] {
  let page: Page = { parts: [], freeHeightPx: PAGE_BODY_HEIGHT_PX - reservedHeightPx };
  const pages = [page];

  for (const table of tables) {
    let part: TablePart | null = null;
    for (const rowGroup of table.rowGroups) {
      const requiredHeightPx: number = rowGroup.heightPx + (part ? 0 : table.header.heightPx);
      if (requiredHeightPx > page.freeHeightPx) {
        page = { parts: [], freeHeightPx: PAGE_BODY_HEIGHT_PX };
        pages.push(page);
        part = null;
      }
      if (!part) {
        part = { table, rows: [] };
        page.parts.push(part);
        page.freeHeightPx -= table.header.heightPx;
      }
      part.rows.push(rowGroup.content);
      page.freeHeightPx -= rowGroup.heightPx;
    }
  }
  return pages.map(({ parts }) => parts.map(renderTablePart));
}
