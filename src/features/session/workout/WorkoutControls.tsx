import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import type { SessionStore } from '../sessionStore';

interface WorkoutControlsProps {
  isRunning: boolean;
  dispatch: SessionStore['dispatch'];
}

export function WorkoutControls({ isRunning, dispatch }: WorkoutControlsProps): ReactNode {
  return (
    <ButtonRow>
      {isRunning ? (
        <Button
          label="Pause"
          variant="secondary"
          icon={Pause}
          onPress={() => dispatch({ type: 'pause' })}
        />
      ) : (
        <Button label="Resume" icon={Play} onPress={() => dispatch({ type: 'resume' })} />
      )}
      <Button
        label="Finish"
        variant={isRunning ? 'primary' : 'secondary'}
        icon={Flag}
        onPress={() => dispatch({ type: 'finish' })}
      />
    </ButtonRow>
  );
}
