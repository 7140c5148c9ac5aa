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
import { useDismissToTeamTab } from './teamNavigation';
import { useMembershipQuery, useTeamCommand } from './teamQueries';
import { useTransientFlag } from './useTransientFlag';

const header = <Header title="Team settings" onBack={navigateBack} />;

function OwnerSettings({ team }: { team: Team }): ReactNode {
  const { haptics } = useServices();
  const form = useTeamForm(team);
  const { send, error } = useTeamCommand();
  const [isSaved, markSaved] = useTransientFlag();

  async function saveChanges(): Promise<void> {
    Keyboard.dismiss();
    const values = form.validateFields();
    if (values && (await send({ type: 'update', teamId: team.id, values }))) {
      haptics.play('success');
      markSaved();
    }
  }

  const saveControls = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button label="Save" onPress={saveChanges} />
    </>
  );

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
