import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { useServices } from '@/services/ServicesContext';

import { usePreferences } from './preferences';
import { NotificationsDeniedError, useReminder } from './ReminderContext';
import { SwitchRow } from './SwitchRow';

/** Early enough in the evening to leave time for a workout. */
const DEFAULT_REMINDER_TIME = '18:00';

function ReminderNotice(): ReactNode {
  const { systemUi } = useServices();
  const { time, setTime, changeError, clearChangeError, isBlocked } = useReminder();

  // The provider outlives this screen, so the error would show again on the next visit.
  const onUnmount = useEffectEvent(clearChangeError);
  useEffect(() => () => onUnmount(), []);

  function openSystemSettings(): Promise<void> {
    clearChangeError();
    return systemUi.openSettings();
  }

  if (changeError instanceof NotificationsDeniedError) {
    return (
      <Notice
        tone="warning"
        icon={BellOff}
        message="Notifications are off for Tallyfive. Allow them in your phone's settings."
        action={{ label: 'Open', onPress: openSystemSettings }}
      />
    );
  }
  if (changeError) {
    const cause = changeError instanceof ApiError ? getErrorMessage(changeError) : 'Try again.';
    return <Notice tone="error" message={`Your reminder wasn't changed. ${cause}`} />;
  }
  return (
    isBlocked && (
      <Notice
        tone="warning"
        icon={BellOff}
        message="This phone isn't showing your reminders yet."
        action={{ label: 'Allow', onPress: () => setTime(time) }}
      />
    )
  );
}

export function WorkoutSection(): ReactNode {
  const { TimePicker } = useServices();
  const { isVoiceEnabled, updatePreferences } = usePreferences();
  const { time, setTime } = useReminder();
  return (
    <>
      <SectionHeader title="Workouts" />
      <Card variant="list">
        <SwitchRow
          icon={Volume2}
          title="Voice"
          subtitle="Speaks counts and prompts"
          isOn={isVoiceEnabled}
          onChange={(isOn) => updatePreferences({ isVoiceEnabled: isOn })}
        />
        <SwitchRow
          icon={Bell}
          title="Daily reminder"
          subtitle="Only if you haven't trained yet"
          isOn={time !== null}
          onChange={(isOn) => setTime(isOn ? DEFAULT_REMINDER_TIME : null)}
        />
        {time !== null && (
          <ListRow
            leading={<IconTile icon={Clock} />}
            title="Time"
            trailing={
              <TimePicker time={time} accessibilityLabel="Reminder time" onChange={setTime} />
            }
          />
        )}
      </Card>
      <ReminderNotice />
    </>
  );
}
