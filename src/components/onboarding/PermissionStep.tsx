import { useState, type ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Permission } from '../../lib/device/permissions';
import { PERMISSIONS } from '../../utils/trackingSentences';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { IconDisc } from '../common/EmptyState';
import { Note } from '../common/Note';
import { Row } from '../common/Row';
import { Step } from './Step';

/** Explains each permission, and then asks for it. */
export function PermissionStep({ onFinish }: { onFinish(): unknown }): ReactNode {
  const access = useSnapshot(({ tracking }) => tracking.access);
  const ask = useAskPermission();
  // Apple wants an explanation to lead only to its own prompt, and Google wants a way to decline.
  const mayPutOff = useApp().device.system === 'android';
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
        label="Continue"
        onPress={() => ask(current.permission).finally(() => pass(current.permission))}
      />
      {mayPutOff && <Button kind="quiet" label="Not now" onPress={() => pass(current.permission)} />}
    </>
  ) : (
    <Button label="Finish" onPress={onFinish} />
  );

  const ready =
    access.alwaysLocation === 'granted'
      ? 'Put the phone away and drive. Roadtally notices by itself.'
      : 'Press Start Drive before you set off, and Stop when you’ve parked.';

  return (
    <Step
      step={3}
      lead={<IconDisc icon={current?.icon ?? 'car-sport-outline'} />}
      title={current?.name ?? 'You’re ready to drive'}
      body={current?.why ?? ready}
      footer={footer}
    >
      <RowGroup>
        {PERMISSIONS.map((each) => {
          const granted = access[each.permission] === 'granted';
          const answer = granted ? 'Allowed' : 'Off';
          return (
            <Row
              key={each.permission}
              icon={each.icon}
              color={each === current ? 'accent' : undefined}
              title={each.name}
              value={toAsk.includes(each) ? undefined : answer}
              valueColor={granted ? 'accent' : 'secondary'}
            />
          );
        })}
      </RowGroup>
      <Note>These let drives log themselves. You can change each one later in Settings.</Note>
    </Step>
  );
}
