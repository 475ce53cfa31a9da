export { RecitationScreen as default } from '@/features/recitation/RecitationScreen';
