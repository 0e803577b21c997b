import type { ReactNode } from 'react';
import { useSnapshot } from '../../hooks/useSnapshot';
import { STORAGE_FULL_MESSAGE } from '../../lib/storage/errors';
import { Banner } from '../common/Banner';

const WORDS = {
  full: {
    title: STORAGE_FULL_MESSAGE,
    detail:
      'Your latest changes are held in memory, and are saved as soon as there is room. Don’t close Roadtally.',
  },
  low: {
    title: 'This phone is out of space',
    detail: 'Roadtally kept room for about one more drive. Free up some space soon.',
  },
};

export function StorageBanner(): ReactNode {
  const level = useSnapshot(({ storage }) => storage);
  return level !== 'ok' && <Banner tone="danger" icon="server-outline" {...WORDS[level]} />;
}
