import { expect } from '@playwright/test';
import type { SimulatorPage } from '../simulatorPage';
import { dateOf, timeOf, type Calendar } from './calendar';
import { roundTrip, type Details, type Drive, type Trip } from './plan';
import { receiverAt, type Place } from './receiver';

/** What a learner does with the phone, over and over. */
export class Learner {
  private readonly record;
  private readonly supervisors = new Set<string>();

  constructor(
    private readonly sim: SimulatorPage,
    private readonly calendar: Calendar,
    home: Place,
  ) {
    this.record = receiverAt(home, calendar);
  }

  /** Switches on a new phone. Its clock moves only with the story, so a slow machine changes no figure. */
  async unbox(at: string) {
    await this.sim.set('Playback', 'Speed', '50000×');
    await this.sim.set('Clock', 'Between drives', 'Stands still');
    await this.sim.moveClockTo(at);
  }

  /** Leaves the phone lying for a while, so that it finds out where it is. */
  stayIn(at: string) {
    return this.travel({ at, route: roundTrip() });
  }

  /** With the app closed and the phone in a pocket. */
  async travel(...trips: Trip[]) {
    await this.sim.moveClockTo(trips[0].at);
    await this.sim.playFile('trips.json', this.record(trips));
  }

  /** Drives, taps the notification, and saves. */
  async driveAndReview(drive: Drive & Trip) {
    await this.travel(drive);
    await this.sim.tap(/^Notification: Drive finished/);
    await this.save(drive);
  }

  /** Presses Start Drive or asks the assistant, and presses Stop so many minutes later. */
  async startAndStop({ at, loggedBy }: Drive, minutes: number) {
    const { sim } = this;
    await sim.moveClockTo(at);
    await (loggedBy === 'voice' ? sim.set('Voice', 'Say', 'Log driving') : sim.tap('Start Drive'));
    await expect(sim.button('Stop')).toBeVisible();
    await sim.moveClockTo(this.calendar.after(at, minutes));
    await sim.tap('Stop');
  }

  async typeIn(drive: Drive) {
    const { sim } = this;
    await sim.openTab('Sessions');
    await sim.tap('Add a drive');
    await sim.pick('Date', dateOf(drive.at));
    await sim.pick('Start', timeOf(drive.at));
    await this.setEnd(drive);
    await this.save(drive);
    await sim.openTab('Home');
  }

  setEnd({ at, minutes }: Drive) {
    return this.sim.pick('End', timeOf(this.calendar.after(at, minutes)));
  }

  /** Fills in the open form, and saves it. */
  async save({ supervisor, lesson, notes }: Details, button = 'Save') {
    const { sim } = this;
    await this.name(supervisor);
    if (lesson) await sim.app.getByRole('checkbox', { name: 'A lesson with an instructor' }).click();
    if (notes) await sim.type('Notes', notes);
    await sim.tap(button);
    await expect(sim.button(button)).toBeHidden();
  }

  /** Leaves a name that is already chosen, taps a known one, and types a new one. */
  async name(supervisor: string) {
    const chip = (name: string) => this.sim.app.getByRole('radio', { name, exact: true });
    if (this.supervisors.has(supervisor)) return chip(supervisor).check();
    if (this.supervisors.size > 0) await chip('Someone else').click();
    await this.sim.type('Supervisor’s name', supervisor);
    this.supervisors.add(supervisor);
  }

  /** Gives the same answer to so many unchecked drives, from the top of their list. */
  async answerEach(answer: string, count: number) {
    const rows = this.sim.button(/, Unchecked$/);
    for (let left = count; left > 0; left--) {
      const row = this.sim.button((await rows.first().getAttribute('aria-label'))!);
      await row.locator('..').getByRole('button', { name: answer }).click();
      await expect(row).toBeHidden();
    }
  }
}
