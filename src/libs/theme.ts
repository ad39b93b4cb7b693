import { useColorScheme, useWindowDimensions } from 'react-native';
import palette from './palette.json';

export type ColorToken = keyof typeof palette.light;

const TABLET_WIDTH = 768;

/** For what takes no class: icons, spinners, charts and the navigators. */
export function useColors(): Record<ColorToken, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
