export { AuthorizedChangeFormScreen as default } from '@/features/equity';
