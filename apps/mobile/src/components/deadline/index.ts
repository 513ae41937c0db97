export { DeadlineCard } from './DeadlineCard';
export { DeadlineRow } from './DeadlineRow';
export { useDeadlineLook } from './useDeadlineLook';
