import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRequirement } from '../../hooks/useLogbook';
import { useSnapshot } from '../../hooks/useSnapshot';
import { lackingLicence, lacksSupervisor, sessionsIn } from '../../lib/export/extract';
import { counted } from '../../utils/format';
import type { DayRange } from '../../utils/localTime';
import { RowGroup } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { openDrive } from '../drive/DriveRow';

/** What, within these dates, is best settled before anyone signs. */
export function LooseEnds({ range }: { range?: DayRange }): ReactNode {
  const lists = useSnapshot(({ saved, pending }) => [saved, pending]);
  const [saved, pending] = lists.map((sessions) => sessionsIn(range, sessions));
  const unchecked = saved.filter((session) => session.unchecked).length;
  const unnamed = saved.filter(lacksSupervisor).length;
  const supervisors = useSnapshot((snapshot) => snapshot.supervisors);
  const unlicensed = lackingLicence(supervisors, saved, useRequirement());
  if (unchecked + pending.length + unnamed + unlicensed.length === 0) return null;

  const toReview = pending.filter(({ doubt }) => !doubt);
  const doubted = pending.length - toReview.length;
  return (
    <Section title="Before you export">
      <RowGroup>
        {unchecked > 0 && (
          <Row
            icon="checkbox-outline"
            color="accent"
            title={counted(unchecked, 'unchecked drive')}
            detail="Marked in the PDF until confirmed."
            onPress={() => router.navigate('/unchecked')}
          />
        )}
        {toReview.length > 0 && (
          <Row
            icon="flag-outline"
            color="accent"
            title={counted(toReview.length, 'pending drive')}
            detail="Left out until saved."
            onPress={() => openDrive(toReview[toReview.length - 1])}
          />
        )}
        {doubted > 0 && (
          <Row
            icon="help-circle-outline"
            color="accent"
            title={`${counted(doubted, 'trip')} in doubt`}
            detail="Left out unless you say that you drove."
            onPress={() => router.navigate('/questions')}
          />
        )}
        {unnamed > 0 && (
          <Row
            icon="person-outline"
            color="accent"
            title={`${counted(unnamed, 'drive')} without a supervisor`}
            detail="Add who sat beside you."
            onPress={() => router.navigate('/no-supervisor')}
          />
        )}
        {unlicensed.map(({ id, name }) => (
          <Row
            key={id}
            icon="card-outline"
            color="accent"
            title={`No licence number for ${name}`}
            detail="Your region asks for it beside each drive."
            onPress={() => router.navigate(`/settings/supervisor/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
