import fs from 'node:fs';

import { BasePage } from './BasePage';

export class SettingsPage extends BasePage {
  readonly reminderSwitch = this.getControl('switch', this.t('reminders.toggle'));
  readonly snapshots = this.getTestId('snapshots').getByRole('button');

  /** A row's accessible name is its title followed by its value, if it has one. */
  openRow = (title: string) => this.pressButton(new RegExp(`^${title}( |$)`));

  async selectRowOption(title: string, optionName: string | RegExp): Promise<void> {
    await this.openRow(title);
    await this.selectOption(optionName);
  }

  async downloadFile(buttonName: string) {
    const pendingDownload = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    const download = await pendingDownload;
    const path = await download.path();
    return { name: download.suggestedFilename(), path, bytes: fs.readFileSync(path) };
  }
}
