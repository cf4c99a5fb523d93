import type { ReactElement } from 'react';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { joinAccessibilityLabel } from '../../lib/i18n/joinTexts';

type Props = {
  label: string;
  valueText: string;
  hint?: string;
  icon: IconName;
  onPress: () => void;
};

/** A field that shows a value, and opens a picker for it. */
export function PickerField({ label, valueText, hint, icon, onPress }: Props): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <Touchable
        aria-label={joinAccessibilityLabel(label, valueText)}
        className="min-h-control flex-row items-center gap-2 rounded-field border border-border bg-surface px-3.5 py-2"
        onPress={onPress}
      >
        <Typography variant="control" className="flex-1">
          {valueText}
        </Typography>
        <Icon name={icon} size={18} color="textTertiary" />
      </Touchable>
    </Field>
  );
}
