import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import { PageHeader } from '../../src/components/common/ScreenHeader';
import { Caveats } from '../../src/components/requirement/Caveats';
import { PresetSource, RuleSwitches } from '../../src/components/requirement/PresetDetails';
import { useRequirement } from '../../src/hooks/useLogbook';
import { targetSentence } from '../../src/utils/requirementSentences';

export default function RequirementScreen(): ReactNode {
  const requirement = useRequirement();
  const { preset, label } = requirement;
  return (
    <Screen
      header={<PageHeader title="Requirement" />}
      footer={
        <Button
          kind="secondary"
          label="Change requirement"
          onPress={() => router.navigate('/settings/region')}
        />
      }
    >
      <Banner
        tone="accent"
        icon="flag-outline"
        title={targetSentence(requirement)}
        detail={preset ? `${label} · ${preset.appliesTo}` : label}
      />
      {preset && (
        <>
          <Caveats preset={preset} />
          <RuleSwitches preset={preset} />
          <PresetSource preset={preset} />
        </>
      )}
    </Screen>
  );
}
