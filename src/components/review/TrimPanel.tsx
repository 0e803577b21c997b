import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useLogbook';
import { distanceOf } from '../../lib/conditions/distance';
import { pointsIn, type TrackPoint } from '../../lib/conditions/geo';
import { minutesIn } from '../../lib/logbook/minutes';
import { isTicked, type Selection, type Stretch, type Trim } from '../../lib/logbook/selection';
import { onNearestDay, partOf, typedTimesOf } from '../../lib/logbook/typedTimes';
import type { Session } from '../../lib/logbook/types';
import { formatDistance, formatDuration } from '../../utils/format';
import { toggled } from '../../utils/toggled';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { TimeFields } from '../drive/TimeFields';

interface Props {
  session: Session;
  track: TrackPoint[];
  selection: Selection & { stretches: Stretch[] };
  trim: Trim;
  onChange(trim: Trim): void;
  error?: string;
}

export function TrimPanel({ session, track, selection, trim, onChange, error }: Props): ReactNode {
  const { formats, device } = useApp();
  const { units } = useSettings();
  const { stretches, extent } = selection;
  const { flipped } = trim;
  const hasChoice = stretches.length > 1 || !stretches[0].moving;

  function describe(stretch: Stretch): string {
    const length = formatDuration(minutesIn(stretch.endAt - stretch.startAt));
    if (!stretch.moving) return `${length} · parked, or very slow`;
    return `${length} · ${formatDistance(distanceOf(pointsIn(stretch, track)).distanceM, units)}`;
  }

  return (
    <Section title="The part you drove">
      <Text variant="caption" color="secondary">
        {hasChoice ? 'Tick what you drove, or set the times.' : 'Set when you started and finished.'}
      </Text>
      {hasChoice && (
        <RowGroup>
          {stretches.map((stretch, index) => (
            <ChoiceRow
              key={stretch.startAt}
              role="checkbox"
              title={formats.times(partOf(session, stretch, device.clock))}
              detail={describe(stretch)}
              checked={isTicked(stretches, index, trim)}
              // Typed times go, since they belonged to what was ticked before.
              onPress={() => onChange({ flipped: toggled(flipped, index) })}
            />
          ))}
        </RowGroup>
      )}
      <TimeFields
        times={trim.times ?? typedTimesOf(extent)}
        onChange={(times) => onChange({ flipped, times: onNearestDay(times, session) })}
        error={error}
      />
    </Section>
  );
}
