export { DeadlineCard } from './DeadlineCard';
export { DeadlineRow } from './DeadlineRow';
