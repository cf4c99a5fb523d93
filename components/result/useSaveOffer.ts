import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { SaveStatus } from './types';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useDraftStore, useSimulationStore, useToastStore } from '../../hooks/useStores';
import type { OfferIdentity } from '../../lib/simulation/createCopyIdentity';
import type { Offer } from '../../lib/simulation/simulation';

/**
 * Writes the offer unless it is already saved, then calls `onSaved`. With `copyIdentity` it is
 * written as a new simulation. A failure shows a toast.
 */
export type SaveOffer = (onSaved: () => void, copyIdentity?: OfferIdentity) => Promise<void>;

export function useSaveOffer(offer: Offer, saveStatus: SaveStatus): SaveOffer {
  const { getText } = useLocalizer();
  const { runTask } = useExclusiveTask();
  const { usuryCapAE } = useMarketRule(offer.marketCode);
  const writeOffer = useSimulationStore((state) => state.writeOffer);
  const markOfferSaved = useDraftStore((state) => state.markOfferSaved);
  const addStatusToast = useToastStore((state) => state.addStatusToast);

  async function saveOffer(onSaved: () => void, copyIdentity?: OfferIdentity): Promise<void> {
    if (saveStatus === 'SAVED') return onSaved();
    try {
      await writeOffer({ ...offer, ...copyIdentity }, usuryCapAE);
    } catch {
      return addStatusToast('error', getText('common.saveFailed'));
    }
    markOfferSaved(offer);
    void notificationAsync(NotificationFeedbackType.Success);
    onSaved();
  }

  return (onSaved, copyIdentity) => runTask(() => saveOffer(onSaved, copyIdentity));
}
