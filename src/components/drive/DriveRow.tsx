import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { colors, space } from '../../constants/theme';
import { useApp, useLargeText } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useLogbook';
import { useToday } from '../../hooks/useSnapshot';
import type { Adjustment } from '../../lib/logbook/totals';
import type { Session } from '../../lib/logbook/types';
import { summarizeAdjustment } from '../../utils/countedTimeSentences';
import { DOUBT_WORDS } from '../../utils/driveSentences';
import { formatDistance, formatDuration, unbroken } from '../../utils/format';
import { dayOfDrive } from '../../utils/localTime';
import { Badge, type BadgeProps } from '../common/Badge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RouteTile } from './RouteTile';

export function openDrive({ id, status }: Session): void {
  router.navigate(status === 'saved' ? `/session/${id}` : `/review/${id}`);
}

/** The one thing most worth knowing about a drive. */
function badgeOf(session: Session, first: 'night' | 'highway'): (BadgeProps & { spoken?: string }) | null {
  if (session.status === 'pending') {
    return { label: session.doubt ? DOUBT_WORDS[session.doubt].short : 'Pending', tone: 'accent' };
  }
  if (session.status === 'saved' && session.unchecked) return { label: 'Unchecked' };
  const kind = ([first, 'night', 'highway'] as const).find((each) => session[`${each}Min`] > 0);
  if (!kind) return null;
  const length = formatDuration(session[`${kind}Min`]);
  const label = kind === 'highway' ? `${length} est.` : length;
  return { ...CATEGORIES[kind], label, spoken: `${CATEGORIES[kind].label} ${length}` };
}

export interface DriveRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  session: Session;
  /** Set when a region rule changes what the drive counts for. */
  adjustment?: Adjustment;
  /** The minutes to show when a drive has both kinds. */
  highlight?: 'night' | 'highway';
  onPress?(session: Session): void;
}

export function DriveRow({
  session,
  adjustment,
  highlight = 'night',
  onPress = openDrive,
  ...actions
}: DriveRowProps): ReactNode {
  const { formats } = useApp();
  const { units } = useSettings();
  const stacked = useLargeText();
  const date = formats.nearDate(dayOfDrive(session), useToday());
  const distance = session.distanceM > 0 && unbroken(formatDistance(session.distanceM, units));
  const details = [formats.time(session.startAt, session.startOffsetMin), session.supervisorName || distance];
  const duration = formatDuration(session.durationMin);
  const badge = badgeOf(session, highlight);
  const countedTime = adjustment && summarizeAdjustment(session.durationMin, adjustment);
  const spokenParts = [date, ...details, duration, countedTime, badge?.spoken ?? badge?.label];

  return (
    <Touchable
      {...actions}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(session)}
      style={[styles.row, stacked && styles.stacked]}
    >
      {!stacked && <RouteTile session={session} />}
      <View style={stacked ? styles.wide : styles.words}>
        <Text variant="strong">{date}</Text>
        <Text variant="caption" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {countedTime && (
          <Text variant="caption" color="accent">
            {countedTime}
          </Text>
        )}
      </View>
      <View style={[styles.figures, stacked && styles.stacked]}>
        <Text variant="strong">{duration}</Text>
        {badge && <Badge {...badge} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  words: { flex: 1 },
  wide: { alignSelf: 'stretch' },
  figures: { alignItems: 'flex-end', gap: space.xxs },
});
