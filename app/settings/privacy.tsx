import type { ReactNode } from 'react';
import { Banner } from '../../src/components/common/Banner';
import { RowGroup } from '../../src/components/common/Card';
import { Row } from '../../src/components/common/Row';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { Section } from '../../src/components/common/Section';
import { DAYS_KEPT_AFTER_REMOVAL } from '../../src/lib/logbook/upkeep';

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<PageHeader title="Privacy" />}>
      <Banner
        tone="accent"
        icon="lock-closed-outline"
        title="Nothing leaves this phone unless you share it"
        detail="Roadtally has no account, no server, no adverts and no analytics."
      />
      <Section title="What is kept">
        <RowGroup>
          <Row
            icon="car-sport-outline"
            title="Your drives"
            detail="Their times and routes, and the names and notes that you type."
          />
          <Row
            icon="footsteps-outline"
            title="No history of where you go"
            detail="Outside a drive, only the last few minutes of location are kept."
          />
          <Row
            icon="bus-outline"
            title="Trips that you didn’t drive"
            detail="Their time of day and their ends, to about a kilometre, so that a daily bus isn’t counted."
          />
        </RowGroup>
      </Section>
      <Section title="What you can share">
        <RowGroup>
          <Row
            icon="document-text-outline"
            title="PDF and CSV"
            detail="Times, distances, names and, if you choose, notes. Never a route."
          />
          <Row
            icon="save-outline"
            title="A backup file"
            detail="Everything, routes included. The logbook stays out of iCloud and Google backups, so without this file a lost phone is a lost logbook."
          />
        </RowGroup>
      </Section>
      <Section title="What is removed">
        <RowGroup>
          <Row
            icon="arrow-undo-outline"
            title="Removed drives"
            detail={`They go for good after ${DAYS_KEPT_AFTER_REMOVAL} days, leaving only when and why you removed them. If you were a passenger, the route goes at once.`}
          />
          <Row
            icon="trash-outline"
            title="Delete all data"
            detail="Leaves nothing of the logbook on this phone, except copies that you shared to other apps."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
