import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSimulationDraft } from './useDraftSlice';
import { MAX_FONT_SCALES } from '../../constants/theme';
import { useLocalizer, useMarketLocalizer } from '../../hooks/useLocalizer';
import { describePaymentFrequency } from '../../lib/descriptions/describePayment';
import { isBlankText } from '../../lib/form/fieldValidators';
import type { SimulationDraft } from '../../lib/form/simulationDraft';
import { validateDraft } from '../../lib/form/validateDraft';
import type { TextKey } from '../../lib/i18n/catalogue';
import { joinPhrases } from '../../lib/i18n/joinTexts';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { getUnfinancedFeeTotal } from '../../lib/loan/planBreakdown';
import { Button } from '../ui/Button';
import { NumericText } from '../ui/NumericText';
import { Caption } from '../ui/Typography';

function getPromptKey({ product, amountText, rateText, termText }: SimulationDraft): TextKey {
  if (![amountText, rateText, termText].some(isBlankText)) return 'form.footerInvalid';
  return product === 'SINGLE_CARD' ? 'form.footerPromptSingle' : 'form.footerPrompt';
}

/** The footer shares the screen with the keyboard, so its text scales less than the form's. */
function FooterCaption({ children }: { children: string }): ReactElement {
  return <Caption maxFontSizeMultiplier={MAX_FONT_SCALES.iconLabel}>{children}</Caption>;
}

function LiveResult(): ReactElement {
  const draft = useSimulationDraft();
  const localizer = useMarketLocalizer(draft.marketCode);
  const { getText, formatMoney, formatAprWithUnit, roundingIncrement } = localizer;
  const offer = validateDraft(draft).value;
  if (offer === null) return <FooterCaption>{getText(getPromptKey(draft))}</FooterCaption>;

  const plan = buildPaymentPlan(offer, roundingIncrement);
  const suffix = joinPhrases(
    describePaymentFrequency(offer, localizer),
    getUnfinancedFeeTotal(plan) > 0 && getText('form.footerFees'),
  );
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <NumericText variant="sheetTitle">{formatMoney(plan.installment)}</NumericText>
        <FooterCaption>{suffix}</FooterCaption>
      </View>
      <FooterCaption>
        {getText('form.footerApr', { apr: formatAprWithUnit(plan.aprPercent) })}
      </FooterCaption>
    </>
  );
}

type Props = { onCalculate: () => void };

export function LiveResultFooter({ onCalculate }: Props): ReactElement {
  const { getText } = useLocalizer();
  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <LiveResult />
      </View>
      <View className="min-w-28">
        <Button label={getText('form.calculate')} onPress={onCalculate} />
      </View>
    </View>
  );
}
