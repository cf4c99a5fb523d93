// Letter, the paper size of both markets.
export const PAGE_WIDTH_PT = 612;
export const PAGE_HEIGHT_PT = 792;
export const PAGE_MARGIN_PT = 36;

// The 720 pt between the margins hold 960 CSS px in Android's WebView and 900 in WebKit.
export const PAGE_BODY_HEIGHT_PX = 850;
export const PAGE_FOOTER_HEIGHT_PX = 34;

export const TABLE_TITLE_HEIGHT_PX = 36;
export const TABLE_ROW_HEIGHT_PX = 20;
/** Holds two lines of text. */
export const EVENT_ROW_HEIGHT_PX = 28;
