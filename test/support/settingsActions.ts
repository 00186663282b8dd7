import { renderApp } from './renderApp';
import { pressButton, pressDialogButton } from './userActions';

/** Takes the options of `renderApp`. */
export async function openSettings(options) {
  const services = await renderApp(options);
  await pressButton('Settings');
  return services;
}

/** From Settings, confirms the deletion and closes its completion message. */
export async function deleteAllData(services) {
  await pressButton('Delete all data');
  await pressDialogButton(services, 'Delete all');
  await pressDialogButton(services, 'OK');
}
