import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Page objects find controls by role and translated name, so they work in every language. */
export class BasePage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getControl('button', name);
  }

  getField(name: string): Locator {
    return this.getControl('textbox', name);
  }

  /** Excludes the screens that stay mounted behind the current one. */
  filterActive(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([inert] *)'));
  }

  getText(text: string | RegExp): Locator {
    return this.filterActive(this.page.getByText(text, { exact: true }));
  }

  getTestId(testId: string): Locator {
    return this.filterActive(this.page.getByTestId(testId));
  }

  /** A date or time field. */
  getPicker(label: string): Locator {
    return this.filterActive(this.page.getByLabel(label, { exact: true }));
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  get toast(): Locator {
    return this.page.getByTestId('toast');
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string): Promise<void> {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  async toggleCheckbox(name: string | RegExp): Promise<void> {
    await this.getControl('checkbox', name).click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.getControl('radio', name).click();
  }

  async selectMenuItem(name: string): Promise<void> {
    await this.pressButton(this.t('common.more'));
    await this.getControl('menuitem', name).click();
  }

  async pickFile(buttonName: string, name: string, contents: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
  }

  pressNext = () => this.pressButton(this.t('common.next'));
  pressBack = () => this.pressButton(this.t('common.back'));
  pressCancel = () => this.pressButton(this.t('common.cancel'));
  pressClose = () => this.pressButton(this.t('common.close'));
}
