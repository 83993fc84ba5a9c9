export { GuidePage as default } from '@/features/reliability/guide-page';
