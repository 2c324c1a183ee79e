import type { FrameLocator, Page } from 'playwright-core';

type Name = string | RegExp;

/** Operates the app's browser preview as its owner. */
export class AppPage {
  readonly page: Page;
  private readonly root: Page | FrameLocator;

  constructor(page: Page, root: Page | FrameLocator = page) {
    this.page = page;
    this.root = root;
  }

  /** With several matches the last one is used, which is the one in an open sheet. */
  pressControl(role, name: Name) {
    return this.root.getByRole(role, { name, exact: true }).last().click();
  }

  pressButton(name: Name) {
    return this.pressControl('button', name);
  }

  pressFirstRow(name: RegExp) {
    return this.root.getByRole('button', { name }).first().click();
  }

  openTab(name: Name) {
    return this.pressControl('tab', name);
  }

  fillField(label: Name, text: string) {
    return this.root.getByLabel(label, { exact: true }).last().fill(text);
  }

  /** Inactive tabs stay in the document, so hidden subtrees are excluded. */
  getText(text: Name) {
    return this.root
      .getByText(text)
      .and(this.root.locator(':visible:not([aria-hidden="true"] *)'))
      .first();
  }

  waitForText(text: Name) {
    return this.getText(text).waitFor();
  }

  scrollToText(text: Name) {
    return this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  /** Presses a button that opens the file picker or the camera, and supplies `file`. */
  async chooseFile(buttonName: Name, file: { name: string; mimeType: string; buffer: Buffer }) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  /**
   * Answers the server requests whose `METHOD /path` matches: with a transport error code, with a
   * `{status, body}` response, or never (`pending`).
   */
  interceptRequests(
    pattern: RegExp,
    outcome:
      'pending' | 'timeout' | 'unreachable' | 'pin_mismatch' | { status: number; body: object },
  ) {
    return this.page.route('**/bridge/requests', async (route) => {
      const { method, url } = route.request().postDataJSON();
      if (!pattern.test(`${method} ${new URL(url).pathname}`)) return route.fallback();
      if (outcome === 'pending') return;
      const json =
        typeof outcome === 'string'
          ? { errorCode: outcome }
          : { status: outcome.status, body: JSON.stringify(outcome.body) };
      await route.fulfill({ json });
    });
  }
}
