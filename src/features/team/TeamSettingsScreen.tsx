import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { Team } from '@/api/types';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { useServices } from '@/services/ServicesContext';
import { useSync } from '@/sync/SyncContext';

import { TeamFields } from './form/TeamFields';
import { useTeamForm } from './form/useTeamForm';
import { TeamManagement } from './management/TeamManagement';
import { NextMinimumNotice } from './NextMinimumNotice';
import { useMembershipQuery, useTeamCommand } from './teamQueries';
import { useDismissToTeamTab } from './useDismissToTeamTab';

const header = <Header title="Team settings" onBack={navigateBack} />;

function OwnerSettings({ team }: { team: Team }): ReactNode {
  const { haptics } = useServices();
  const form = useTeamForm(team);
  const { send, data: savedTeam, error } = useTeamCommand();

  async function saveChanges(): Promise<void> {
    Keyboard.dismiss();
    const values = form.validateFields();
    if (values && (await send({ type: 'update', teamId: team.id, values })))
      haptics.play('success');
  }

  return (
    <Screen
      header={header}
      footer={
        form.hasChanges
          ? saveControls
          : isSaved && <Notice tone="success" message="Changes saved" />
      }
    >
      <TeamFields form={form} minimumHint="A change starts tomorrow for everyone." />
      <NextMinimumNotice team={team} />
      <TeamManagement team={team} />
      <UnsavedChangesGuard
        hasChanges={form.hasChanges}
        title="Discard your changes?"
        message="The team keeps its current name and daily minimum."
      />
    </Screen>
  );
}

export function TeamSettingsScreen(): ReactNode {
  const { userId } = useSync();
  const query = useMembershipQuery();
  const team = query.data?.team;
  const isOwner = team?.ownerId === userId;
  useDismissToTeamTab(query.data !== undefined && !isOwner);

  if (isOwner) return <OwnerSettings team={team} />;
  return (
    <Screen header={header}>
      {!query.data && <QueryFallback query={query} cardHeights={[78, 130, 286]} />}
    </Screen>
  );
}
