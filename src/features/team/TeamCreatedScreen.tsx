import Activity from 'lucide-react-native/icons/activity';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { Team } from '@/api/types';
import { Button } from '@/components/Button';
import { FactList, type Fact } from '@/components/FactList';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useAnnouncement } from '@/components/useAnnouncement';

import { InviteFriendsCard } from './invite/InviteFriendsCard';
import { NextMinimumNotice } from './NextMinimumNotice';
import { dismissToTeamTab } from './teamNavigation';

const OVERLINE = 'Your team is ready';

const facts: Fact[] = [
  {
    icon: KeyRound,
    title: 'Friends enter the code',
    subtitle: 'They sign in and tap “Join with code”.',
  },
  {
    icon: Activity,
    title: 'No need to wait',
    subtitle: 'Your minutes count for the team from today.',
  },
  { icon: Users, title: 'Invite more any time', subtitle: 'The code stays on your Team tab.' },
];

export function TeamCreatedScreen({ team }: { team: Team }): ReactNode {
  useAnnouncement(OVERLINE);
  return (
    <Screen
      header={<Header title={team.name} overline={OVERLINE} />}
      footer={<Button label="Done" variant="secondary" onPress={dismissToTeamTab} />}
    >
      <InviteFriendsCard team={team} />
      <NextMinimumNotice team={team} />
      <SectionHeader title="What's next" />
      <FactList facts={facts} />
    </Screen>
  );
}
