import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../src/components/common/Banner';
import { space } from '../../src/constants/theme';
import { SECOND } from '../../src/constants/time';
import { useStatus } from '../simulator/useSimulator';
import { Notification } from './Notification';
import { STATUS_BAR_HEIGHT } from './SystemBars';

const SHOWN_FOR = 6 * SECOND;

/** Shows its children for a few seconds after it is given something new. */
function Briefly({ news, children }: { news: object; children: ReactNode }): ReactNode {
  const [stale, setStale] = useState<object>();
  useEffect(() => {
    const timer = setTimeout(() => setStale(news), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [news]);
  return news !== stale && children;
}

function NewNotifications(): ReactNode {
  const tray = useStatus((status) => status.tray);
  const [alreadyThere] = useState(tray);
  return tray
    .filter((shown) => !alreadyThere.includes(shown))
    .map((shown) => (
      <Briefly key={shown.id} news={shown}>
        <Notification {...shown} />
      </Briefly>
    ));
}

/** What drops in at the top of the screen: a new notification over the app, and what the phone says aloud. */
export function Banners(): ReactNode {
  const caption = useStatus((status) => status.caption);
  const appOpen = useStatus(({ app }) => app !== null);
  return (
    <View role="log" style={styles.banners}>
      {appOpen && <NewNotifications />}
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
