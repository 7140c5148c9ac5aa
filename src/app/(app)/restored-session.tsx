export { RestoredSessionScreen as default } from '@/features/session/RestoredSessionScreen';
