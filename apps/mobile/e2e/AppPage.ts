import type { FrameLocator, Page } from 'playwright-core';

type Name = string | RegExp;

const SETTLE_OPTIONS = { idleMs: 120, timeoutMs: 1_500 };

/** Runs in the page. Resolves once the document has not changed for `idleMs`. */
function waitForIdleDocument({ idleMs, timeoutMs }) {
  const { promise, resolve } = Promise.withResolvers();
  let idleTimer = setTimeout(resolve, idleMs);
  setTimeout(resolve, timeoutMs);
  const observer = new MutationObserver(() => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(resolve, idleMs);
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  return promise.finally(() => observer.disconnect());
}

/** Operates the app's browser preview as its owner. */
export class AppPage {
  readonly page: Page;
  private readonly root: Page | FrameLocator;
  private scrollTarget?: Name;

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

  /** The page itself polls for `toastText`, so a stall of this process cannot outlast the toast. */
  pressButtonAndWaitForToast(buttonName: Name, toastText: string) {
    return Promise.all([
      this.page.waitForFunction((text) => document.body.textContent.includes(text), toastText),
      this.pressButton(buttonName),
    ]);
  }

  scrollToText(text: Name) {
    this.scrollTarget = text;
    return this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  }

  /** Waits for layout and animations to end, then repeats the last scroll, which a resize moves. */
  async waitUntilSettled() {
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    await this.page.evaluate(waitForIdleDocument, SETTLE_OPTIONS);
    if (this.scrollTarget && (await this.getText(this.scrollTarget).isVisible())) {
      await this.scrollToText(this.scrollTarget);
    }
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
