import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AddToComparisonButton } from './AddToComparisonButton';
import { ExportPdfButton } from './ExportPdfButton';
import type { AnalysisProps, SaveStatus } from './types';
import type { SaveOffer } from './useSaveOffer';
import { useToastStore } from '../../hooks/useStores';
import type { TextKey } from '../../lib/i18n/catalogue';
import { BarButton } from '../ui/BarButton';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { ScreenFooter } from '../ui/ScreenFooter';

const SAVE_LABEL_KEYS: Record<SaveStatus, TextKey> = {
  NEW: 'common.save',
  EDITED: 'result.update',
  SAVED: 'result.saved',
};

type Props = AnalysisProps & { saveStatus: SaveStatus; saveOffer: SaveOffer; onEdit: () => void };

export function ResultFooter({
  analysis,
  localizer,
  saveStatus,
  saveOffer,
  onEdit,
}: Props): ReactElement {
  const { getText } = localizer;
  const addStatusToast = useToastStore((state) => state.addStatusToast);
  const isSaved = saveStatus === 'SAVED';
  return (
    <ScreenFooter>
      <Columns minWidths={[156, 120]}>
        <View className="flex-row justify-around">
          <BarButton icon="create-outline" label={getText('result.edit')} onPress={onEdit} />
          <ExportPdfButton analysis={analysis} localizer={localizer} />
          <AddToComparisonButton
            offer={analysis.offer}
            saveStatus={saveStatus}
            saveOffer={saveOffer}
          />
        </View>
        <Button
          label={getText(SAVE_LABEL_KEYS[saveStatus])}
          variant={isSaved ? 'completed' : 'primary'}
          onPress={() => saveOffer(() => addStatusToast('success', getText('result.savedToast')))}
        />
      </Columns>
    </ScreenFooter>
  );
}
