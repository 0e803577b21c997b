import { expect, type Locator, type Page } from '@playwright/test';

interface Setup {
  /** A region's name, as the list shows it. Without one, the target is custom. */
  region?: string;
  hours?: number;
  name?: string;
}

/** The simulator's page, worked as a person would work it. */
export class SimulatorPage {
  /** The phone's screen. */
  readonly app: Locator;
  readonly panel: Locator;
  readonly notifications: Locator;
  /** Home's big ring. Its name reads "Total: 0.3 of 50 hours". */
  readonly ring: Locator;
  /** The time in the status bar. */
  readonly clock: Locator;

  constructor(readonly page: Page) {
    this.app = page.getByRole('main', { name: 'Phone' });
    this.panel = page.getByRole('complementary', { name: 'Simulator' });
    this.notifications = this.panelButton(/^Notification:/);
    this.ring = this.button(/^Total:/);
    this.clock = this.app.getByRole('timer').first();
  }

  /** A button on the phone. */
  button(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  openTab(name: string) {
    return this.app.getByRole('tab', { name }).click();
  }

  type(label: string, text: string) {
    return this.app.getByLabel(label).and(this.app.locator('input:visible, textarea:visible')).fill(text);
  }

  async swipeAway(row: Locator) {
    const { mouse } = this.page;
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await mouse.move(x + width - 20, y + height / 2);
    await mouse.down();
    await mouse.move(x + 40, y + height / 2, { steps: 12 });
    await mouse.up();
  }

  /** Asks for every permission on the way. */
  async onboard({ region, hours = 50, name }: Setup = {}) {
    if (region) {
      await this.type('Search regions', region);
      await this.tap(new RegExp(`^${region},`));
    } else {
      await this.app.getByRole('radio', { name: 'Custom' }).click();
      await this.type('Total hours', String(hours));
    }
    await this.tap('Continue');
    await this.reachStep(2);
    if (name) await this.type('name', name);
    await this.tap('Continue');
    await this.answerPrompts();
  }

  /** Goes on from one permission's explanation. The panel says how the prompt is answered. */
  async answerPrompt() {
    await this.reachStep(3);
    const heading = this.app.getByRole('heading');
    const permission = await heading.innerText();
    await this.tap('Continue');
    await expect(heading).not.toHaveText(permission);
  }

  /** Goes through the permissions that end onboarding or a restore. */
  async answerPrompts() {
    await this.reachStep(3);
    while (await this.button('Finish').isHidden()) await this.answerPrompt();
    await this.tap('Finish');
    await expect(this.app.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  /** Sets a date field to "2027-03-01" or a time field to "19:05". */
  async pick(field: string, value: string) {
    await this.tap(new RegExp(`^${field},`));
    await this.app.getByRole('dialog').locator('input').fill(value);
    await this.tap('Done');
  }

  /** From the Sessions tab, types in a drive and presses Save. */
  async typeInDrive(date: string, start: string, end: string) {
    await this.tap('Add a drive');
    await this.pick('Date', date);
    await this.pick('Start', start);
    await this.pick('End', end);
    await this.tap('Save');
  }

  /** Presses one of the panel's folded controls: `set('Permissions', 'Location', 'Denied')`. */
  async set(fold: string, group: string, option: string) {
    await this.unfold(fold);
    await this.panel
      .getByRole('group', { name: group, exact: true })
      .getByLabel(option, { exact: true })
      .click();
  }

  async unfold(fold: string) {
    const heading = this.panelButton(fold);
    if ((await heading.getAttribute('aria-expanded')) !== 'true') await heading.click();
  }

  panelButton(name: string | RegExp) {
    return this.panel.getByRole('button', { name, exact: true });
  }

  /** Plays a scripted drive to its end. That closes the app, unless Playback says that it stays open. */
  async play(drive: string) {
    await this.panelButton(new RegExp(`^${drive},`)).click();
    await this.jobDone();
  }

  async openFile(name: string, content: string) {
    const choosing = this.page.waitForEvent('filechooser');
    await this.panelButton('Open a GPX or trace file').click();
    await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  /** Plays a file to its end. A short one can be over before its Cancel button is seen, but it moves the clock. */
  async playFile(name: string, content: string) {
    const before = await this.panelButton('Clock').textContent();
    await this.openFile(name, content);
    await expect(this.panelButton('Clock')).not.toHaveText(before!);
    await this.jobDone();
  }

  /** The newest, as the panel lists it. */
  tapNotification() {
    return this.notifications.first().click();
  }

  moveClock(by: '10 minutes' | '1 hour' | '1 day' | '1 week') {
    return this.set('Clock', 'Move on by', by);
  }

  /** To a local time such as "2027-03-06T09:00". */
  async moveClockTo(time: string) {
    await this.unfold('Clock');
    const field = this.panel.getByLabel('Or to a date');
    await field.fill(time);
    await field.press('Enter');
    await expect(field).toBeEmpty();
  }

  /** Sets the app up for New South Wales first, if it is not set up. */
  async loadSample(count: 90 | 300 | 3000 = 90) {
    await this.set('Sample logbook', 'Add', `${count.toLocaleString('en')} drives`);
    await this.jobDone();
  }

  async startOver() {
    await this.unfold('Start over');
    await Promise.all([this.page.waitForEvent('load'), this.panelButton('Erase and start over').click()]);
  }

  private reachStep(step: number) {
    return expect(this.app.getByRole('img', { name: `Step ${step} of 3` })).toBeVisible();
  }

  /** Waits for as long as the test has. */
  private jobDone() {
    return expect(this.panelButton('Cancel')).toBeHidden({ timeout: 0 });
  }
}
