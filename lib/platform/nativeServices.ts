import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { BackHandler } from 'react-native';

import { nativeDatePicker } from './nativeDatePicker';
import type { PlatformServices } from './types';
import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../pdf/pageLayout';

async function printToFile(html: string, fileName: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: PAGE_WIDTH_PT,
    height: PAGE_HEIGHT_PT,
    // Android would otherwise scale the text by the system font size.
    textZoom: 100,
    // Only iOS reads `margins`; Android takes them from the document's @page rule.
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
  });
  // expo-print names the file <uuid>.pdf, and the recipient sees that name.
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

function sharePdf(uri: string, dialogTitle: string): Promise<void> {
  return shareAsync(uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

function interceptPresses(onPress: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}

export const nativeServices: PlatformServices = {
  keyValueStore: AsyncStorage,
  pdfPrinter: { printToFile },
  fileSharer: { sharePdf },
  datePicker: nativeDatePicker,
  backButton: { interceptPresses },
  clock: { getCurrentTime: () => new Date() },
};
