import type { ReactElement } from 'react';

import type { AnalysisProps } from './types';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useToastStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { buildPlanHtml } from '../../lib/pdf/buildPlanHtml';
import { createPdfFileName } from '../../lib/pdf/createPdfFileName';
import { BarButton } from '../ui/BarButton';

export function ExportPdfButton({ analysis, localizer }: AnalysisProps): ReactElement {
  const { getText } = localizer;
  const { pdfPrinter, fileSharer } = useAppContext().services;
  const { isRunning, runTask } = useExclusiveTask();
  const marketRule = useMarketRule(analysis.offer.marketCode);
  const today = useToday();
  const addStatusToast = useToastStore((state) => state.addStatusToast);

  async function exportPdf(): Promise<void> {
    try {
      const html = buildPlanHtml({ analysis, marketRule, today, localizer });
      const uri = await pdfPrinter.printToFile(html, createPdfFileName(analysis.offer.name));
      await fileSharer.sharePdf(uri, getText('pdf.title'));
    } catch {
      addStatusToast('error', getText('result.exportFailed'));
    }
  }

  return (
    <BarButton
      aria-label={getText('result.exportPdf')}
      icon="share-outline"
      label={getText('result.pdf')}
      isBusy={isRunning}
      onPress={() => runTask(exportPdf)}
    />
  );
}
