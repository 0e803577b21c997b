import { useEffect, useState } from 'react';
import type { TrackPoint } from '../lib/conditions/geo';
import { useApp } from './useApp';

/** A session's points, or null while they load. Only the screens that draw a route read them. */
export function useTrack(sessionId: string): TrackPoint[] | null {
  const { send } = useApp();
  const [loaded, setLoaded] = useState<{ sessionId: string; track: TrackPoint[] } | null>(null);

  useEffect(() => {
    void send(({ draft }) => draft.points(sessionId))
      // The drive can still be reviewed without its sketch.
      .catch(() => [])
      .then((track) => setLoaded({ sessionId, track }));
  }, [send, sessionId]);

  return loaded?.sessionId === sessionId ? loaded.track : null;
}
