import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors, type Color } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, are what is spoken. */
export function Icon({ name, color = 'secondary', size = 22 }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
