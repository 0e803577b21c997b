import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  /** A figure at the far end of the heading. */
  aside?: string;
}

export function SectionHeading({ title, aside }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="eyebrow" color="secondary" role="heading" style={styles.title}>
        {title}
      </Text>
      {aside !== undefined && (
        <Text variant="caption" color="secondary">
          {aside}
        </Text>
      )}
    </View>
  );
}

interface Props extends HeadingProps {
  /** Small print beneath. */
  note?: string;
  children: ReactNode;
}

export function Section({ note, children, ...heading }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeading {...heading} />
      {children}
      {note !== undefined && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
});
