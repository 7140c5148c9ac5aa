import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import type { NewSession } from '@/api/types';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Header } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { exerciseGuides } from '@/features/exercises/exerciseGuides';
import { formatRelativeDate, formatTimeOfDay } from '@/format/dates';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/sync/SyncContext';
import { useSessionOutcome } from '@/sync/useProgress';
import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

import { PromptList } from './PromptList';
import { ResultCard } from './ResultCard';
import { SessionStats } from './SessionStats';
import { SummaryActions } from './SummaryActions';

const titlesByEndReason = {
  finished: 'Nice work',
  timeLimit: 'What a workout',
  restored: 'Welcome back',
};

interface SummaryScreenProps {
  session: NewSession;
  endReason: keyof typeof titlesByEndReason;
  /** Undefined when the session cannot be continued. */
  onKeepGoing?: () => void;
}

export function SummaryScreen({ session, endReason, onKeepGoing }: SummaryScreenProps): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const possibleOutcome = useSessionOutcome(session);
  const canSave = session.effectiveSeconds >= MIN_EFFECTIVE_SECONDS;
  const outcome = canSave ? possibleOutcome : undefined;
  const startDate = formatRelativeDate(session.localDate, today);
  const startTime = formatTimeOfDay(Date.parse(session.startedAt), clock.getTimeZone());
  return (
    <Screen
      header={
        <Header
          overline={`${exerciseGuides[session.exercise].name} · ${startDate} ${startTime}`}
          title={canSave ? titlesByEndReason[endReason] : 'A little short'}
          trailing={<ExerciseFigure exercise={session.exercise} size={48} />}
        />
      }
      footer={<SummaryActions session={session} canSave={canSave} onKeepGoing={onKeepGoing} />}
    >
      {endReason === 'restored' && (
        <Notice icon={History} message="The app closed, but we kept your workout." />
      )}
      {endReason === 'timeLimit' && <Notice message="Workouts end after 4 hours." />}
      <ResultCard session={session} dailyRecord={outcome?.dailyRecord} />
      <SessionStats session={session} pointsEntries={outcome?.pointsEntries ?? []} />
      <SectionHeader title="Prompts" />
      <PromptList promptCounts={session.promptCounts} />
    </Screen>
  );
}
