import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { useProgress } from '../../hooks/useLogbook';
import { byMonth, type Month } from '../../lib/logbook/breakdowns';
import type { Session } from '../../lib/logbook/types';
import { formatDuration } from '../../utils/format';
import { Divider } from '../common/Card';
import { SectionHeading } from '../common/Section';
import { SwipeToDelete } from './SwipeToDelete';

/** A month's heading, or one of its sessions. */
interface Item {
  month: Month;
  session?: Session;
}

interface Props {
  sessions: readonly Session[];
  highlight?: 'highway';
}

export function SessionList({ sessions, highlight }: Props): ReactNode {
  const { formats } = useApp();
  const { adjustments } = useProgress().totals;
  const items = useMemo(
    () =>
      byMonth(sessions).flatMap<Item>((month) => [
        { month },
        ...month.sessions.map((session) => ({ month, session })),
      ]),
    [sessions],
  );

  function renderItem({ item: { month, session } }: { item: Item }): ReactElement {
    if (!session) {
      return (
        <View style={styles.heading}>
          <SectionHeading
            title={formats.monthAndYear(month.firstDay)}
            aside={month.driven.total > 0 ? formatDuration(month.driven.total) : undefined}
          />
        </View>
      );
    }
    const first = session === month.sessions[0];
    return (
      <View style={[styles.slice, first && styles.first, session === month.sessions.at(-1) && styles.last]}>
        {!first && <Divider />}
        <SwipeToDelete session={session} adjustment={adjustments.get(session.id)} highlight={highlight} />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ month, session }) => session?.id ?? String(month.firstDay)}
      getItemType={({ session }) => (session ? 'session' : 'month')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
