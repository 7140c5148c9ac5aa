import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { SlideInDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing, useStyles, type Palette } from '@/theme';

import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called for a tap outside the sheet, Android's back gesture and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet. It is open while mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
        <Animated.View
          entering={SlideInDown.duration(240)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <Text role="heading" variant="metric">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { backgroundColor: palette.scrim, flex: 1, justifyContent: 'flex-end' },
    backdrop: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
    sheet: {
      alignSelf: 'center',
      backgroundColor: palette.sheet,
      borderCurve: 'continuous',
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      flexShrink: 1,
      maxWidth: layout.maxContentWidth,
      width: '100%',
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  });
