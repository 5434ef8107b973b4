import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useDirection } from '@/src/i18n/use-locale';
import { useColours, type ColourToken } from '@/src/theme/colours';

export type IconName = keyof typeof Feather.glyphMap;

const POINTS_SIDEWAYS = /-(left|right)$|^log-(in|out)$|^list$/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourToken;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, colour = 'ink' }: IconProps): ReactNode {
  const colours = useColours();
  const isMirrored = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colours[colour]}
      style={isMirrored && MIRRORED}
    />
  );
}
