export { FormGuideScreen as default } from '@/features/exercises/FormGuideScreen';
