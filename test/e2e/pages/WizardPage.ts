import { StepPage } from './StepPage';

export class WizardPage extends StepPage {
  readonly labels = this.getField(this.t('plan.label'));
  readonly amounts = this.getField(this.t('common.amount'));
  readonly savingsGoal = this.getField(this.t('figures.savingsGoal'));

  async fillLastLine(label: string, amount: string): Promise<void> {
    await this.labels.last().fill(label);
    await this.amounts.last().fill(amount);
  }

  /** Fills steps 1 to 3 and stays on step 3. */
  async fillPlan({ income = '2,000', fixed = '900', goal = '300' } = {}): Promise<void> {
    await this.fillLastLine('Salary', income);
    await this.advanceToStep(2);
    await this.fillLastLine('Rent', fixed);
    await this.advanceToStep(3);
    await this.savingsGoal.fill(goal);
  }
}
