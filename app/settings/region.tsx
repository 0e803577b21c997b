import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from '../../src/components/common/Text';
import { TargetFields } from '../../src/components/requirement/TargetFields';
import { targetSchema, targetValuesOf } from '../../src/components/requirement/targetForm';
import { FormPage } from '../../src/components/settings/FormPage';
import { useRecountQuestion } from '../../src/components/settings/useRecountQuestion';
import { useRequirement, useSettings } from '../../src/hooks/useLogbook';
import type { Command } from '../../src/lib/app/command';
import { chooseRequirementSet, suggestedNight } from '../../src/lib/logbook/settings';
import type { RequirementSet } from '../../src/lib/logbook/types';

export default function RegionScreen(): ReactNode {
  const settings = useSettings();
  const askToRecount = useRecountQuestion();
  const form = useForm({
    resolver: standardSchemaResolver(targetSchema),
    defaultValues: targetValuesOf(useRequirement()),
  });

  async function choose(requirementSet: RequirementSet): Promise<Command> {
    const night = suggestedNight({ settings, requirementSet });
    const recount = night && (await askToRecount(night, 'Keep night as it is'));
    return chooseRequirementSet(requirementSet, recount ? night : null);
  }

  return (
    <FormPage title="Change requirement" form={form} command={choose}>
      <Text color="secondary">Your drives stay as they are.</Text>
      <TargetFields />
    </FormPage>
  );
}
