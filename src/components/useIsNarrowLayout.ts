import { useWindowDimensions } from 'react-native';

/** Whether a long word needs the screen's full width, because of large text or a small phone. */
export function useIsNarrowLayout(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return fontScale >= 1.5 || width <= 320;
}
