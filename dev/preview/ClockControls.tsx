import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useEffect, type ReactNode } from 'react';

import { useDeviceSettings } from '@dev/services/deviceSettings';

import { changeInBackground } from './changeInBackground';
import { callDevApi } from './devApi';

const TIME_ZONES = ['Pacific/Auckland', 'Asia/Tokyo', 'Europe/Berlin', 'America/Los_Angeles'];

interface ServerClock {
  offsetMs: number;
}

function applyServerClock({ offsetMs }: ServerClock): void {
  if (offsetMs === useDeviceSettings.getState().clockOffsetMs) return;
  changeInBackground({ clockOffsetMs: offsetMs });
}

function setClockOffset(offsetMs: number): void {
  void callDevApi<ServerClock>('PUT', '/clock', { offsetMs }).then(applyServerClock);
}

/** Moves the app's clock and the dev server's clock together. */
export function ClockControls(): ReactNode {
  const { clockOffsetMs, timeZone } = useDeviceSettings();
  useEffect(() => {
    void callDevApi<ServerClock>('GET', '/clock').then(applyServerClock);
  }, []);
  return (
    <>
      <p>{clockOffsetMs / millisecondsInHour} h ahead of real time</p>
      <button onClick={() => setClockOffset(clockOffsetMs + millisecondsInHour)}>+1 hour</button>
      <button onClick={() => setClockOffset(clockOffsetMs + millisecondsInDay)}>+1 day</button>
      <button onClick={() => setClockOffset(0)}>Reset clock</button>
      <label>
        Time zone
        <select
          value={timeZone ?? ''}
          onChange={(event) => changeInBackground({ timeZone: event.target.value || null })}
        >
          <option value="">Browser</option>
          {TIME_ZONES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </>
  );
}
