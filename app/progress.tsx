export { ProgressScreen as default } from '@/features/study/ProgressScreen';
