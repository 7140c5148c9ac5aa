import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { TeamEntryButtons } from './TeamEntryButtons';

export function HomeTeamCard(): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        Train with friends
      </Text>
      <TeamEntryButtons createVariant="secondary" />
    </Card>
  );
}
