import type { ReactNode } from 'react';
import type { Access, Grant } from '../../src/lib/device/permissions';
import { PERMISSIONS } from '../../src/utils/trackingSentences';
import { changeAccess } from '../simulator/actions';
import { useRemembered, useSimulator } from '../simulator/useSimulator';
import { Choice, RememberedChoice } from './Control';
import { Fold } from './Fold';

const GRANTS: Record<string, Grant> = { Allowed: 'granted', 'Not asked': 'askable', Denied: 'blocked' };

export function PermissionControls(): ReactNode {
  const simulator = useSimulator();
  const [access] = useRemembered('access');
  const allowed = PERMISSIONS.filter(({ permission }) => access[permission] === 'granted');

  function choice<Key extends keyof Access>(
    key: Key,
    label: string,
    options: Record<string, Access[Key]>,
  ): ReactNode {
    const onChange = (value: Access[Key]): unknown => changeAccess(simulator, { [key]: value });
    return <Choice key={key} label={label} options={options} value={access[key]} onChange={onChange} />;
  }

  return (
    <Fold
      icon="lock-closed-outline"
      title="Permissions"
      summary={`${allowed.length} of ${PERMISSIONS.length} allowed`}
    >
      {PERMISSIONS.map(({ permission, name }) => choice(permission, name, GRANTS))}
      {choice('preciseLocation', 'Accuracy', { Precise: true, Approximate: false })}
      {choice('locationServices', 'Location services', { On: true, Off: false })}
      <RememberedChoice
        name="promptAnswer"
        label="When the app asks"
        options={{ Allow: 'granted', Deny: 'blocked' }}
      />
    </Fold>
  );
}
