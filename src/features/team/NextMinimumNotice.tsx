import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';

import type { DisplayedTeam } from './mergeOwnProgress';

/** Renders nothing while the team's minimum is also the viewer's minimum today. */
export function NextMinimumNotice({ team }: { team: DisplayedTeam }): ReactNode {
  if (team.dailyMinMinutes === team.todayMinMinutes) return null;
  return (
    <Notice
      icon={CalendarClock}
      message={`${team.dailyMinMinutes} min a day starts tomorrow. Today's goal is still ${team.todayMinMinutes} min.`}
    />
  );
}
