import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PRODUCT_ICONS } from './productIcons';
import { USURY_ICONS } from './usuryIcons';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { describeOffer } from '../../lib/descriptions/describeOffer';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { roundToIncrement } from '../../lib/loan/money';
import type { Simulation } from '../../lib/simulation/simulation';
import { getUsuryStatus } from '../../lib/simulation/usuryStatus';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { LabeledAmount } from '../ui/LabeledAmount';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { Caption } from '../ui/Typography';

/** In a narrower window, or with larger text, the figures need the icon's room. */
const MIN_WIDTH_FOR_ICON = 350;

type Props = TouchableProps & {
  simulation: Simulation;
  /** Replaces the product's icon. */
  leading?: ReactNode;
};

/** A saved simulation in a list. It reads the cached summary, and calculates only a one-row plan. */
export function SimulationRow({ simulation, leading, ...touchableProps }: Props): ReactElement {
  const localizer = useMarketLocalizer(simulation.marketCode);
  const { getText, formatMoney, formatApr, roundingIncrement } = localizer;
  const { usuryCapAE } = useMarketRule(simulation.marketCode);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ICON;
  const { name, product, resultSummary } = simulation;
  const usuryStatus = getUsuryStatus(simulation, resultSummary, usuryCapAE);
  const usuryIcon = USURY_ICONS[usuryStatus];
  const subtitle = describeOffer(simulation, localizer);
  // A single payment's installment equals its amount, which the subtitle already shows.
  const paymentKey = product === 'SINGLE_CARD' ? 'totalPaid' : 'installment';
  const payment = formatMoney(
    paymentKey === 'totalPaid'
      ? buildPaymentPlan(simulation, roundingIncrement).totalPaid
      : roundToIncrement(resultSummary.installment, roundingIncrement),
  );
  const apr = formatApr(resultSummary.aprPercent);
  const accessibilityLabel = joinAccessibilityLabel(
    name,
    subtitle,
    `${getText(`figures.${paymentKey}`)} ${payment}`,
    `${getText('figures.realApr')} ${apr}`,
    usuryIcon && getText(`usury.statuses.${usuryStatus}`),
  );

  return (
    <Touchable aria-label={accessibilityLabel} {...touchableProps}>
      <View
        className={clsx(
          'min-h-16 flex-row items-center gap-3 px-3.5 py-3',
          touchableProps.disabled && 'opacity-40',
        )}
      >
        {isNarrow ? (
          leading
        ) : (
          <View className="w-10 items-center">
            {leading ?? <IconTile icon={PRODUCT_ICONS[product]} />}
          </View>
        )}
        <View className="flex-1 gap-px">
          <LabeledAmount
            label={name}
            labelVariant="row"
            labelColor="textPrimary"
            amount={payment}
          />
          <View className="flex-row flex-wrap gap-x-1">
            <Caption className="shrink grow">{subtitle}</Caption>
            <View className="flex-row items-center gap-1">
              {usuryIcon && <Icon {...usuryIcon} size={13} />}
              <Caption color={usuryIcon?.color ?? 'textTertiary'}>{apr}</Caption>
            </View>
          </View>
        </View>
      </View>
    </Touchable>
  );
}
