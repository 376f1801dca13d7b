import { useWindowDimensions } from 'react-native';

/** The window's width as text sees it: large text makes any phone a narrow one. */
export function useTextRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
