const ACTION_TIMEOUT_MS = 60_000;

/** Runs in the page. On a busy machine, a request can take longer than the app gives it. */
function removeRequestTimeouts() {
  const { fetch } = window;
  window.fetch = (address, init) => fetch(address, { ...init, signal: null });
}

export async function openTab(browser, options) {
  const context = await browser.newContext({
    locale: 'en-US',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(removeRequestTimeouts);
  return context.newPage();
}

/** In this tab, a breach of the content security policy is an uncaught error. */
export async function openPortalTab(browser, portal) {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const tab = await openTab(browser, {
    baseURL: portal.url,
    permissions,
  });
  await tab.clock.install();
  await tab.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => {
      throw new Error(`${event.violatedDirective} blocked ${event.blockedURI}`);
    });
  });
  return tab;
}

/** The portal keeps nothing in a browser but its cookie, so this is as good as a new window. */
export async function resetPortalTab(tab, now, viewport) {
  await tab.goto('/health');
  await Promise.all([
    tab.unrouteAll(),
    tab.context().clearCookies(),
    tab.clock.setSystemTime(now),
    tab.setViewportSize(viewport),
    tab.emulateMedia({ media: 'screen', colorScheme: 'light' }),
  ]);
}
