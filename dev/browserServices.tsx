import type { ReactElement } from 'react';

import { PALETTES } from '../constants/theme';
import { MAX_PICKER_DATE, MIN_PICKER_DATE } from '../lib/dates/localDate';
import type { CalendarProps, PlatformServices } from '../lib/platform/types';

function BrowserCalendar({ value, colorScheme, onChange }: CalendarProps): ReactElement {
  const { surfaceRaised, textPrimary } = PALETTES[colorScheme];
  return (
    <input
      type="date"
      required
      min={MIN_PICKER_DATE}
      max={MAX_PICKER_DATE}
      defaultValue={value}
      onChange={({ target }) => {
        if (target.validity.valid) onChange(target.value);
      }}
      style={{
        colorScheme,
        color: textPrimary,
        background: surfaceRaised,
        padding: 16,
        borderRadius: 14,
        width: '100%',
      }}
    />
  );
}

/** Stand-ins for the preview. "Sharing" a plan opens its HTML in a new tab, ready to print. */
export const browserServices: PlatformServices = {
  keyValueStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
  pdfPrinter: {
    printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  },
  fileSharer: {
    sharePdf: (uri) =>
      new Promise((resolve, reject) => {
        const planWindow = window.open(uri);
        if (planWindow) planWindow.addEventListener('load', () => resolve());
        else reject(new Error(`window.open returned null for uri "${uri}"`));
      }),
  },
  datePicker: { presentation: 'inline', Calendar: BrowserCalendar },
  // A browser has no hardware back button.
  backButton: { interceptPresses: () => () => undefined },
  clock: { getCurrentTime: () => new Date() },
};
