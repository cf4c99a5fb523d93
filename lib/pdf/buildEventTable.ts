import { html } from './html';
import { EVENT_ROW_HEIGHT_PX, TABLE_TITLE_HEIGHT_PX } from './pageLayout';
import type { PdfTable } from './paginateTables';
import { describeEvent } from '../descriptions/describeEvent';
import type { MarketLocalizer } from '../i18n/marketLocalizer';
import type { EventListName } from '../loan/loanEvents';
import type { Offer } from '../simulation/simulation';

export function buildEventTable(
  offer: Offer,
  listName: EventListName,
  localizer: MarketLocalizer,
): PdfTable {
  const rowGroups = offer[listName].map((event) => {
    const { title, detail } = describeEvent(event, localizer);
    const content = html`<tr>
      <td><b>${title}</b></td>
      <td>${detail}</td>
    </tr>`;
    return { content, heightPx: EVENT_ROW_HEIGHT_PX };
  });
  const caption = html`<caption>
    ${localizer.getText(`form.${listName}.title`)}
  </caption>`;
  return {
    className: 'events',
    header: { content: caption, heightPx: TABLE_TITLE_HEIGHT_PX },
    rowGroups,
  };
}
