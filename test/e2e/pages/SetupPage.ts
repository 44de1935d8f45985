import { BasePage } from './BasePage';

export class SetupPage extends BasePage {
  readonly search = this.getField(this.t('currency.search'));

  async completeSetup(currencyCode: string): Promise<void> {
    await this.search.fill(currencyCode);
    await this.selectOption(new RegExp(currencyCode));
    await this.pressButton(this.t('common.continue'));
  }
}
