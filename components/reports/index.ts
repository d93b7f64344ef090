export { BatchLabourCard } from './BatchLabourCard';
