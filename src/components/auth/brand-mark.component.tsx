import type { ReactNode } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';
import logo from '@/src/assets/images/logo.png';

export function BrandMark(): ReactNode {
  return (
    <Image
      aria-hidden
      source={logo as ImageSourcePropType}
      style={{ width: 72, height: 72 }}
    />
  );
}
