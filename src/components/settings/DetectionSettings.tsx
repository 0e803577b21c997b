import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useCommand } from '../../hooks/useCommand';
import { useSettings } from '../../hooks/useLogbook';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Access, Permission } from '../../lib/device/permissions';
import { setPreferences } from '../../lib/logbook/settings';
import { HEALTH_WORDS, PERMISSIONS } from '../../utils/trackingSentences';
import { RowGroup } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

function shortfallOf(permission: Permission, access: Access): string | null {
  if (access[permission] !== 'granted') return 'Not allowed';
  return permission === 'location' && !access.preciseLocation ? 'Approximate' : null;
}

export function DetectionSettings(): ReactNode {
  const { autoDetect } = useSettings();
  const access = useSnapshot(({ tracking }) => tracking.access);
  const health = useSnapshot(({ tracking }) => tracking.health);
  const ask = useAskPermission();
  const run = useCommand();

  return (
    <>
      <Section title="Detection">
        <RowGroup>
          <ChoiceRow
            role="switch"
            icon="car-sport-outline"
            title="Auto-detection"
            detail="Log drives without pressing Start"
            checked={autoDetect}
            onPress={() => run(setPreferences({ autoDetect: !autoDetect }))}
          />
          <Row
            icon="pulse-outline"
            title="Detection status"
            detail={HEALTH_WORDS[health].title}
            onPress={() => router.navigate('/settings/detection')}
          />
        </RowGroup>
      </Section>
      <Section title="Permissions">
        <RowGroup>
          {PERMISSIONS.map(({ permission, icon, name }) => {
            const shortfall = shortfallOf(permission, access);
            return (
              <Row
                key={permission}
                icon={icon}
                title={name}
                value={shortfall ?? 'Allowed'}
                valueColor={shortfall ? 'danger' : 'secondary'}
                onPress={() => ask(permission)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}
