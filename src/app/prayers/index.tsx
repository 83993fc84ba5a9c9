export { WindowListPage as default } from '@/features/windows/window-list-page';
