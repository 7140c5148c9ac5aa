export { JoinTeamScreen as default } from '@/features/team/JoinTeamScreen';
