import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { Header } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { QueryFallback } from '@/features/loading/QueryFallback';
import { useProfile } from '@/sync/useProfile';

import { DeleteAccountButton } from './DeleteAccountButton';
import { usePreferences, type Appearance } from './preferences';
import { ProfileSection } from './ProfileSection';
import { SignOutButton } from './SignOutButton';
import { WorkoutSection } from './WorkoutSection';

const appearanceOptions: ChipOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactNode {
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const { appearance, hasSaveFailed, updatePreferences } = usePreferences();
  return (
    <Screen header={<Header title="Settings" onBack={navigateBack} />}>
      {profile ? (
        <ProfileSection key={profile.displayName} profile={profile} />
      ) : (
        <QueryFallback query={profileQuery} cardHeights={[104, 110]} />
      )}
      <WorkoutSection />
      {hasSaveFailed && (
        <Notice
          tone="warning"
          message="Couldn't save your settings for next time. Free up some space on your phone."
        />
      )}
      <SectionHeader title="Appearance" />
      <ChipGroup
        accessibilityLabel="Appearance"
        options={appearanceOptions}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value })}
      />
      <SectionHeader title="Account" />
      <Card variant="list">
        {profile && (
          <ListRow leading={<IconTile icon={Mail} />} title="E-mail" subtitle={profile.email} />
        )}
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title="Privacy and credits"
          onPress={() => router.navigate('/about')}
        />
      </Card>
      <SignOutButton variant="secondary" />
      <DeleteAccountButton />
    </Screen>
  );
}
