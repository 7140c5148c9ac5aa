import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { StatusMessage } from '@/components/StatusMessage';

import { useSetCachedTeam } from '../teamQueries';

/** The API answers 404 both after a removal and after a deletion, so the text covers both. */
export function FormerTeamMessage({ teamName }: { teamName: string }): ReactNode {
  const setCachedTeam = useSetCachedTeam();
  return (
    <StatusMessage
      drawing={<Illustration icon={DoorOpen} />}
      title={`You're no longer in\n${teamName}`}
      message="You were removed, or the team was deleted. You keep all your progress."
    >
      <Button label="Got it" onPress={() => setCachedTeam(null)} />
    </StatusMessage>
  );
}
