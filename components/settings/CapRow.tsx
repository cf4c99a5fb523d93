import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useScreenRouter } from '../../hooks/useScreenRouter';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../lib/i18n/joinTexts';
import { isCapOutdated } from '../../lib/market/marketRules';
import type { MarketCode } from '../../lib/market/markets';
import { Row } from '../ui/Row';

type Props = { marketCode: MarketCode; showsMarketName?: boolean };

export function CapRow({ marketCode, showsMarketName }: Props): ReactElement {
  const { getText, formatRate, formatDate } = useLocalizer();
  const { pushRoute } = useScreenRouter();
  const rule = useMarketRule(marketCode);
  const isOutdated = isCapOutdated(rule, useToday());
  return (
    <Row
      icon="shield-checkmark-outline"
      title={joinDetails(
        showsMarketName && getText(`markets.${marketCode}.shortName`),
        formatRate({ rateType: 'AE', rateValue: rule.usuryCapAE }),
      )}
      subtitle={joinDetails(
        getText(rule.userEdited ? 'usury.editedBasis' : `markets.${marketCode}.capBasis`),
        getText('usury.asOf', { date: formatDate(rule.capEffectiveDate) }),
      )}
      status={isOutdated ? { text: getText('settings.capOutdated'), color: 'warning' } : undefined}
      onPress={() => pushRoute({ pathname: '/cap-editor', params: { marketCode } })}
    />
  );
}
