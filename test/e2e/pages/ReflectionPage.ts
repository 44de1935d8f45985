import { StepPage } from './StepPage';

export class ReflectionPage extends StepPage {
  readonly actualSaving = this.getField(this.t('reflection.actualSaving'));

  getAnswer(name: 'promiseNote' | 'wentWell' | 'surprised' | 'changeNext') {
    return this.getField(this.t(`reflection.answers.${name}`));
  }

  /** Completes all five steps and stays on the screen that follows them. */
  async completeSteps({ changeNext = '' } = {}): Promise<void> {
    await this.advanceToStep(2);
    await this.advanceToStep(3);
    await this.selectOption(this.t('reflection.outcomes.yes'));
    await this.advanceToStep(4);
    await this.advanceToStep(5);
    await this.getAnswer('changeNext').fill(changeNext);
    await this.finishFromStep(5);
    await this.getText(this.t('reflection.closedTitle')).waitFor();
  }
}
