import Hash from 'lucide-react-native/icons/hash';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { FactList, type Fact } from '@/components/FactList';
import { Header } from '@/components/Header';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusMessage } from '@/components/StatusMessage';

const privacyFacts: Fact[] = [
  {
    icon: Hash,
    title: 'Only numbers are sent',
    subtitle:
      'The exercise, its times, your reps, how often you were prompted, and your time zone.',
  },
  {
    icon: Users,
    title: 'Only your team sees them',
    subtitle: 'Current teammates see your name, minutes, streak and points.',
  },
  {
    icon: Mail,
    title: 'Your address is private',
    subtitle: 'We use it for sign-in codes and nothing else. No ads, no trackers.',
  },
  {
    icon: Trash,
    title: 'Leave whenever you like',
    subtitle: 'Deleting your account erases your data.',
  },
];

const credits = [
  { title: 'BlazePose', subtitle: 'Pose models by Google MediaPipe. Apache License 2.0.' },
  { title: 'Inter', subtitle: 'Typeface by the Inter Project Authors. SIL Open Font License 1.1.' },
  { title: 'Lucide', subtitle: 'Icons by the Lucide Contributors. ISC License.' },
];

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<Header title="Privacy and credits" onBack={navigateBack} />}>
      <StatusMessage
        drawing={<Illustration icon={ShieldCheck} />}
        title="Video stays on your phone"
        message="Each camera picture is checked and dropped at once. Nothing is recorded."
      />
      <FactList facts={privacyFacts} />
      <SectionHeader title="Credits" />
      <Card variant="list">
        {credits.map((credit) => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </Card>
    </Screen>
  );
}
