import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useSession } from '../../hooks/useLogbook';
import { useTrack } from '../../hooks/useTrack';
import type { TrackPoint } from '../../lib/conditions/geo';
import type { Session } from '../../lib/logbook/types';
import { Screen } from '../common/Screen';
import { GoneDrive, RemovedDrive } from './MissingDrive';

interface Props {
  id: string;
  children(session: Session, track: TrackPoint[]): ReactNode;
}

/** Gives a screen the drive as it was on opening, so that nothing shifts under the user's edits. */
export function DriveLoader({ id, children }: Props): ReactNode {
  const [session] = useState(useSession(id));
  const track = useTrack(id);
  if (!session) return <GoneDrive />;
  if (session.status === 'discarded') return <RemovedDrive session={session} />;
  if (track) return children(session, track);
  return (
    <Screen>
      <ActivityIndicator color={colors.secondary} aria-label="Loading the drive" />
    </Screen>
  );
}
