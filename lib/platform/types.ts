import type { ComponentType } from 'react';

import type { ColorScheme } from '../../constants/theme';
import type { Language } from '../i18n/language';
import type { IsoDate } from '../loan/types';

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

type PdfPrinter = {
  /** Renders `html` to a PDF named `fileName`, and resolves to its URI. */
  printToFile(html: string, fileName: string): Promise<string>;
};

type FileSharer = {
  /** Resolves when the share sheet closes, whether the user shared or cancelled. */
  sharePdf(uri: string, dialogTitle: string): Promise<void>;
};

export type CalendarProps = {
  value: IsoDate;
  language: Language;
  colorScheme: ColorScheme;
  onChange: (date: IsoDate) => void;
};

/** Android presents its own dialog; iOS supplies a calendar that the app presents in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog(value: IsoDate, onChange: (date: IsoDate) => void): void }
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> };

type BackButton = {
  /** Calls `onPress` in place of navigating back, until the returned function is called. */
  interceptPresses(onPress: () => void): () => void;
};

export type Clock = { getCurrentTime(): Date };

/** Platform-dependent services, which an entry point passes to `registerApp`. */
export type PlatformServices = {
  keyValueStore: KeyValueStore;
  pdfPrinter: PdfPrinter;
  fileSharer: FileSharer;
  datePicker: DatePicker;
  backButton: BackButton;
  clock: Clock;
};
