import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useDraftStore, useSettingsStore, useSimulationStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { createEmptyDraft } from '../../lib/form/simulationDraft';
import { createUniqueName } from '../../lib/simulation/createUniqueName';
import { PRODUCT_RULES, PRODUCTS, type Product } from '../../lib/simulation/products';
import { PRODUCT_ICONS } from '../simulation/productIcons';
import { NavigationHeader } from '../ui/NavigationHeader';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';

const PRODUCT_GROUPS = ['card', 'loan'] as const;

export function ProductPickerScreen(): ReactElement {
  const { getText } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const marketCode = useSettingsStore((state) => state.settings.marketCode);
  const simulations = useSimulationStore((state) => state.simulations);
  const openDraft = useDraftStore((state) => state.openDraft);

  function openForm(product: Product): void {
    const name = createUniqueName(getText(`products.${product}.defaultName`), simulations);
    openDraft(createEmptyDraft({ product, marketCode, name, startDate: today }));
    pushRoute('/simulation-form');
  }

  return (
    <Screen>
      <NavigationHeader title={getText('common.newSimulation')} />
      <ScrollView>
        <View className="gap-5 px-4 pb-6 pt-1" style={{ marginBottom: insets.bottom }}>
          <Typography role="heading" variant="pageTitle">
            {getText('picker.question')}
          </Typography>
          {PRODUCT_GROUPS.map((group) => (
            <Section key={group} title={getText(`picker.${group}`)}>
              {PRODUCTS.filter((product) => PRODUCT_RULES[product].group === group).map(
                (product) => (
                  <RowGroup key={product}>
                    <Row
                      className="py-1.5"
                      icon={PRODUCT_ICONS[product]}
                      title={getText(`products.${product}.title`)}
                      subtitle={getText(`products.${product}.description`)}
                      hasHaptics
                      onPress={() => openForm(product)}
                    />
                  </RowGroup>
                ),
              )}
            </Section>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
