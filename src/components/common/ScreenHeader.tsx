import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, type } from '../../constants/theme';
import { TextScaleContext, useLargeText, useTextScale } from '../../hooks/useApp';
import { goBack } from '../../hooks/useLeave';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabProps {
  title: string;
  eyebrow?: string;
  action?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, eyebrow, action }: TabProps): ReactNode {
  return (
    <View style={styles.tab}>
      <View style={styles.shrinking}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" color="secondary">
            {eyebrow}
          </Text>
        )}
        <Text variant="headline" role="heading">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

interface PageProps {
  title: string;
  /** A page that slid up is closed; any other is gone back from. */
  closes?: boolean;
  action?: ReactNode;
}

/** The bar of a page that was opened from another. */
export function PageHeader({ title, closes, action }: PageProps): ReactNode {
  const side = !useLargeText() && styles.balanced;
  // No larger than the title beside it.
  const actionScale = Math.min(useTextScale(), type.action.maxScale);
  return (
    <View style={styles.page}>
      <View style={[styles.start, side]}>
        <IconButton
          icon={closes ? 'close' : 'chevron-back'}
          label={closes ? 'Close' : 'Back'}
          onPress={goBack}
        />
      </View>
      <Text variant="action" role="heading" centered={Boolean(side)} style={styles.title}>
        {title}
      </Text>
      <TextScaleContext value={actionScale}>
        <View style={[styles.end, side]}>{action}</View>
      </TextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    columnGap: space.sm,
    marginTop: space.sm,
  },
  shrinking: { flexShrink: 1 },
  page: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  start: { alignItems: 'flex-start', paddingLeft: space.xs },
  end: { alignItems: 'flex-end', paddingLeft: space.sm, paddingRight: space.lg },
  balanced: { width: 84 },
  title: { flex: 1 },
});
