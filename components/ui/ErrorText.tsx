import type { ReactElement } from 'react';

import { Caption } from './Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = { message: string | undefined; className?: string };

export function ErrorText({ message, className }: Props): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Caption role="alert" color="danger" className={className}>
      {message}
    </Caption>
  );
}
