import type { ReactElement } from 'react';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = { label: string; onPress: () => void };

export function TextButton({ label, onPress }: Props): ReactElement {
  return (
    <Touchable className="justify-center" onPress={onPress}>
      <Typography variant="captionStrong" color="textSecondary" className="underline">
        {label}
      </Typography>
    </Touchable>
  );
}
