import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { Simulation } from '../../lib/simulation/simulation';
import { SimulationRow } from '../simulation/SimulationRow';
import { useOpenSimulation } from '../simulation/useOpenSimulation';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';

const RECENT_SIMULATION_COUNT = 3;

type Props = { simulations: readonly Simulation[] };

export function RecentSimulations({ simulations }: Props): ReactElement {
  const { getText } = useLocalizer();
  const openSimulation = useOpenSimulation();
  return (
    <Section
      title={getText('home.recent')}
      action={
        <TextButton label={getText('home.seeAll')} onPress={() => router.navigate('/history')} />
      }
    >
      <RowGroup>
        {simulations.slice(0, RECENT_SIMULATION_COUNT).map((simulation) => (
          <SimulationRow
            key={simulation.id}
            simulation={simulation}
            onPress={() => openSimulation(simulation.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
