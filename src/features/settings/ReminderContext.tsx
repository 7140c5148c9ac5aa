import { useMutation } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { LocalDate } from '@rules/localDate';

import type { Reminders } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import { useSync } from '@/sync/SyncContext';
import { useProfile } from '@/sync/useProfile';
import { useOwnProgress } from '@/sync/useProgress';

export class NotificationsDeniedError extends Error {}

interface Reminder {
  /** "HH:mm", or null when off. A change shows at once, and reverts when it fails. */
  time: string | null;
  setTime: (time: string | null) => void;
  /** Why the last change failed. */
  changeError: Error | null;
  clearChangeError: () => void;
  /** True when the reminder is on but the system refuses it, as on a new phone. */
  isBlocked: boolean;
}

const ReminderContext = createContext<Reminder | null>(null);

function applyReminder(
  reminders: Reminders,
  time: string | null,
  skippedDate: LocalDate | undefined,
): Promise<void> {
  return time === null ? reminders.cancel() : reminders.schedule(time, skippedDate);
}

/** Keeps the scheduled notifications in sync with the profile and with today's check-in. */
export function ReminderProvider({ children }: PropsWithChildren): ReactNode {
  const { lifecycle, reminders } = useServices();
  const { updateProfile } = useSync();
  const savedTime = useProfile().data?.reminderTime;
  const progress = useOwnProgress().data;
  const checkInDate = progress?.status === 'notYet' ? undefined : progress?.localDate;
  const [isBlocked, setIsBlocked] = useState(false);

  const change = useMutation({
    // A time picker reports each turn of its wheel. The scope applies the changes in order.
    scope: { id: 'reminder' },
    async mutationFn(time: string | null) {
      if (time !== null && !(await reminders.requestPermission())) {
        throw new NotificationsDeniedError(`Cannot schedule time=${time} without permission.`);
      }
      await applyReminder(reminders, time, checkInDate);
      await updateProfile({ reminderTime: time });
    },
  });

  // This also runs after each change, which restores the schedule when the change failed.
  useEffect(() => {
    if (savedTime === undefined || change.isPending) return;
    const applySavedTime = (): void => {
      applyReminder(reminders, savedTime, checkInDate).then(
        () => setIsBlocked(false),
        () => setIsBlocked(savedTime !== null),
      );
    };
    applySavedTime();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) applySavedTime();
    });
  }, [change.error, change.isPending, checkInDate, lifecycle, reminders, savedTime]);

  function clearChangeError(): void {
    // A reset during a change would hide that change's result.
    if (change.isError) change.reset();
  }

  const time = change.isPending ? change.variables : (savedTime ?? null);
  return (
    <ReminderContext
      value={{
        time,
        setTime: change.mutate,
        changeError: change.error,
        clearChangeError,
        isBlocked,
      }}
    >
      {children}
    </ReminderContext>
  );
}

export function useReminder(): Reminder {
  const reminder = use(ReminderContext);
  if (reminder === null) throw new Error('useReminder requires an enclosing ReminderProvider.');
  return reminder;
}
