import { useState, type ReactNode } from 'react';
import { SessionForm } from '../../src/components/sessions/SessionForm';
import { useApp } from '../../src/hooks/useApp';
import { hourJustGone } from '../../src/lib/logbook/typedTimes';

export default function NewSessionScreen(): ReactNode {
  const { clock } = useApp().device;
  const [initial] = useState(() => hourJustGone(clock));
  return <SessionForm session={null} initial={initial} track={[]} />;
}
