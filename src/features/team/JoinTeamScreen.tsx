import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { FactList } from '@/components/FactList';
import { Header } from '@/components/Header';
import { Illustration } from '@/components/Illustration';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusMessage } from '@/components/StatusMessage';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { spacing } from '@/theme';

import { codeLocationFact, getRefusalAdvice, privacyFacts } from './join/joinFacts';
import { TeamPreviewCard } from './join/TeamPreviewCard';
import { useJoinForm } from './join/useJoinForm';
import { dismissToTeamTab, useDismissToTeamTab } from './teamNavigation';

export function JoinTeamScreen(): ReactNode {
  const form = useJoinForm();
  const codeInputRef = useRef<TextInput>(null);
  useDismissToTeamTab(form.hasJoined);
  const errorMessage = form.requestError && getErrorMessage(form.requestError);
  const refusalAdvice = getRefusalAdvice(form.requestError);
  const isRefused = refusalAdvice !== undefined;
  // The team can fill up, or change its code, between the preview and the join.
  const preview = isRefused ? undefined : form.preview;

  function clearCode(): void {
    form.changeCode('');
    codeInputRef.current?.focus();
  }

  function renderAction(): ReactNode {
    if (preview) return <Button label="Join" isLoading={form.hasJoined} onPress={form.joinTeam} />;
    if (hasErrorCode(form.requestError, 'alreadyInTeam')) {
      return <Button label="Open my team" onPress={dismissToTeamTab} />;
    }
    // Sending an unknown code again would only count towards the limit on guesses.
    if (hasErrorCode(form.requestError, 'inviteCodeNotFound')) {
      return <Button label="Enter another code" variant="secondary" onPress={clearCode} />;
    }
    if (isRefused) {
      return <Button label="Try again" variant="secondary" onPress={form.submitCode} />;
    }
    return <Button label="Find team" isLoading={form.isPreviewLoading} onPress={form.submitCode} />;
  }

  return (
    <Screen
      header={<Header title="Join a team" onBack={navigateBack} />}
      footer={
        <>
          {errorMessage !== null && !isRefused && <Notice tone="error" message={errorMessage} />}
          {renderAction()}
        </>
      }
    >
      <View style={styles.field}>
        <CodeField
          ref={codeInputRef}
          label="Invite code"
          value={form.code}
          error={isRefused ? errorMessage : form.inputError}
          onChange={form.changeCode}
          autoComplete="off"
          autoFocus
        />
      </View>
      {preview && <TeamPreviewCard preview={preview} />}
      {isRefused ? (
        <StatusMessage
          drawing={<Illustration icon={refusalAdvice.icon} />}
          title={refusalAdvice.title}
          message={refusalAdvice.subtitle}
        />
      ) : (
        <>
          <SectionHeader title="Good to know" />
          <FactList facts={preview ? privacyFacts : [codeLocationFact, ...privacyFacts]} />
        </>
      )}
      <UnsavedChangesGuard
        hasChanges={form.code !== '' && !isRefused && !form.hasJoined}
        title="Discard this code?"
        message="You haven't joined yet, so you would need to enter it again."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs },
});
