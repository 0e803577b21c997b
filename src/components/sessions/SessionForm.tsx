import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo, useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useApp } from '../../hooks/useApp';
import { useLeave } from '../../hooks/useLeave';
import { useLogbookAsOpened } from '../../hooks/useLogbook';
import { useRemoval } from '../../hooks/useRemoval';
import { useSubmit } from '../../hooks/useSubmit';
import type { TrackPoint } from '../../lib/conditions/geo';
import { minutesInput } from '../../lib/logbook/inputs';
import { figuresAfterEdit } from '../../lib/logbook/measure';
import { addSession, saveSession } from '../../lib/logbook/saving';
import { readTimes, typedTimesOf, type TypedTimes } from '../../lib/logbook/typedTimes';
import type { Session } from '../../lib/logbook/types';
import type { LocalSpan } from '../../utils/localTime';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { PageHeader } from '../common/ScreenHeader';
import { DetailsFields, detailsSchema, useDetailsOf } from '../drive/DetailsFields';
import { DriveSummary } from '../drive/DriveSummary';
import { useCountedTime } from '../drive/useCountedTime';
import { OverrideFields, overridesOf } from './OverrideFields';
import { SessionMarks } from './SessionMarks';
import { WhenFields } from './WhenFields';

const schema = v.object({
  ...detailsSchema.entries,
  times: v.custom<TypedTimes>(() => true),
  overrides: v.object({ nightMin: minutesInput, highwayMin: minutesInput }),
});

interface Props {
  /** Null for a new entry. */
  session: Session | null;
  /** The times that the form opens with. */
  initial: LocalSpan;
  track: TrackPoint[];
}

/** Session Detail, which is also where a drive is typed in. */
export function SessionForm({ session, initial, track }: Props): ReactNode {
  const { clock } = useApp().device;
  const logbook = useLogbookAsOpened();
  const { remove } = useRemoval();
  const [overrides] = useState(() =>
    overridesOf(session, figuresAfterEdit(session, initial, track, logbook)),
  );
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      ...useDetailsOf(session, !session),
      times: typedTimesOf(initial),
      overrides,
    },
  });
  const { control } = form;
  const leave = useLeave(form.formState.isDirty);
  const save = useSubmit(form, {
    command: (values) => (session ? saveSession(session.id, values) : addSession(values)),
    toast: 'Drive saved',
    onDone: leave,
  });

  const { field: times, fieldState } = useController({ control, name: 'times' });
  const { span, problem, computed, route } = useMemo(() => {
    const { span = initial, problem } = readTimes(times.value, session, clock);
    const route = session && { session, track, counted: [span] };
    return { span, problem, route, computed: figuresAfterEdit(session, span, track, logbook) };
  }, [times.value, session, initial, track, logbook, clock]);
  const reading = v.safeParse(schema.entries.overrides, useWatch({ control, name: 'overrides' }));
  const typed = reading.success ? reading.output : null;
  const nightMin = typed?.nightMin ?? computed.nightMin;
  const figures = { ...computed, nightMin, highwayMin: typed?.highwayMin ?? computed.highwayMin };
  const isValid = !problem && nightMin <= computed.durationMin;
  const parts = useMemo(
    () => (isValid ? [{ ...span, ...computed, nightMin }] : []),
    [isValid, span, computed, nightMin],
  );
  const lesson = useWatch({ control, name: 'lesson' });
  const countedTime = useCountedTime({ id: session?.id, parts, lesson });

  const deleteButton = session && (
    <Button
      kind="quietDanger"
      label="Delete"
      onPress={async () => (await remove([session.id], 'deleted')) && leave()}
    />
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={
          <PageHeader
            title={session ? 'Session Detail' : 'Add a drive'}
            closes={!session}
            action={deleteButton}
          />
        }
        footer={<Button label={session?.unchecked ? 'Confirm and save' : 'Save'} onPress={save} />}
      >
        {session && (
          <DriveSummary span={span} figures={figures} route={route}>
            <SessionMarks session={session} />
          </DriveSummary>
        )}
        <WhenFields
          isNew={!session}
          times={times.value}
          onChange={times.onChange}
          error={fieldState.error?.message ?? problem}
        />
        <DetailsFields countedTime={countedTime} />
        <OverrideFields computed={computed} />
      </Screen>
    </FormProvider>
  );
}
