export { useCrews } from './useCrews';
