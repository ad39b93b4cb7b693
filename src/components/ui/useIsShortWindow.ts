import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 480;

/** True on a phone in landscape, where the keyboard covers about half of the window. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height <= MAX_SHORT_HEIGHT;
}
