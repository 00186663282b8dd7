import { createStores } from '../../src/stores/createStores';

const openStores = [];

afterEach(() => {
  openStores.splice(0).forEach((stores) => stores.dispose());
});

/** Creates the app's stores, and disposes of them after the test. */
export async function createTestStores(services) {
  const stores = await createStores(services);
  openStores.push(stores);
  return stores;
}
