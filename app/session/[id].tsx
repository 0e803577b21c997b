import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DriveLoader } from '../../src/components/drive/DriveLoader';
import { SessionForm } from '../../src/components/sessions/SessionForm';

export default function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DriveLoader key={id} id={id}>
      {(session, track) => <SessionForm session={session} initial={session} track={track} />}
    </DriveLoader>
  );
}
