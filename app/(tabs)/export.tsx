import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { Note } from '../../src/components/common/Note';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/ScreenHeader';
import { ExportSummary } from '../../src/components/export/ExportSummary';
import { FormatFields } from '../../src/components/export/FormatFields';
import { JobProblem, JobProgress } from '../../src/components/export/JobStatus';
import { LooseEnds } from '../../src/components/export/LooseEnds';
import { RangeFields } from '../../src/components/export/RangeFields';
import { useJob } from '../../src/components/export/useJob';
import { useApp } from '../../src/hooks/useApp';
import { useLogbook, useRequirement } from '../../src/hooks/useLogbook';
import { useToday } from '../../src/hooks/useSnapshot';
import { exportFile, type ExportChoices } from '../../src/lib/export/exportFile';
import { extractOf, type Extract } from '../../src/lib/export/extract';
import { daysOf, type RangeChoice } from '../../src/lib/export/ranges';
import { NOT_MADE, shareFile } from '../../src/lib/export/shareFile';
import { ownFormSentence } from '../../src/utils/requirementSentences';

export default function ExportScreen(): ReactNode {
  const { device } = useApp();
  const logbook = useLogbook();
  const today = useToday();
  const ownForm = ownFormSentence(useRequirement().preset);
  const job = useJob();
  const [dates, setDates] = useState<RangeChoice>('all');
  const [choices, setChoices] = useState<ExportChoices>({ format: 'pdf', withNotes: false });
  const range = useMemo(() => daysOf(dates, today), [dates, today]);
  const extract = useMemo(() => extractOf(logbook, range), [logbook, range]);
  const format = choices.format.toUpperCase();

  const share = (chosen: Extract): Promise<void> =>
    job.start(async (onProgress) => {
      const file = await exportFile(chosen, { ...choices, locale: device.locale(), today }, onProgress);
      await shareFile(device.files, file);
    }, NOT_MADE);

  const footer = extract && (
    <>
      <JobProgress job={job} label={`Making the ${format}`} />
      <Button
        icon="share-outline"
        label={`Export ${format}`}
        busy={job.busy}
        onPress={() => share(extract)}
      />
    </>
  );

  return (
    <Screen inTabs footer={footer}>
      <TabHeader title="Export" />
      <JobProblem job={job} />
      <LooseEnds range={range} />
      <RangeFields choice={dates} onChange={setDates} />
      <FormatFields choices={choices} onChange={setChoices} />
      <ExportSummary extract={extract} format={choices.format} allDates={dates === 'all'} />
      {ownForm !== null && <Note>{ownForm}</Note>}
    </Screen>
  );
}
