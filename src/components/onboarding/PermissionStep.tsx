import { useState, type ReactNode } from 'react';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Step } from './Step';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Permission } from '../../lib/device/permissions';
import { PERMISSIONS } from '../../utils/trackingSentences';

/** Explains each permission, and then asks for it. */
export function PermissionStep({ onFinish }: { onFinish(): unknown }): ReactNode {
  const access = useSnapshot(({ tracking }) => tracking.access);
  const ask = useAskPermission();
  const [passed, setPassed] = useState<Permission[]>([]);

  const isOpen = (permission: Permission): boolean =>
    access[permission] === 'askable' && !passed.includes(permission);
  const locationRefused = access.location !== 'granted' && !isOpen('location');
  const toAsk = PERMISSIONS.filter(
    ({ permission }) => isOpen(permission) && !(permission === 'alwaysLocation' && locationRefused),
  );
  const current = toAsk.at(0);
  const pass = (permission: Permission): void => setPassed([...passed, permission]);

  const footer = current ? (
    <>
      <Button
        label={`Allow ${current.name.toLowerCase()}`}
        onPress={() => ask(current.permission).finally(() => pass(current.permission))}
      />
      <Button kind="quiet" label="Not now" onPress={() => pass(current.permission)} />
    </>
  ) : (
    <Button label="Finish" onPress={onFinish} />
  );

  return (
    <Step
      step={3}
      title="Let drives log themselves"
      body="Roadtally asks for four things. Start Drive works without any of them."
      footer={footer}
    >
      {PERMISSIONS.map((each) => {
        const granted = access[each.permission] === 'granted';
        const outcome = (
          <Text variant="badge" color={granted ? 'accent' : 'secondary'}>
            {granted ? 'Allowed' : 'Off'}
          </Text>
        );
        return (
          <Banner
            key={each.permission}
            icon={each.icon}
            tone={each === current ? 'accent' : undefined}
            title={each.name}
            detail={each.why}
            trailing={toAsk.includes(each) ? undefined : outcome}
          />
        );
      })}
    </Step>
  );
}
