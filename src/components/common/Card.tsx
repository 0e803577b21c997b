import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

interface Props extends ViewProps {
  /** For content that runs to the card's edges. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A card of rows, with a line between each. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props} flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.line },
});
