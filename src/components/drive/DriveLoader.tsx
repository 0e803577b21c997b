import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { useSession } from '../../hooks/useLogbook';
import type { TrackPoint } from '../../lib/conditions/geo';
import { awaitsReview } from '../../lib/logbook/session';
import type { Session } from '../../lib/logbook/types';
import { Screen } from '../common/Screen';
import { GoneDrive, RemovedDrive } from './MissingDrive';

interface Props {
  id: string;
  children(session: Session, track: TrackPoint[]): ReactNode;
}

/** The drive as it was on opening, so that nothing shifts under an edit, unless it went on and ended again. */
function useOpenedSession(id: string): Session | undefined {
  const latest = useSession(id);
  const [opened, setOpened] = useState(latest);
  if (latest && awaitsReview(latest) && latest.endAt !== opened?.endAt) setOpened(latest);
  return opened;
}

/** Loads a drive's points. Only the screens that draw a route read them. */
export function DriveLoader({ id, children }: Props): ReactNode {
  const { send } = useApp();
  const session = useOpenedSession(id);
  const [loaded, setLoaded] = useState<{ session: Session; track: TrackPoint[] } | null>(null);

  useEffect(() => {
    if (!session) return;
    void send(({ draft }) => draft.points(session.id))
      // The drive can still be reviewed without its sketch.
      .catch(() => [])
      .then((track) => setLoaded({ session, track }));
  }, [send, session]);

  if (!session) return <GoneDrive />;
  if (session.status === 'discarded') return <RemovedDrive session={session} />;
  if (loaded) return children(loaded.session, loaded.track);
  return (
    <Screen>
      <ActivityIndicator color={colors.secondary} aria-label="Loading the drive" />
    </Screen>
  );
}
