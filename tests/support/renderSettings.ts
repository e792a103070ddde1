import { pressButton, pressControl, renderApp } from './renderApp';

/** Renders the app on the Settings tab, then presses each of the rows in `rowNames`. */
export async function renderSettings(rowNames: RegExp[], options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('tab', 'Settings');
  for (const name of rowNames) await pressButton(name);
  return app;
}
