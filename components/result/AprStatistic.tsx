import type { ReactElement } from 'react';

import type { AnalysisProps } from './types';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { TextKey } from '../../lib/i18n/catalogue';
import type { MarketCode } from '../../lib/market/markets';
import { Sheet } from '../ui/Sheet';
import { Statistic } from '../ui/Statistic';
import { Typography } from '../ui/Typography';

const PARAGRAPH_KEYS: Record<MarketCode, TextKey[]> = {
  CO: ['result.aprInfoCost', 'result.aprInfoUse'],
  US: ['result.aprInfoCost', 'result.aprInfoUse', 'result.aprInfoUs'],
};

type Props = AnalysisProps & { note: string | null };

/** The real APR, and the sheet that explains it. */
export function AprStatistic({ analysis: { offer, plan }, localizer, note }: Props): ReactElement {
  const { getText, formatAprWithUnit } = localizer;
  const sheet = useDisclosure();
  return (
    <>
      <Statistic
        label={getText('figures.realApr')}
        value={formatAprWithUnit(plan.aprPercent)}
        note={note ?? undefined}
        onInfoPress={sheet.onOpen}
      />
      <Sheet disclosure={sheet} title={getText('result.aprInfoTitle')}>
        {PARAGRAPH_KEYS[offer.marketCode].map((textKey) => (
          <Typography key={textKey} variant="body" color="textSecondary">
            {getText(textKey)}
          </Typography>
        ))}
      </Sheet>
    </>
  );
}
