import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DriveLoader } from '../../src/components/drive/DriveLoader';
import { ReviewDrive } from '../../src/components/review/ReviewDrive';
import { awaitsReview } from '../../src/lib/logbook/session';

export default function ReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DriveLoader key={id} id={id}>
      {(session, track) =>
        awaitsReview(session) ? (
          <ReviewDrive session={session} track={track} />
        ) : (
          <Redirect href={`/session/${id}`} />
        )
      }
    </DriveLoader>
  );
}
