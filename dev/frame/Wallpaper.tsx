import type { ReactNode } from 'react';
import { colors, tones } from '../../src/constants/theme';

/** A road at dusk. */
export function Wallpaper(): ReactNode {
  return (
    <svg
      aria-hidden
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMax slice"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    >
      <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0" stopColor={colors.background} />
        <stop offset="0.55" stopColor={tones.night.fill} />
        <stop offset="0.85" stopColor={tones.night.edge} />
        <stop offset="1" stopColor={colors.danger} />
      </linearGradient>
      <rect width="390" height="600" fill="url(#sky)" />
      <path d="M0 548Q80 520 170 572T390 556V844H0Z" fill={colors.raised} />
      <path d="M0 612Q120 570 240 598T390 590V844H0Z" fill={colors.background} />
      <path d="M222 594C300 650 40 690 10 844H380C300 700 360 650 236 597Z" fill={colors.card} />
      <path
        d="M232 598C290 632 256 664 222 696"
        fill="none"
        stroke={tones.accent.edge}
        strokeWidth="2"
        strokeDasharray="9 10"
      />
    </svg>
  );
}
