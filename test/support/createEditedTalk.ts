import { EditedTalk } from '../../src/stores/editor/EditedTalk';
import { createTestServices } from './createTestServices';
import { createTestStores } from './createTestStores';

/** Stores `talk` on a simulated Pro phone, and returns the dependencies of the editor stores. */
export async function createEditedTalk(talk) {
  const services = await createTestServices({ tier: 'pro', talks: [talk] });
  const stores = await createTestStores(services);
  return {
    editedTalk: new EditedTalk(stores.talkStore, talk),
    entitlementStore: stores.entitlementStore,
    createId: services.createId,
  };
}
