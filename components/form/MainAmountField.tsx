import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMoneyInput } from './useMoneyInput';
import { FONT_FAMILIES } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import type { FormBinding } from '../../hooks/useEditorForm';
import { useFieldValidation } from '../../hooks/useFieldValidation';
import { joinDetails } from '../../lib/i18n/joinTexts';
import { estimateTextWidth } from '../../lib/layout/estimateTextWidth';
import { clampValue } from '../../lib/loan/arithmetic';
import { useErrorScrollTarget } from '../ui/errorScroll';
import { ErrorText } from '../ui/ErrorText';
import { BaseInput } from '../ui/Input';
import { Overline, Typography } from '../ui/Typography';

const FULL_SIZE_FONT = { fontSize: 44, letterSpacing: -0.8 };
const MIN_SCALE = 0.45;
const INPUT_HEIGHT = 56;
const CURRENCY_SIGN = '$ ';

type Props = {
  form: FormBinding<{ amountText: string }, 'amount'>;
  label: string;
  action: ReactNode;
};

/** The large, centred amount at the top of the form. It shrinks as the number grows. */
export function MainAmountField({ form, label, action }: Props): ReactElement {
  const { draft, localizer, updateDraft, getErrorMessage } = form;
  const validation = useFieldValidation(getErrorMessage('amount'));
  const viewRef = useErrorScrollTarget(validation.errorMessage !== undefined);
  const { inputProps, livePreview } = useMoneyInput({
    text: draft.amountText,
    localizer,
    onChangeText: (amountText) => updateDraft({ amountText }),
  });

  const fullSizeWidth = estimateTextWidth(
    CURRENCY_SIGN + (inputProps.value || '0'),
    FULL_SIZE_FONT,
  );
  const scale = clampValue(useCardContentWidth() / fullSizeWidth, MIN_SCALE, 1);
  const fontSize = FULL_SIZE_FONT.fontSize * scale;

  return (
    <View ref={viewRef} collapsable={false} className="items-center">
      <Overline aria-hidden className="text-center">
        {joinDetails(label, localizer.foreignCurrency)}
      </Overline>
      {/* The input spans the line, so that a tap anywhere focuses it; the sign is drawn behind it. */}
      <View className="items-center justify-center self-stretch">
        <Typography
          aria-hidden
          variant="hero"
          color="textTertiary"
          allowFontScaling={false}
          className="absolute max-w-full"
          style={{ fontSize, lineHeight: INPUT_HEIGHT, width: fullSizeWidth * scale }}
        >
          {CURRENCY_SIGN}
          {inputProps.value === '' && inputProps.placeholder}
        </Typography>
        <View className="self-stretch">
          <BaseInput
            {...inputProps}
            label={label}
            // On Android a placeholder sends the caret of a centred input to the edge.
            placeholder={undefined}
            validation={validation}
            allowFontScaling={false}
            style={{
              fontFamily: FONT_FAMILIES.extrabold,
              fontSize,
              letterSpacing: FULL_SIZE_FONT.letterSpacing * scale,
              fontVariant: ['tabular-nums'],
              height: INPUT_HEIGHT,
              paddingLeft: estimateTextWidth(CURRENCY_SIGN, FULL_SIZE_FONT) * scale,
              textAlign: 'center',
              textAlignVertical: 'center',
              includeFontPadding: false,
            }}
          />
        </View>
      </View>
      <ErrorText message={validation.errorMessage} className="text-center" />
      <View className="-mb-2 min-h-11 justify-center">
        {livePreview === undefined ? (
          action
        ) : (
          <Typography variant="control" color="textSecondary">
            {livePreview}
          </Typography>
        )}
      </View>
    </View>
  );
}
