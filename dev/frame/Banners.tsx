import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../src/components/common/Banner';
import { space } from '../../src/constants/theme';
import { SECOND } from '../../src/constants/time';
import { useStatus } from '../simulator/useSimulator';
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

/** Captions what a phone would say aloud. Notifications stay in the tray, as the open app asks for no banner. */
export function Banners(): ReactNode {
  const caption = useStatus((status) => status.caption);
  return (
    <View role="log" style={styles.banners}>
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
