import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';

import { ApiError } from '@/api/ApiError';

import type { Fact } from './FactList';

export const codeLocationFact: Fact = {
  icon: KeyRound,
  title: 'Ask anyone in the team',
  subtitle: 'The code is on their Team tab.',
};

export const privacyFacts: Fact[] = [
  { icon: Eye, title: 'What teammates see', subtitle: 'Your name, minutes, streak and points.' },
  { icon: Lock, title: 'What stays private', subtitle: 'Your video and your e-mail address.' },
];

const adviceByErrorCode: Partial<Record<ApiError['code'], Fact>> = {
  inviteCodeNotFound: {
    icon: RefreshCw,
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
};

/** Returns what to do next if `error` is a refusal that a retry would only repeat. */
export function getRefusalAdvice(error: Error | null): Fact | undefined {
  return error instanceof ApiError ? adviceByErrorCode[error.code] : undefined;
}
