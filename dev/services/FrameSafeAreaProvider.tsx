import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
  type Rect,
} from 'react-native-safe-area-context';

/** Phones from this height have a notch and a home indicator; shorter ones only a status bar. */
const MIN_NOTCHED_HEIGHT = 680;
const NOTCHED_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Reports the size of the preview's phone frame, and the insets of a real phone of that size. */
export function FrameSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  const [frame, setFrame] = useState<Rect | null>(null);
  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={frame.height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
