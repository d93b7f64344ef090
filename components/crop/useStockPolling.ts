import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 10_000;

/** Returns query options that poll while the screen is in front. Sales' writes are pushed, but crop events are not. */
export function useStockPolling(): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 };
}
