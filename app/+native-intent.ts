export { redirectSystemPath } from '@/features/deep-links/system-links';
