import { BasePage } from './BasePage';

type ListName = 'category-shares' | 'tag-shares' | 'category-comparison' | 'tag-comparison';

export class StatsPage extends BasePage {
  readonly periodName = this.getTestId('period-name');
  readonly spent = this.getTestId('stats-spent');
  readonly income = this.getTestId('stats-income');
  readonly saved = this.getTestId('stats-saved');

  getRow(listName: ListName, name: string) {
    return this.getTestId(listName).getByRole('button', { name });
  }

  selectUnit = (unit: 'week' | 'month' | 'year') => this.selectOption(this.t(`periods.${unit}`));
}
