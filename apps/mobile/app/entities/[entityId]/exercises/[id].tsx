export { ExerciseFormScreen as default } from '@/features/equity';
