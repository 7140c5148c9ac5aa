export { TeamSettingsScreen as default } from '@/features/team/TeamSettingsScreen';
