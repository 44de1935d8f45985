import { BasePage } from './BasePage';

type ExpenseFields = { amount: string; category: string; note?: string; date?: string };

export class EditorPage extends BasePage {
  readonly amount = this.getField(this.t('common.amount'));
  readonly note = this.getField(this.t('common.note'));
  readonly date = this.getPicker(this.t('common.date'));
  readonly errors = this.page.getByRole('alert');
  readonly suggestions = this.getControl('group', this.t('entry.recent')).getByRole('button');

  openEditor = () => this.pressButton(this.t('entry.add'));
  pressSave = () => this.pressButton(this.t('common.save'));

  async fillExpense({ amount, category, note, date }: ExpenseFields): Promise<void> {
    await this.amount.fill(amount);
    await this.selectOption(this.t(`categories.${category}`));
    if (note) await this.note.fill(note);
    if (date) await this.date.fill(date);
  }

  async addExpense(fields: ExpenseFields): Promise<void> {
    await this.openEditor();
    await this.fillExpense(fields);
    await this.saveAndClose();
  }

  async saveAndClose(): Promise<void> {
    await this.pressSave();
    await this.amount.waitFor({ state: 'detached' });
    // The URL changes after the screen does, and a reload in between would reopen the editor.
    await this.page.waitForURL(({ pathname }) => !pathname.startsWith('/entry/'));
  }
}
