import { useNavigation } from 'expo-router';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from 'expo-router/react-navigation';

import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useDraftStore } from '../../hooks/useStores';
import type { Offer } from '../../lib/simulation/simulation';

function removeProductPicker(state: NavigationState): NavigationAction {
  const routes = state.routes.filter((route) => route.name !== 'product-picker');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Returns a function that replaces the form with Result, from which Back leads to the tabs. */
export function useOpenResult(): (offer: Offer) => void {
  const navigation = useNavigation();
  const { replaceRoute } = useScreenRouter();
  const submitOffer = useDraftStore((state) => state.submitOffer);
  return (offer) => {
    submitOffer(offer);
    navigation.dispatch(removeProductPicker);
    replaceRoute({ pathname: '/result', params: { id: offer.id } });
  };
}
