import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Text } from '../../src/components/common/Text';
import {
  EarlierHoursFields,
  earlierHoursOf,
  earlierHoursSchema,
} from '../../src/components/requirement/EarlierHoursFields';
import { FormPage } from '../../src/components/settings/FormPage';
import { useRequirement, useSettings } from '../../src/hooks/useLogbook';
import { useToday } from '../../src/hooks/useSnapshot';
import { bringForward } from '../../src/lib/logbook/settings';

const schema = v.object({ earlier: earlierHoursSchema });

const REMOVAL = {
  label: 'Remove',
  question: {
    title: 'Remove these hours?',
    body: 'They will stop counting. Your drives stay.',
    yes: 'Remove hours',
  },
  command: bringForward(null),
};

export default function BroughtForwardScreen(): ReactNode {
  const { broughtForward } = useSettings();
  const requirement = useRequirement();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { earlier: earlierHoursOf(broughtForward, useToday()) },
  });
  return (
    <FormPage
      title="Brought forward"
      form={form}
      command={({ earlier }) => bringForward(earlier)}
      removal={broughtForward ? REMOVAL : undefined}
    >
      <Text color="secondary">
        Hours from a paper logbook, another app or a course. They count on your ring, and have their own line
        in the PDF.
      </Text>
      <EarlierHoursFields requirement={requirement} />
    </FormPage>
  );
}
