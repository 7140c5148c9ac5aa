export { MemberProgressScreen as default } from '@/features/progress/MemberProgressScreen';
