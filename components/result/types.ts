import type { MarketLocalizer } from '../../lib/i18n/marketLocalizer';
import type { OfferAnalysis } from '../../lib/simulation/analyzeOffer';

/** EDITED: storage holds an earlier version of the offer on screen. */
export type SaveStatus = 'NEW' | 'EDITED' | 'SAVED';

export type AnalysisProps = { analysis: OfferAnalysis; localizer: MarketLocalizer };
