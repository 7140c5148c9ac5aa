import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';

import { CameraDiagram } from './diagram/CameraDiagram';
import { CameraFacts } from './diagram/CameraFacts';
import { exerciseGuides } from './exerciseGuides';
import { GuideSection } from './GuideSection';
import { useExerciseParam } from './useExerciseParam';

const countingSections = {
  reps: { title: 'What counts as a rep', icon: Repeat },
  hold: { title: 'When time counts', icon: Timer },
};

export function FormGuideScreen(): ReactNode {
  const exercise = useExerciseParam();
  if (exercise === undefined) return <NotFoundScreen />;

  const guide = exerciseGuides[exercise];
  return (
    <Screen
      header={<Header title={guide.name} overline={guide.focus} onBack={navigateBack} />}
      footer={
        <Button
          label="Set up camera"
          icon={Camera}
          onPress={() => router.navigate(`/session/${exercise}`)}
        />
      }
    >
      <Card variant="hero">
        <CameraDiagram guide={guide} />
        <CameraFacts guide={guide} />
      </Card>
      <GuideSection title="Key points" items={guide.keyPoints} icon={Check} iconColor="success" />
      <GuideSection title="Common mistakes" items={guide.mistakes} icon={X} iconColor="error" />
      <GuideSection
        {...countingSections[guide.mode]}
        items={[guide.countingRule]}
        iconColor="accent"
      />
    </Screen>
  );
}
