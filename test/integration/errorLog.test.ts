import { format } from 'node:util';
import { logErrorToConsole } from '../../src/adapters/logErrorToConsole';
import { createRunSetup } from '../../src/domain/run/RunSetup';
import { createStores } from '../../src/stores/createStores';
import { buildTalk } from '../support/builders';
import { createTestServices } from '../support/createTestServices';

test('logs a failed write without the content of the talk', async () => {
  const loggedLines = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => loggedLines.push(format(...parts)));
  const services = await createTestServices();
  const stores = await createStores({ ...services, logError: logErrorToConsole });
  services.sqlDriver.shouldFail = () => true;

  stores.runStore.prepareRun(createRunSetup({ talk: buildTalk({ title: 'Confidential' }) }));
  stores.runStore.startRun();
  await stores.writeQueue.flushWrites();
  stores.dispose();

  expect(loggedLines[0]).toMatch('Injected failure');
  expect(loggedLines.join()).not.toMatch('Confidential');
});
