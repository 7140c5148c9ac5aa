import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';

import { FactList } from './FactList';
import { codeLocationFact, getRefusalAdvice, privacyFacts } from './joinFacts';
import { TeamPreviewCard } from './TeamPreviewCard';
import { useDismissToTeamTab } from './useDismissToTeamTab';
import { useJoinForm } from './useJoinForm';

export function JoinTeamScreen(): ReactNode {
  const form = useJoinForm();
  useDismissToTeamTab(form.hasJoined);
  const errorMessage = form.requestError && getErrorMessage(form.requestError);
  const refusalAdvice = getRefusalAdvice(form.requestError);
  const isRefused = refusalAdvice !== undefined;
  // The team can fill up, or change its code, between the preview and the join.
  const preview = isRefused ? undefined : form.preview;
  const generalFacts = preview ? privacyFacts : [codeLocationFact, ...privacyFacts];

  return (
    <Screen
      header={<Header title="Join a team" onBack={navigateBack} />}
      footer={
        <>
          {errorMessage !== null && !isRefused && <Notice tone="error" message={errorMessage} />}
          {preview ? (
            <Button label="Join" isLoading={form.hasJoined} onPress={form.joinTeam} />
          ) : (
            <Button label="Find team" isLoading={form.isPreviewLoading} onPress={form.submitCode} />
          )}
        </>
      }
    >
      <CodeField
        label="Invite code"
        value={form.code}
        error={isRefused ? errorMessage : form.inputError}
        onChange={form.changeCode}
        autoComplete="off"
        autoFocus
      />
      {preview && <TeamPreviewCard preview={preview} />}
      <FactList facts={isRefused ? [refusalAdvice] : generalFacts} />
      <UnsavedChangesGuard
        hasChanges={form.code !== '' && !isRefused && !form.hasJoined}
        title="Discard this code?"
        message="You haven't joined yet, so you would need to enter it again."
      />
    </Screen>
  );
}
