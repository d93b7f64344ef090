export { useOpenUpdateCount } from './queries';
export { UpdateList } from './UpdateList';
