import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { toWholeMinutes } from '@rules/days';

import type { DailyGoal } from '../useDailyGoal';

export const GOAL_RING_SIZE = 76;

interface GoalRingProps {
  goal: DailyGoal;
  effectiveSeconds: number;
}

export function GoalRing({ goal, effectiveSeconds }: GoalRingProps): ReactNode {
  const { minMinutes, previousSeconds, requiredSeconds } = goal;
  const daySeconds = previousSeconds + effectiveSeconds;
  const minutes = toWholeMinutes(daySeconds);
  const isMet = effectiveSeconds >= requiredSeconds;
  return (
    <ProgressRing
      progress={daySeconds / (previousSeconds + requiredSeconds)}
      size={GOAL_RING_SIZE}
      strokeWidth={8}
      accessibilityLabel={`Today's goal${isMet ? ' met' : ''}: ${minutes} of ${minMinutes} minutes`}
    >
      {isMet ? (
        <Icon source={Check} size={36} color="success" strokeWidth={3} />
      ) : (
        <>
          <Text variant="cardTitle" isTabular allowFontScaling={false}>
            {minutes}
          </Text>
          <Text variant="caption" color="textSecondary" allowFontScaling={false}>
            of {minMinutes}
          </Text>
        </>
      )}
    </ProgressRing>
  );
}
