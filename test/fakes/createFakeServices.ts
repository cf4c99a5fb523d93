import { createMemoryStore } from './createMemoryStore';
import { nativeDatePicker } from '../../lib/platform/nativeDatePicker';
import type { PlatformServices } from '../../lib/platform/types';

function createFakeBackButton() {
  const listeners = new Set<() => void>();
  return {
    interceptPresses(onPress: () => void) {
      listeners.add(onPress);
      return () => void listeners.delete(onPress);
    },
    /** As on Android, only the latest listener receives the press. */
    emitPress: () => [...listeners].at(-1)?.(),
  };
}

/** The date picker is the real one, whose native views Jest replaces. The clock is Jest's. */
export function createFakeServices(storedEntries: Record<string, string>) {
  return {
    keyValueStore: createMemoryStore(storedEntries),
    pdfPrinter: {
      printToFile: jest.fn(async (_html: string, fileName: string) => `file:///cache/${fileName}`),
    },
    fileSharer: { sharePdf: jest.fn(async (_uri: string, _dialogTitle: string) => {}) },
    datePicker: nativeDatePicker,
    backButton: createFakeBackButton(),
    clock: { getCurrentTime: () => new Date() },
  } satisfies PlatformServices;
}
