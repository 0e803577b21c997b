import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useSnapshot, useToday } from '../../hooks/useSnapshot';
import type { Session } from '../../lib/logbook/types';
import { DOUBT_WORDS } from '../../utils/driveSentences';
import { formatDuration } from '../../utils/format';
import { momentWords } from '../../utils/trackingSentences';
import { Banner } from '../common/Banner';
import { openDrive } from '../drive/DriveRow';

export function UncheckedBanner({ minutes }: { minutes: number }): ReactNode {
  if (minutes === 0) return null;
  return (
    <Banner
      icon="checkbox-outline"
      title={`${formatDuration(minutes)} unchecked`}
      detail="Saved for you. Confirm that you drove."
      onPress={() => router.navigate('/unchecked')}
    />
  );
}

/** The drives that wait for the user: each pending one, and those in doubt as a single row. */
export function PendingBanners(): ReactNode {
  const pending = useSnapshot((snapshot) => snapshot.pending);
  const { formats } = useApp();
  const today = useToday();
  const doubted = pending.filter((session) => session.doubt);
  const describe = ({ startAt, startOffsetMin, durationMin }: Session): string =>
    `${momentWords(startAt, startOffsetMin, today, formats)} · ${formatDuration(durationMin)}`;

  return (
    <>
      {pending
        .filter((session) => !session.doubt || doubted.length === 1)
        .map((session) => (
          <Banner
            key={session.id}
            tone={session.doubt ? undefined : 'accent'}
            icon={session.doubt ? 'help-circle-outline' : 'flag-outline'}
            title={session.doubt ? DOUBT_WORDS[session.doubt].question : 'Review your drive'}
            detail={describe(session)}
            onPress={() => openDrive(session)}
          />
        ))}
      {doubted.length > 1 && (
        <Banner
          icon="help-circle-outline"
          title="Were you driving?"
          detail={`${doubted.length} trips wait for your answer.`}
          onPress={() => router.navigate('/questions')}
        />
      )}
    </>
  );
}
