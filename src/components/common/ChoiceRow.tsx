import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radius } from '../../constants/theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'trailing'> {
  role: 'radio' | 'checkbox' | 'switch';
  checked: boolean;
  onPress(): unknown;
}

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** A row that is one control from edge to edge. */
export function ChoiceRow(props: Props): ReactNode {
  const { role, checked } = props;
  const mark =
    role === 'switch' ? (
      <SwitchMark on={checked} />
    ) : (
      <Icon name={MARKS[role][checked ? 'on' : 'off']} size={24} color={checked ? 'accent' : 'outline'} />
    );
  return <Row {...props} trailing={mark} />;
}

const THUMB_TRAVEL = 20;

function SwitchMark({ on }: { on: boolean }): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: on ? colors.accent : colors.outline }]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.full },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.background },
});
