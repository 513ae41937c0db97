export { TemplateFormScreen as default } from '@/features/minutes';
