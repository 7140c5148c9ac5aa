import Scan from 'lucide-react-native/icons/scan';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import type { ExerciseGuide } from '../exerciseGuides';

const viewTexts = {
  side: { title: 'Side view', detail: 'turn side-on' },
  front: { title: 'Front view', detail: 'face forward' },
};

const phoneHeightTitles = { floor: 'On the floor', knee: 'Knee height', hip: 'Hip height' };

/** The camera diagram in words. */
export function CameraFacts({ guide }: { guide: ExerciseGuide }): ReactNode {
  const facts = [
    { icon: Smartphone, title: phoneHeightTitles[guide.phoneHeight], detail: 'phone upright' },
    { icon: Video, ...viewTexts[guide.cameraView] },
    { icon: Scan, title: 'Whole body', detail: 'in frame' },
  ];
  return (
    <View style={styles.row}>
      {facts.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.fact}>
          <Icon source={icon} size={18} color="accent" />
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xs, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  fact: { alignItems: 'center', flexGrow: 1 },
  title: { marginTop: spacing.xxs },
});
