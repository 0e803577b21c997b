import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const SETTLES_IN = 400;

/** Deaf for a moment after `after` changes, so that a double tap does not hit what has just moved under it. */
export function Settling({ after, style, ...props }: ViewProps & { after: string | number }): ReactNode {
  const [settledOn, setSettledOn] = useState<typeof after>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(after), SETTLES_IN);
    return () => clearTimeout(timer);
  }, [after]);
  return <View {...props} collapsable={false} style={[style, settledOn !== after && styles.deaf]} />;
}

const styles = StyleSheet.create({
  deaf: { pointerEvents: 'box-only' },
});
