import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDeleteSimulation } from './useDeleteSimulation';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Simulation } from '../../lib/simulation/simulation';
import { SimulationRow } from '../simulation/SimulationRow';
import { useOpenSimulation } from '../simulation/useOpenSimulation';
import { BarButton } from '../ui/BarButton';

type Props = { simulation: Simulation };

/** Opens on a tap, and reveals Delete on a swipe. Screen readers get Delete as an action. */
export function DeletableRow({ simulation }: Props): ReactElement {
  const { getText } = useLocalizer();
  const openSimulation = useOpenSimulation();
  const deleteSimulation = useDeleteSimulation(simulation);
  const [isSwiped, setIsSwiped] = useState(false);

  function renderDeleteAction(): ReactElement {
    return (
      <View className="w-[84px] justify-center bg-danger">
        {isSwiped && (
          <BarButton
            aria-label={getText('history.deleteNamed', { name: simulation.name })}
            icon="trash-outline"
            label={getText('history.delete')}
            color="background"
            onPress={deleteSimulation}
          />
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View className="bg-surface">
        <SimulationRow
          simulation={simulation}
          accessibilityActions={[{ name: 'delete', label: getText('history.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') void deleteSimulation();
          }}
          onPress={() => {
            if (!isSwiped) openSimulation(simulation.id);
          }}
        />
      </View>
    </Swipeable>
  );
}
