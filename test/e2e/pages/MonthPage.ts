import { BasePage } from './BasePage';

export class MonthPage extends BasePage {
  readonly name = this.getTestId('month-name');
  readonly available = this.getTestId('month-available');
  readonly spent = this.getTestId('month-spent');
  readonly remaining = this.getTestId('month-remaining');
  readonly allowance = this.getTestId('month-allowance');
  readonly banner = this.getTestId('reflection-banner');
  readonly promises = this.getTestId('promises');

  getCategoryCard(category: string) {
    return this.getTestId(`category-${category}`);
  }

  showPreviousMonth = () => this.pressButton(this.t('previousPeriod.month'));
  showNextMonth = () => this.pressButton(this.t('nextPeriod.month'));
}
