import type { ReactNode } from 'react';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

import { TeamEntryButtons } from './TeamEntryButtons';

export function TeamScreen(): ReactNode {
  return (
    <Screen hasTabBar header={<Header title="Team" />}>
      <TeamEntryButtons createVariant="primary" />
    </Screen>
  );
}
