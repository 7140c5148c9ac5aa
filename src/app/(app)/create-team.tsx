export { CreateTeamScreen as default } from '@/features/team/CreateTeamScreen';
