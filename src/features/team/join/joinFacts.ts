import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';

import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import type { Fact } from '@/components/FactList';

export const codeLocationFact: Fact = {
  icon: KeyRound,
  title: 'Ask anyone in the team',
  subtitle: 'The code is on their Team tab.',
};

export const privacyFacts: Fact[] = [
  { icon: Eye, title: 'What teammates see', subtitle: 'Your name, minutes, streak and points.' },
  { icon: Lock, title: 'What stays private', subtitle: 'Your video and your e-mail address.' },
];

const adviceByErrorCode: Partial<Record<ApiErrorCode, Fact>> = {
  inviteCodeNotFound: {
    icon: SearchX,
    title: 'Check the digits',
    subtitle: 'If they match, the team may have a new code. Ask for the latest one.',
  },
  teamFull: {
    icon: Users,
    title: 'All five spots are taken',
    subtitle: 'Try again when someone leaves, or create a team of your own.',
  },
  alreadyInTeam: {
    icon: DoorOpen,
    title: 'One team at a time',
    subtitle: 'To join another, first leave yours on the Team tab.',
  },
  rateLimited: {
    icon: Hourglass,
    title: 'Joining is paused',
    subtitle: 'Limiting wrong codes keeps teams private. You can still train.',
  },
};

/** Returns what to do next if `error` is the server's refusal to let the user join. */
export function getRefusalAdvice(error: Error | null): Fact | undefined {
  return error instanceof ApiError ? adviceByErrorCode[error.code] : undefined;
}
