import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useCommand } from '../../hooks/useCommand';
import { useRequirement, useSettings } from '../../hooks/useLogbook';
import { useSnapshot } from '../../hooks/useSnapshot';
import { setPreferences } from '../../lib/logbook/settings';
import type { Units } from '../../lib/logbook/types';
import { formatDuration } from '../../utils/format';
import { nightWords, targetSentence } from '../../utils/requirementSentences';
import { RowGroup } from '../common/Card';
import { ChipChoice } from '../common/Chip';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

const UNITS = (['km', 'mi'] satisfies Units[]).map((value) => ({ value, label: value }));

export function LogbookSettings(): ReactNode {
  const { formats } = useApp();
  const settings = useSettings();
  const requirement = useRequirement();
  const supervisors = useSnapshot((snapshot) => snapshot.supervisors.length);
  const run = useCommand();
  const { learnerName, broughtForward, units } = settings;

  return (
    <Section title="Logbook">
      <RowGroup>
        <Row
          icon="person-outline"
          title="Learner"
          detail={learnerName || 'No name given'}
          onPress={() => router.navigate('/settings/name')}
        />
        <Row
          icon="flag-outline"
          title="Requirement"
          detail={`${requirement.label}: ${targetSentence(requirement)}`}
          onPress={() => router.navigate(requirement.preset ? '/settings/requirement' : '/settings/region')}
        />
        <Row
          icon="archive-outline"
          title="Hours brought forward"
          detail={
            broughtForward ? formatDuration(broughtForward.totalMin) : 'From paper, another app or a course'
          }
          onPress={() => router.navigate('/settings/brought-forward')}
        />
        <Row
          icon="moon-outline"
          title="Night"
          detail={`From ${nightWords(settings, formats)}`}
          onPress={() => router.navigate('/settings/night')}
        />
        <Row
          icon="people-outline"
          title="Supervisors"
          value={String(supervisors)}
          onPress={() => router.navigate('/settings/supervisors')}
        />
        <Row
          icon="resize-outline"
          title="Units"
          trailing={
            <ChipChoice
              label="Units"
              options={UNITS}
              value={units}
              onChange={(units) => run(setPreferences({ units }))}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
