import type { ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useToday } from '../../hooks/useToday';
import { joinPhrases } from '../../lib/i18n/joinTexts';
import { BUNDLED_MARKET_RULES, type MarketRule } from '../../lib/market/marketRules';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

type Props = { rule: MarketRule; onSave: (rule: MarketRule) => void };

/** Confirms a cap as current, or resets it to the bundled one. */
export function CapShortcuts({ rule, onSave }: Props): ReactElement {
  const { getText, formatRate, formatDate } = useLocalizer();
  const today = useToday();
  const bundledRule = BUNDLED_MARKET_RULES[rule.code];
  const formatCap = ({ usuryCapAE }: MarketRule): string =>
    formatRate({ rateType: 'AE', rateValue: usuryCapAE });
  return (
    <RowGroup>
      <Row
        icon="checkmark-done-outline"
        title={getText('settings.confirmCap')}
        subtitle={getText('settings.confirmCapDetail', { cap: formatCap(rule) })}
        accessory={null}
        onPress={() => onSave({ ...rule, capEffectiveDate: today })}
      />
      {!shallow(rule, bundledRule) && (
        <Row
          icon="refresh-outline"
          title={getText('settings.resetCap')}
          subtitle={joinPhrases(
            formatCap(bundledRule),
            getText('usury.asOf', { date: formatDate(bundledRule.capEffectiveDate) }),
          )}
          accessory={null}
          onPress={() => onSave(bundledRule)}
        />
      )}
    </RowGroup>
  );
}
