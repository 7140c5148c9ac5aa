import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { FactList, type Fact } from '@/components/FactList';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { useServices } from '@/services/ServicesContext';
import { DEFAULT_DAILY_MIN_MINUTES } from '@rules/minimum';
import { pointsByReason } from '@rules/points';

import { TeamFields } from './form/TeamFields';
import { useTeamForm } from './form/useTeamForm';
import { TeamCreatedScreen } from './TeamCreatedScreen';
import { dismissToTeamTab } from './teamNavigation';
import { useTeamCommand } from './teamQueries';

const facts: Fact[] = [
  { icon: Users, title: 'Up to five of you', subtitle: 'You get a code to invite the others.' },
  {
    icon: Target,
    title: 'One daily goal',
    subtitle: `Reach the minimum for +${pointsByReason.goalDay} points.`,
  },
  { icon: TrendingUp, title: 'Rise together', subtitle: "Every goal met lifts the team's tier." },
];

export function CreateTeamScreen(): ReactNode {
  const { haptics } = useServices();
  const form = useTeamForm({ name: '', dailyMinMinutes: DEFAULT_DAILY_MIN_MINUTES });
  const { send, data: team, error } = useTeamCommand();
  // A retry gets this error when the reply to the first attempt was lost.
  const isAlreadyInTeam = hasErrorCode(error, 'alreadyInTeam');

  async function createTeam(): Promise<void> {
    Keyboard.dismiss();
    const values = form.validateFields();
    if (values && (await send({ type: 'create', values }))) haptics.play('success');
  }

  if (team) return <TeamCreatedScreen team={team} />;
  return (
    <Screen
      header={<Header title="Create a team" onBack={navigateBack} />}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          {isAlreadyInTeam ? (
            <Button label="Open my team" onPress={dismissToTeamTab} />
          ) : (
            <Button label="Create" onPress={createTeam} />
          )}
        </>
      }
    >
      <TeamFields form={form} minimumHint="Each member's goal. You can change it later." />
      <SectionHeader title="How teams work" />
      <FactList facts={facts} />
      <UnsavedChangesGuard
        hasChanges={form.hasChanges && !isAlreadyInTeam}
        title="Discard this team?"
        message="It hasn't been created yet, so what you entered will be lost."
      />
    </Screen>
  );
}
