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

  constructor(readonly page: Page) {
    this.app = page.getByRole('main', { name: 'Phone' });
    this.panel = page.getByRole('complementary', { name: 'Simulator' });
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
    await expect(this.app.getByRole('img', { name: 'Step 2 of 3' })).toBeVisible();
    if (name) await this.type('name', name);
    await this.tap('Continue');

    const next = this.button(/^(Allow .*|Finish)$/);
    for (let label = ''; label !== 'Finish';) {
      label = await next.innerText();
      await this.tap(label);
      await expect(this.button(label)).toBeHidden();
    }
    await expect(this.app.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  /** Sets a date field to "2027-03-01" or a time field to "19:05". */
  async pick(field: string, value: string) {
    await this.tap(new RegExp(`^${field},`));
    await this.app.getByRole('dialog').locator('input').fill(value);
    await this.tap('Done');
  }
}
