import type { Locator } from '@playwright/test';

import { BasePage } from './BasePage';

export class EntriesPage extends BasePage {
  readonly list = this.getTestId('entry-list');
  readonly rows = this.getTestId('entry-row');
  readonly dayHeaders = this.page.getByRole('heading').and(this.getTestId('day-header'));
  readonly search = this.getField(this.t('entries.search'));
  readonly matchSummary = this.getTestId('match-summary');

  openFilters = () => this.pressButton(new RegExp(`^${this.t('filters.title')}( ·|$)`));
  applyFilters = () => this.pressButton(this.t('filters.apply'));

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 120, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }
}
