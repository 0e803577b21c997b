import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../src/components/common/Banner';
import { space } from '../../src/constants/theme';
import { SECOND } from '../../src/constants/time';
import { useStatus } from '../simulator/useSimulator';
import { Notification } from './Notification';
import { STATUS_BAR_HEIGHT } from './SystemBars';

const SHOWN_FOR = 6 * SECOND;

/** True for the first few seconds after it is given something new. */
function useIsFresh(news: unknown): boolean {
  const [stale, setStale] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setStale(news), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [news]);
  return news !== stale;
}

function Briefly({ news, children }: { news: unknown; children: ReactNode }): ReactNode {
  return useIsFresh(news) && children;
}

/** What drops in at the top of the screen: a new notification over the app, and what the phone says aloud. */
export function Banners(): ReactNode {
  const tray = useStatus((status) => status.tray);
  const { caption, appOpen } = useStatus(({ caption, app }) => ({ caption, appOpen: app !== null }));
  return (
    <View role="log" style={styles.banners}>
      {tray.map((shown) => (
        <Briefly key={shown.id} news={shown}>
          {appOpen && <Notification {...shown} />}
        </Briefly>
      ))}
      {caption && (
        <Briefly news={caption}>
          <Banner
            tone="night"
            icon={caption.kind === 'speech' ? 'volume-high' : 'open-outline'}
            title={caption.text}
          />
        </Briefly>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { position: 'absolute', top: STATUS_BAR_HEIGHT, left: space.sm, right: space.sm, gap: space.sm },
});
