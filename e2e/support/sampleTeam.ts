import { LONGEST_DISPLAY_NAME, LONGEST_TEAM_NAME } from './screenshotFixtures';
import { createTeamMembers, type CreateUser } from './teams';

const typicalMembers = [
  {
    displayName: 'Alex',
    dailyMinutes: [...Array(27).fill(0), 16, 15, 20, 15, 17, 15, 9, 18, 16, 15, 19, 11],
  },
  { displayName: 'Maya', dailyMinutes: [...Array(27).fill(18), 20, 16, 24, 19, 17, 21, 22] },
  { displayName: 'Jonas', dailyMinutes: [...Array(14).fill(16), 15, 8, 17, 16, 18, 15, 16] },
  { displayName: 'Priya', dailyMinutes: [15, 15, 12, 15, 7, 16, 8, 17, 0] },
  { displayName: 'Theo', dailyMinutes: [16, 0, 0, 15, 10, 0, 0, 0] },
];

const extremeMembers = [
  { displayName: 'Alex', dailyMinutes: [...Array(7).fill(240), 119] },
  { displayName: LONGEST_DISPLAY_NAME, dailyMinutes: Array(120).fill(240) },
  { displayName: 'Maximilian Featherstone', dailyMinutes: Array(8).fill(200) },
  { displayName: 'Priya', dailyMinutes: [...Array(7).fill(220), 0] },
  { displayName: 'Theo', dailyMinutes: [120, 0, 0, 240, 180, 130, 0, 0] },
];

/** Creates a team for screenshots, with the longest names and largest numbers if `isSmall`. */
export function createSampleTeam(
  createUser: CreateUser,
  { isSmall, memberCount }: { isSmall: boolean; memberCount?: number },
) {
  const members = (isSmall ? extremeMembers : typicalMembers).slice(0, memberCount);
  const team = isSmall ? { name: LONGEST_TEAM_NAME, dailyMinMinutes: 120 } : {};
  return createTeamMembers(createUser, members, team);
}
