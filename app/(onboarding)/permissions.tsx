import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { Text } from '../../src/components/common/Text';
import { useAnswers } from '../../src/components/onboarding/answers';
import { Step } from '../../src/components/onboarding/Step';
import { useAskPermission } from '../../src/hooks/useAskPermission';
import { useCommand } from '../../src/hooks/useCommand';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import type { Permission } from '../../src/lib/device/permissions';
import { finishOnboarding } from '../../src/lib/logbook/settings';
import { PERMISSIONS } from '../../src/utils/trackingSentences';

export default function PermissionsScreen(): ReactNode {
  const { answers } = useAnswers();
  const access = useSnapshot(({ tracking }) => tracking.access);
  const ask = useAskPermission();
  const run = useCommand();
  const [passed, setPassed] = useState<Permission[]>([]);
  if (answers.requirementSet.totalHours === 0) return <Redirect href="/welcome" />;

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
    <Button label="Finish" onPress={() => run(finishOnboarding(answers), { haptic: 'saved' })} />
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
