import { useEffect } from 'react';
import { listenForVoice } from '../lib/voice/listen';
import { useApp } from './useApp';
import { useOverlays } from './useOverlays';

export function useVoice(): void {
  const app = useApp();
  const { toast } = useOverlays();
  useEffect(() => listenForVoice(app, toast), [app, toast]);
}
