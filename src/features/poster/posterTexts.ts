import { formatDate } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { tierNames } from '@/format/tiers';
import { toWholeMinutes } from '@rules/days';

import type { Poster } from './posters';

export interface PosterTexts {
  headline: string;
  caption: string;
  name: string;
  date: string;
  total: string;
  totalCaption: string;
}

function getTitle(poster: Poster): Pick<PosterTexts, 'headline' | 'caption'> {
  const days = `${poster.streakDays} days`;
  if (!poster.newTier) return { headline: days, caption: 'in a row' };
  const tierName = tierNames[poster.newTier];
  return poster.hasStreakMilestone
    ? { headline: days, caption: `in a row · ${tierName} tier` }
    : { headline: `${tierName} tier`, caption: `${days} in a row` };
}

export function getPosterTexts(poster: Poster, displayName: string): PosterTexts {
  return {
    ...getTitle(poster),
    name: displayName,
    date: formatDate(poster.localDate, 'withYear'),
    total: `${formatNumber(toWholeMinutes(poster.totalEffectiveSeconds))} min`,
    totalCaption: 'trained in total',
  };
}

/** Returns the poster's texts as sentences, for screen readers. */
export function describePoster(texts: PosterTexts): string {
  const { headline, caption, name, date, total, totalCaption } = texts;
  return `Poster: ${headline} ${caption}. ${name}, ${date}. ${total} ${totalCaption}.`;
}
