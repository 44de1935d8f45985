import { expect, type Locator } from '@playwright/test';

import { BasePage } from './BasePage';

export class EntriesPage extends BasePage {
  readonly list = this.getTestId('entry-list');
  readonly rows = this.getTestId('entry-row');
  readonly dayHeaders = this.page.getByRole('heading').and(this.getTestId('day-header'));
  /** A copy of a day header, hidden from screen readers. */
  readonly stickyHeader = this.filterActive(
    this.page.locator('[aria-hidden=true]').getByTestId('day-header'),
  );
  readonly search = this.getField(this.t('entries.search'));
  readonly matchSummary = this.getTestId('match-summary');

  openFilters = () => this.pressButton(new RegExp(`^${this.t('filters.title')}( ·|$)`));
  applyFilters = () => this.pressButton(this.t('filters.apply'));

  getRow(note: string): Locator {
    return this.rows.filter({ has: this.page.getByText(note, { exact: true }) });
  }

  /** Scrolls down until the row with `note` is on screen, and centers it. */
  async scrollToRow(note: string): Promise<void> {
    // A row mounted beyond the viewport may be recycled at any time, so each step is one evaluation.
    const scrollTowardRow = () =>
      this.list.evaluate((list, expectedText) => {
        const { top, bottom } = list.getBoundingClientRect();
        const getTop = (element: Element) => element.getBoundingClientRect().top;
        const texts = [...list.querySelectorAll('[data-testid=entry-row] [dir]')];
        const title = texts.find((text) => text.textContent === expectedText);
        if (title && getTop(title) > top && getTop(title) < bottom) {
          title.scrollIntoView({ block: 'center' });
          return true;
        }
        // Rows mount after the scroll event, so scrolling past a blank screen could skip the row.
        const isRendered = texts.some((text) => getTop(text) > (top + 3 * bottom) / 4);
        if (isRendered) list.scrollTop += list.clientHeight / 2;
        return false;
      }, note);
    await expect.poll(scrollTowardRow, { intervals: [20], timeout: 60_000 }).toBe(true);
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - 120, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }
}
