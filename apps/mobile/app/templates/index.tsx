export { TemplatesScreen as default } from '@/features/minutes';
