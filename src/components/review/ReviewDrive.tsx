import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useLeave } from '../../hooks/useLeave';
import { useOverlays } from '../../hooks/useOverlays';
import { useRemoval } from '../../hooks/useRemoval';
import { useSubmit } from '../../hooks/useSubmit';
import type { TrackPoint } from '../../lib/conditions/geo';
import { saveParts, saveSession } from '../../lib/logbook/saving';
import { firstTrimOf, UNTRIMMED, type Trim } from '../../lib/logbook/selection';
import type { RemovalReason, Session } from '../../lib/logbook/types';
import { DAYS_KEPT_AFTER_REMOVAL } from '../../lib/logbook/upkeep';
import { DOUBT_WORDS } from '../../utils/driveSentences';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { PageHeader } from '../common/ScreenHeader';
import { DetailsFields, detailsSchema, useDetailsOf } from '../drive/DetailsFields';
import { DriveSummary } from '../drive/DriveSummary';
import { useCountedTime } from '../drive/useCountedTime';
import { ReviewActions } from './ReviewActions';
import { TrimPanel } from './TrimPanel';
import { useSelection } from './useSelection';

const schema = v.object({ ...detailsSchema.entries, times: v.custom<Trim | null>(() => true) });

const DISCARD = {
  title: 'Discard this drive?',
  body: `It won’t count. You can restore it from Recently removed for ${DAYS_KEPT_AFTER_REMOVAL} days.`,
  yes: 'Discard drive',
  destructive: true,
};

export function ReviewDrive({ session, track }: { session: Session; track: TrackPoint[] }): ReactNode {
  const { id } = session;
  const { confirm } = useOverlays();
  const removal = useRemoval();
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { ...useDetailsOf(session, true), times: firstTrimOf(session) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'times' });
  const refusal = fieldState.error?.message;
  const trim = field.value ?? (refusal ? UNTRIMMED : null);
  const selection = useSelection(session, track, trim);
  const question = selection.question && DOUBT_WORDS[selection.question];
  const lesson = useWatch({ control: form.control, name: 'lesson' });
  const countedTime = useCountedTime({ id, parts: selection.parts, lesson });
  const leave = useLeave(form.formState.isDirty);
  // A drive that went on and ended again keeps its notes, but has new legs.
  const { setValue } = form;
  useEffect(() => setValue('times', firstTrimOf(session)), [setValue, session]);

  const save = useSubmit(form, {
    command: ({ times, ...details }) =>
      selection.whole
        ? saveSession(id, details)
        : saveParts(id, selection.chosen, { ...details, times: times?.times }),
    // On a small phone, Save can be pressed before `countedTime` is scrolled into view.
    toast: countedTime ? `Drive saved\n${countedTime.title}` : 'Drive saved',
    onDone: leave,
  });

  async function remove(reason: RemovalReason): Promise<void> {
    if (await removal.remove([id], reason)) leave();
  }

  async function discard(): Promise<void> {
    if (await confirm(DISCARD)) await remove('discarded');
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <PageHeader
            title="Review Drive"
            closes
            action={<Button kind="quietDanger" label="Discard" onPress={discard} />}
          />
        }
        footer={
          <ReviewActions trimmed={trim !== null} selection={selection} onSave={save} onRemove={remove} />
        }
      >
        {question && (
          <Banner
            tone="accent"
            icon="help-circle-outline"
            title={question.question}
            detail={question.reason}
          />
        )}
        <DriveSummary
          span={selection.extent}
          figures={selection.figures}
          route={{ session, track, counted: selection.parts }}
        >
          <Button
            kind="secondary"
            small
            icon={trim ? 'arrow-undo-outline' : 'cut-outline'}
            label={trim ? 'I drove all of this' : 'I drove part of this'}
            onPress={() => field.onChange(trim ? null : UNTRIMMED)}
          />
        </DriveSummary>
        {trim && (
          <TrimPanel
            session={session}
            track={track}
            selection={selection}
            trim={trim}
            onChange={field.onChange}
            error={selection.problem ?? refusal}
          />
        )}
        <DetailsFields countedTime={countedTime} />
      </Screen>
    </FormProvider>
  );
}
