export { WidgetsScreen as default } from '@/features/system-surfaces/widgets/WidgetsScreen';
