import { registerRootComponent } from 'expo';
import { createDeviceServices } from '../../src/adapters/createDeviceServices';
import { App } from '../../src/App';
import { FakePurchaseService } from '../fakes/FakePurchaseService';

const services = { ...createDeviceServices(), purchases: new FakePurchaseService() };

registerRootComponent(() => <App services={services} />);
