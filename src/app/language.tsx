export { LanguagePage as default } from '@/features/language/language-page';
