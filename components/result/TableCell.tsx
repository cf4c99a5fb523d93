import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';

const BASE_ROW_HEIGHT = 36;

/** The pinned and the scrolling columns are separate views, so they share one row height. */
export function useTableRowHeight(): number {
  return Math.round(BASE_ROW_HEIGHT * useFontScale('caption'));
}

type Props = ViewProps & { rowKind: 'header' | 'month' | 'total'; height: number };

export function TableCell({ rowKind, height, className, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      className={clsx(
        'flex-row items-center border-border',
        rowKind !== 'header' && 'border-t',
        rowKind === 'total' && 'bg-surfaceRaised',
        className,
      )}
      style={{ height }}
    />
  );
}
