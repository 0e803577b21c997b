import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useLogbook';
import { distanceOf } from '../../lib/conditions/distance';
import { pointsIn, type TrackPoint } from '../../lib/conditions/geo';
import { minutesIn } from '../../lib/logbook/minutes';
import { onNearestDay, partOf, typedTimesOf } from '../../lib/logbook/typedTimes';
import type { Session } from '../../lib/logbook/types';
import { formatDistance, formatDuration } from '../../utils/format';
import { toggled } from '../../utils/toggled';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { TimeFields } from '../drive/TimeFields';
import type { Selection, Trim } from './useSelection';

interface Props {
  session: Session;
  track: TrackPoint[];
  selection: Selection;
  trim: Trim;
  onChange(trim: Trim): void;
  error?: string;
}

export function TrimPanel({ session, track, selection, trim, onChange, error }: Props): ReactNode {
  const { formats, device } = useApp();
  const { units } = useSettings();
  const { legs, extent } = selection;
  const { unticked } = trim;

  function toggle(leg: number): void {
    // Typed times belonged to the legs that were ticked before.
    onChange({ unticked: toggled(unticked, leg) });
  }

  return (
    <Section title="The part you drove">
      <Text variant="caption" color="secondary">
        {legs.length > 1
          ? 'Tick the legs that you drove, or set the times.'
          : 'Set when you started and finished.'}
      </Text>
      {legs.length > 1 && (
        <RowGroup>
          {legs.map((leg, index) => (
            <ChoiceRow
              key={leg.startAt}
              role="checkbox"
              title={formats.times(partOf(session, leg, device.clock))}
              detail={[
                formatDuration(minutesIn(leg.endAt - leg.startAt)),
                formatDistance(distanceOf(pointsIn(leg, track)).distanceM, units),
              ].join(' · ')}
              checked={!unticked.includes(index)}
              onPress={() => toggle(index)}
            />
          ))}
        </RowGroup>
      )}
      <TimeFields
        times={trim.times ?? typedTimesOf(extent)}
        onChange={(times) => onChange({ unticked, times: onNearestDay(times, session) })}
        error={error}
      />
    </Section>
  );
}
