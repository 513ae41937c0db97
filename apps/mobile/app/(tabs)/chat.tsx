export { ChatListScreen as default } from '@/features/assistant';
