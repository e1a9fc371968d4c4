import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** True on a narrow phone or with enlarged text, where rows must drop decoration or stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
