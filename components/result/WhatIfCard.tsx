import { useMemo, useState, type ReactElement } from 'react';

import type { AnalysisProps } from './types';
import { WhatIfSheet } from './WhatIfSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeScenario } from '../../lib/descriptions/describeScenario';
import type { Offer } from '../../lib/simulation/simulation';
import { listWhatIfScenarios, type WhatIfScenario } from '../../lib/simulation/whatIfScenarios';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Typography } from '../ui/Typography';

const SCENARIO_ICONS: Record<WhatIfScenario['kind'], IconName> = {
  PAY_MORE: 'flash-outline',
  SHORTER_TERM: 'play-back-outline',
  LONGER_TERM: 'play-forward-outline',
};

type Props = AnalysisProps & { onApply: (offer: Offer) => void };

export function WhatIfCard({ analysis, localizer, onApply }: Props): ReactElement | null {
  const { getText, roundingIncrement } = localizer;
  const sheet = useDisclosure();
  const [openedScenario, setOpenedScenario] = useState<WhatIfScenario | null>(null);
  const scenarios = useMemo(
    () => listWhatIfScenarios(analysis, roundingIncrement),
    [analysis, roundingIncrement],
  );
  if (scenarios.length === 0) return null;

  function openScenario(scenario: WhatIfScenario): void {
    setOpenedScenario(scenario);
    sheet.onOpen();
  }

  return (
    <>
      <RowGroup>
        <Typography role="heading" variant="row" className="p-4">
          {getText('whatIf.title')}
        </Typography>
        {scenarios.map((scenario) => {
          const { title, payment, costChange, tone } = describeScenario(scenario, localizer);
          return (
            <Row
              key={scenario.kind}
              icon={SCENARIO_ICONS[scenario.kind]}
              title={title}
              subtitle={payment}
              status={{ text: costChange, color: tone }}
              onPress={() => openScenario(scenario)}
            />
          );
        })}
      </RowGroup>
      {openedScenario && (
        <WhatIfSheet
          disclosure={sheet}
          scenario={openedScenario}
          localizer={localizer}
          onApply={onApply}
        />
      )}
    </>
  );
}
