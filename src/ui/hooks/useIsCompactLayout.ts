import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;
const SINGLE_COLUMN_WIDTH = 260;

/** The width that would hold as much text at a `fontScale` of 1. */
function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow phone or with enlarged text, where rows must drop decoration or stack. */
export function useIsCompactLayout(): boolean {
  return useEffectiveWidth() < COMPACT_WIDTH;
}

/** True when the text is so large that two columns would break words. */
export function useIsSingleColumnLayout(): boolean {
  return useEffectiveWidth() < SINGLE_COLUMN_WIDTH;
}
