export { CardExportScreen as default } from '@/features/card-export/CardExportScreen';
