import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors, radius } from '../../constants/theme';
import { OUTLINE_SIZE } from '../../lib/conditions/plane';
import type { Session } from '../../lib/logbook/types';
import { Icon } from '../common/Icon';

const SIZE = 44;
const MARGIN = 15;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${OUTLINE_SIZE + 2 * MARGIN} ${OUTLINE_SIZE + 2 * MARGIN}`;

export function RouteTile({ session }: { session: Session }): ReactNode {
  const color = session.nightMin > session.durationMin / 2 ? 'night' : 'accent';
  return (
    <View aria-hidden style={styles.tile}>
      {session.outline ? (
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          <Polyline
            points={session.outline}
            fill="none"
            stroke={colors[color]}
            strokeWidth={3.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name={session.typedIn ? 'create-outline' : 'time-outline'} color={color} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
});
