export { PointsHistoryScreen as default } from '@/features/progress/PointsHistoryScreen';
