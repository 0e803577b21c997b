import { formatDistance } from 'date-fns/formatDistance';
import type { ReactNode } from 'react';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { Card, RowGroup } from '../../src/components/common/Card';
import { Note } from '../../src/components/common/Note';
import { Row, type RowProps } from '../../src/components/common/Row';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { Section } from '../../src/components/common/Section';
import { HealthBanner } from '../../src/components/home/HealthBanner';
import { useApp } from '../../src/hooks/useApp';
import { useSnapshot, useToday } from '../../src/hooks/useSnapshot';
import { decisionSentence, HEALTH_WORDS, momentWords } from '../../src/utils/trackingSentences';

const ADVICE: Record<'ios' | 'android', RowProps[]> = {
  ios: [
    {
      icon: 'albums-outline',
      title: 'Don’t swipe Roadtally away',
      detail: 'An iPhone may not wake an app that you closed from the app switcher.',
    },
    {
      icon: 'battery-half-outline',
      title: 'Mind Low Power Mode',
      detail: 'It can delay detection. Keep Background App Refresh on for Roadtally.',
    },
  ],
  android: [
    {
      icon: 'battery-half-outline',
      title: 'Set battery use to Unrestricted',
      detail: 'Battery savers can stop location updates without telling you.',
    },
    {
      icon: 'albums-outline',
      title: 'Don’t swipe Roadtally away',
      detail: 'Some phones stop an app that is cleared from recent apps.',
    },
    {
      icon: 'refresh-outline',
      title: 'Open it after a restart or update',
      detail: 'Android resumes full detection only once the app has been opened.',
    },
  ],
};

export default function DetectionScreen(): ReactNode {
  const { device, formats } = useApp();
  const { health, lastFixAt, decisions } = useSnapshot(({ tracking }) => tracking);
  const now = useSnapshot((snapshot) => snapshot.now);
  const today = useToday();
  const lastFix =
    lastFixAt === null
      ? 'None yet'
      : `${momentWords(lastFixAt, device.clock.utcOffsetMin(lastFixAt), today, formats)}, ${formatDistance(lastFixAt, now, { addSuffix: true })}`;

  return (
    <Screen header={<PageHeader title="Detection" />}>
      {health === 'ok' ? (
        <Banner icon="radio-outline" tone="accent" {...HEALTH_WORDS.ok} />
      ) : (
        <HealthBanner />
      )}
      <Banner icon="navigate-outline" title="Last location fix" detail={lastFix} />
      <Section title="Recent decisions">
        <Card>
          {decisions.length === 0 && (
            <Note>Nothing yet. Each trip that Roadtally notices is explained here.</Note>
          )}
          {decisions.map((decision) => (
            <Note key={decision.sessionId} icon="time-outline" color="text">
              {decisionSentence(decision, today, formats)}
            </Note>
          ))}
        </Card>
      </Section>
      <Section title="Keep it working">
        <RowGroup>
          {ADVICE[device.system].map((advice) => (
            <Row key={advice.title} {...advice} />
          ))}
        </RowGroup>
      </Section>
      <Button kind="secondary" label="Open the phone’s Settings" onPress={device.permissions.openSettings} />
    </Screen>
  );
}
