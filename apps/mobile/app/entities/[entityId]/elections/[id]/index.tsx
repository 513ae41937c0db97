export { ElectionScreen as default } from '@/features/equity';
