import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useServices } from '@/services/ServicesContext';
import { useSync, useToday } from '@/sync/SyncContext';
import { layout, posterColors, radii, spacing } from '@/theme';

import { posterLayout } from './drawing/posterLayout';
import { encodePosterPng, type PosterPictures } from './drawing/posterPictures';
import { PosterCanvas } from './PosterCanvas';
import type { Poster } from './posters';
import { describePoster, getPosterTexts } from './posterTexts';
import { usePosterPictures } from './usePosterPictures';

interface FittedPosterProps {
  pictures: PosterPictures | null;
  description: string;
}

/** Shows the poster as large as the space between header and footer allows. */
function FittedPoster({ pictures, description }: FittedPosterProps): ReactNode {
  const [scale, setScale] = useState(0);

  function updateScale({ nativeEvent: { layout: area } }: LayoutChangeEvent): void {
    setScale(Math.min(area.width / posterLayout.width, area.height / posterLayout.height));
  }

  return (
    <View accessible role="img" aria-label={description} onLayout={updateScale} style={styles.area}>
      <View
        style={[
          styles.card,
          { height: posterLayout.height * scale, width: posterLayout.width * scale },
        ]}
      >
        {pictures && scale > 0 && <PosterCanvas pictures={pictures} scale={scale} />}
      </View>
    </View>
  );
}

interface PosterViewProps {
  poster: Poster;
  displayName: string;
}

export function PosterView({ poster, displayName }: PosterViewProps): ReactNode {
  const { sharing } = useServices();
  const { markPosterShared } = useSync();
  const today = useToday();
  const [hasSharingFailed, setHasSharingFailed] = useState(false);
  const texts = getPosterTexts(poster, displayName);
  const pictures = usePosterPictures(texts, poster.newTier);

  async function sharePoster(): Promise<void> {
    if (!pictures) return;
    setHasSharingFailed(false);
    // Encoding blocks the JavaScript thread, so the button's spinner gets a frame first.
    await new Promise((resolve) => requestAnimationFrame(resolve));
    try {
      await sharing.shareImage(
        encodePosterPng(pictures),
        `tallyfive-${poster.streakDays}-days.png`,
      );
      await markPosterShared(poster.milestoneIds);
    } catch {
      setHasSharingFailed(true);
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={poster.localDate === today ? 'New milestone' : 'Milestone'} />}
      footer={
        <>
          {hasSharingFailed && <Notice tone="error" message="Couldn't share it. Try again." />}
          <Button label="Share" icon={Share} isLoading={!pictures} onPress={sharePoster} />
          <Button label="Close" variant="secondary" onPress={navigateBack} />
        </>
      }
    >
      <FittedPoster pictures={pictures} description={describePoster(texts)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    marginBottom: spacing.xs,
    marginHorizontal: layout.gutter,
    marginTop: layout.cardGap,
  },
  card: {
    backgroundColor: posterColors.background,
    borderCurve: 'continuous',
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
});
