import { BasePage } from './BasePage';

const STEP_COUNT = 5;

export class StepPage extends BasePage {
  getStepIndicator(number: number) {
    return this.getControl('progressbar', this.t('common.step', { number, total: STEP_COUNT }));
  }

  /** Presses Next and waits for step `number`. */
  async advanceToStep(number: number): Promise<void> {
    await this.pressNext();
    await this.getStepIndicator(number).waitFor();
  }

  /** Accepts step `number` and every later step as it is. */
  async finishFromStep(number: number): Promise<void> {
    for (let next = number + 1; next <= STEP_COUNT; next += 1) await this.advanceToStep(next);
    await this.pressButton(this.t('common.finish'));
  }
}
