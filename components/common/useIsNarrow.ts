import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_COLUMNS = 340;

/** True on a small phone or with large text, where texts that stand side by side must be stacked. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
