import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Launches the app with `options`, and presses the Quick start button for `minutes`. */
export async function startQuickStart(minutes, options) {
  const services = await renderApp(options);
  await pressButton(`Start ${minutes} min`);
  return services;
}
