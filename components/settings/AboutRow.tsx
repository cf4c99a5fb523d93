import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocalizer } from '../../hooks/useLocalizer';
import { joinDetails } from '../../lib/i18n/joinTexts';
import { Row, RowContent } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Typography';

const STATEMENTS = [
  { topic: 'privacy', icon: 'lock-closed-outline' },
  { topic: 'storage', icon: 'cloud-offline-outline' },
  { topic: 'estimate', icon: 'calculator-outline' },
] as const;

export function AboutRow(): ReactElement {
  const { getText } = useLocalizer();
  const sheet = useDisclosure();
  const title = getText('settings.about');
  const version = joinDetails(
    'Cuotalia',
    getText('settings.version', { version: Constants.expoConfig?.version ?? '' }),
  );
  return (
    <>
      <Row
        icon="information-circle-outline"
        title={title}
        subtitle={version}
        onPress={sheet.onOpen}
      />
      <Sheet disclosure={sheet} title={title}>
        <RowGroup>
          {STATEMENTS.map(({ topic, icon }) => (
            <RowContent
              key={topic}
              icon={icon}
              title={getText(`settings.${topic}Title`)}
              subtitle={getText(`settings.${topic}Detail`)}
            />
          ))}
        </RowGroup>
        <Caption className="text-center">{version}</Caption>
      </Sheet>
    </>
  );
}
