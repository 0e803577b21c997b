import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { space } from '../../constants/theme';
import type { Minutes } from '../../lib/logbook/minutes';
import { formatDuration } from '../../utils/format';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/Section';
import { Text } from '../common/Text';

interface Props {
  heading: string;
  minutes: Minutes;
  detail: string;
  note: string | null;
}

/** The hours that a file holds. */
export function HoursCard({ heading, minutes, detail, note }: Props): ReactNode {
  const { total, night, highway } = minutes;
  return (
    <Card>
      <View style={styles.words}>
        <SectionHeading title={heading} />
        <Text variant="hero">{formatDuration(total)}</Text>
        <Text variant="label" color="secondary">
          {detail}
        </Text>
      </View>
      <View style={styles.badges}>
        <Badge {...CATEGORIES.night} label={`${formatDuration(night)} night`} />
        <Badge {...CATEGORIES.highway} label={`${formatDuration(highway)} highway, est.`} />
      </View>
      {note !== null && (
        <Text variant="caption" color="secondary">
          {note}.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
