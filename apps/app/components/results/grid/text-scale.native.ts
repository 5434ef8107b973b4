import { PixelRatio } from 'react-native';

export function textScale(): number {
  return PixelRatio.getFontScale();
}
