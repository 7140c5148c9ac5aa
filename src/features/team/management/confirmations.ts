import type { Team, TeamMember } from '@/api/types';

import type { TeamCommand } from '../teamQueries';

/** A command, with the text of the sheet that asks before it is sent. */
export interface Confirmation {
  command: TeamCommand;
  /** No text starts with a name: a right-to-left one would reverse the whole sentence. */
  sheetProps: {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
  };
  /** Offered once `command` has succeeded. */
  followUp?: Confirmation;
}

type TeamSummary = Pick<Team, 'id' | 'name' | 'ownerId' | 'members'>;

function describeLeaving(team: TeamSummary, userId: string): string {
  // The API lists the longest-standing member first.
  const successor = team.members.find((member) => member.userId !== userId);
  if (!successor) return "You're its only member, so the team will be deleted.";
  if (team.ownerId !== userId) return "You'll need the invite code and a free spot to come back.";
  return `The team passes to ${successor.displayName}, who has been in it the longest.`;
}

export function createLeaveConfirmation(team: TeamSummary, userId: string): Confirmation {
  return {
    command: { type: 'leave', teamId: team.id },
    sheetProps: {
      title: `Leave ${team.name}?`,
      message: `${describeLeaving(team, userId)} You keep your streak, points and history.`,
      confirmLabel: 'Leave',
    },
  };
}

export function createDeleteConfirmation(team: TeamSummary): Confirmation {
  return {
    command: { type: 'delete', teamId: team.id },
    sheetProps: {
      title: `Delete ${team.name}?`,
      message:
        "The team, its tier and its trend are gone for everyone, and this can't be undone. Each member keeps their own streak, points and history.",
      confirmLabel: 'Delete for everyone',
    },
  };
}

export function createNewCodeConfirmation(team: TeamSummary): Confirmation {
  return {
    command: { type: 'regenerateCode', teamId: team.id },
    sheetProps: {
      title: 'Replace the invite code?',
      message: 'The current code stops working at once. Everyone already in the team stays in it.',
      confirmLabel: 'Get a new code',
      isDestructive: false,
    },
  };
}

export function createTransferConfirmation(team: TeamSummary, member: TeamMember): Confirmation {
  return {
    command: { type: 'transferOwnership', teamId: team.id, memberId: member.userId },
    sheetProps: {
      title: 'Who takes over?',
      message: `You stay in the team, but only ${member.displayName} can change its settings or hand it back.`,
      confirmLabel: 'Make owner',
      isDestructive: false,
    },
  };
}

export function createRemovalConfirmation(team: TeamSummary, member: TeamMember): Confirmation {
  const newCode = createNewCodeConfirmation(team);
  return {
    command: { type: 'removeMember', teamId: team.id, memberId: member.userId },
    sheetProps: {
      title: `Remove ${member.displayName}?`,
      message:
        'They lose access to the team at once, and keep their own streak, points and history.',
      confirmLabel: 'Remove',
    },
    followUp: {
      command: newCode.command,
      sheetProps: {
        ...newCode.sheetProps,
        message: `You removed ${member.displayName}, who can still rejoin with the current code. A new one stops that.`,
        cancelLabel: 'Keep the code',
      },
    },
  };
}
