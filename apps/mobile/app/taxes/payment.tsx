export { PaymentFormScreen as default } from '@/features/taxes';
