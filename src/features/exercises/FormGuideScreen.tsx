import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { spacing } from '@/theme';

import { CameraDiagram } from './diagram/CameraDiagram';
import { exerciseGuides } from './exerciseGuides';
import { cameraViewLabels, phoneHeightLabels } from './guideLabels';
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
        <View style={styles.pills}>
          <Pill icon={Video} label={cameraViewLabels[guide.cameraView]} />
          <Pill icon={Scan} label="Whole body in frame" />
          <Pill icon={Smartphone} label={phoneHeightLabels[guide.phoneHeight]} />
        </View>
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

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
