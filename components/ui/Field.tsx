import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorScrollTarget } from './errorScroll';
import { ErrorText } from './ErrorText';
import { LabelLine } from './LabelLine';
import { Caption, Overline, Typography } from './Typography';

type Props = {
  label: string;
  action?: ReactNode;
  /** The parsed value. It shares the label's line, so that it moves nothing when it appears. */
  preview?: string;
  hint?: string;
  /** Shown in place of `hint`. */
  errorMessage?: string;
  children: ReactNode;
};

/** A label, a control and the message under it. The control carries its own accessible name. */
export function Field({
  label,
  action,
  preview,
  hint,
  errorMessage,
  children,
}: Props): ReactElement {
  const viewRef = useErrorScrollTarget(errorMessage !== undefined);
  return (
    <View ref={viewRef} collapsable={false} className="gap-2">
      <LabelLine action={action}>
        <View className="min-h-[18px] flex-row flex-wrap items-center justify-between gap-x-3">
          <Overline aria-hidden>{label}</Overline>
          {preview !== undefined && <Typography variant="captionStrong">{preview}</Typography>}
        </View>
      </LabelLine>
      {children}
      <ErrorText message={errorMessage} />
      {hint && !errorMessage ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
