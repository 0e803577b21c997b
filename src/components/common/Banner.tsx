import type { ReactNode } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { Card } from './Card';
import { Row, type RowProps } from './Row';

export interface BannerProps extends Omit<RowProps, 'color'> {
  /** Without one, the banner is a plain card. */
  tone?: Tone;
}

export function Banner({ tone, ...row }: BannerProps): ReactNode {
  return (
    <Card flush style={tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].edge }}>
      <Row {...row} color={tone} />
    </Card>
  );
}
