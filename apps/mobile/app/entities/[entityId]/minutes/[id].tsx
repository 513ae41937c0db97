export { MinuteFormScreen as default } from '@/features/minutes';
