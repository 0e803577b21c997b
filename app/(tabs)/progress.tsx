import type { ReactNode } from 'react';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/ScreenHeader';
import { UncheckedBanner } from '../../src/components/home/WaitingBanners';
import { GoalBars } from '../../src/components/progress/GoalBars';
import { Celebration, StillToDrive } from '../../src/components/progress/Headline';
import { Reckoning } from '../../src/components/progress/Reckoning';
import { SupervisorHours } from '../../src/components/progress/SupervisorHours';
import { WeeklyBars } from '../../src/components/progress/WeeklyBars';
import { useProgress } from '../../src/hooks/useLogbook';

export default function ProgressScreen(): ReactNode {
  const { goals, totals } = useProgress();
  return (
    <Screen inTabs>
      <TabHeader title="Progress" />
      {goals.leftMin > 0 ? (
        <StillToDrive goals={goals} />
      ) : (
        <>
          <Celebration goals={goals} uncheckedMin={totals.driven.unchecked} />
          <UncheckedBanner minutes={totals.driven.unchecked} />
        </>
      )}
      <WeeklyBars />
      <GoalBars goals={goals} />
      <Reckoning totals={totals} />
      <SupervisorHours />
    </Screen>
  );
}
