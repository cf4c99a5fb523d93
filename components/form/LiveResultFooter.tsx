import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALES } from '../../constants/theme';
import { describePaymentFrequency } from '../../lib/descriptions/describePayment';
import { isBlankText } from '../../lib/form/fieldValidators';
import type { SimulationDraft } from '../../lib/form/simulationDraft';
import type { TextKey } from '../../lib/i18n/catalogue';
import { joinPhrases } from '../../lib/i18n/joinTexts';
import type { MarketLocalizer } from '../../lib/i18n/marketLocalizer';
import { buildPaymentPlan } from '../../lib/loan/buildPaymentPlan';
import { getUnfinancedFees } from '../../lib/loan/planBreakdown';
import type { Offer } from '../../lib/simulation/simulation';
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

function LiveResult({
  offer,
  localizer,
}: {
  offer: Offer;
  localizer: MarketLocalizer;
}): ReactElement {
  const { getText, formatMoney, formatAprWithUnit, roundingIncrement } = localizer;
  const plan = buildPaymentPlan(offer, roundingIncrement);
  const suffix = joinPhrases(
    describePaymentFrequency(offer, localizer),
    getUnfinancedFees(plan) > 0 && getText('form.footerFees'),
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

type Props = {
  draft: SimulationDraft;
  /** Null while the draft is invalid. */
  offer: Offer | null;
  localizer: MarketLocalizer;
  onCalculate: () => void;
};

export function LiveResultFooter({ draft, offer, localizer, onCalculate }: Props): ReactElement {
  const { getText } = localizer;
  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        {offer ? (
          <LiveResult offer={offer} localizer={localizer} />
        ) : (
          <FooterCaption>{getText(getPromptKey(draft))}</FooterCaption>
        )}
      </View>
      <View className="min-w-28">
        <Button label={getText('form.calculate')} onPress={onCalculate} />
      </View>
    </View>
  );
}
