import { addHours } from 'date-fns/addHours';

import { DEFAULT_NOW } from '@/test/support/nodeServices';

import { buildJournalFile, type Seed } from '../support/journalFile';
import { BasePage } from './BasePage';
import { EditorPage } from './EditorPage';
import { EntriesPage } from './EntriesPage';
import { MonthPage } from './MonthPage';
import { ReflectionPage } from './ReflectionPage';
import { SettingsPage } from './SettingsPage';
import { SetupPage } from './SetupPage';
import { StatsPage } from './StatsPage';
import { WizardPage } from './WizardPage';

/** `now` is in UTC, the default time zone of the tests. */
type LaunchOptions = { path?: string; now?: string };

export class App extends BasePage {
  readonly setup = new SetupPage(this.page, this.t);
  readonly wizard = new WizardPage(this.page, this.t);
  readonly month = new MonthPage(this.page, this.t);
  readonly editor = new EditorPage(this.page, this.t);
  readonly entries = new EntriesPage(this.page, this.t);
  readonly stats = new StatsPage(this.page, this.t);
  readonly reflection = new ReflectionPage(this.page, this.t);
  readonly settings = new SettingsPage(this.page, this.t);

  /** Opens the app as on a clean install. */
  async launchApp({ path = '/', now = DEFAULT_NOW }: LaunchOptions = {}): Promise<void> {
    await this.page.clock.install({ time: `${now}Z` });
    await this.page.goto(path);
  }

  async launchWithFile(body: Buffer, { path = '/', now }: LaunchOptions = {}): Promise<void> {
    await this.page.route('/fixture.db', (route) => route.fulfill({ body }));
    await this.launchApp({ path: `${path}?fixture`, now });
  }

  /** Opens a EUR journal that has completed Setup and holds what `seed` writes. */
  async launchWithJournal(seed?: Seed, options: LaunchOptions = {}): Promise<void> {
    await this.launchWithFile(await buildJournalFile(seed, options.now), options);
  }

  /** Stops the page's timers an hour after the default launch time, so that no toast expires. */
  async pauseClock(): Promise<void> {
    await this.page.clock.pauseAt(addHours(`${DEFAULT_NOW}Z`, 1));
  }

  /** Jumps to `now`, in UTC, and fires the timers that fall due on the way. */
  async advanceClockTo(now: string): Promise<void> {
    await this.page.clock.pauseAt(`${now}Z`);
    await this.page.clock.resume();
  }

  async openTab(name: 'month' | 'entries' | 'stats' | 'settings'): Promise<void> {
    await this.getControl('tab', this.t(`tabs.${name}`)).click();
  }
}
