import { createStores } from '../../src/stores/createStores';
import { EditedTalk } from '../../src/stores/editor/EditedTalk';
import { createTestServices } from './createTestServices';

const openStores = [];

afterEach(() => {
  openStores.splice(0).forEach((stores) => stores.dispose());
});

/** Stores `talk` on a simulated Pro phone, and returns the dependencies of the editor stores. */
export async function createEditedTalk(talk) {
  const services = await createTestServices({ tier: 'pro', talks: [talk] });
  const stores = await createStores(services);
  openStores.push(stores);
  return {
    editedTalk: new EditedTalk(stores.talkStore, talk),
    entitlementStore: stores.entitlementStore,
    createId: services.createId,
  };
}
