import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { DialogHost } from './DialogHost';
import './preview.css';

const pendingServices = createPreviewServices(new URLSearchParams(location.search));

function Preview(): ReactElement {
  const services = use(pendingServices);
  return (
    <>
      <App services={services} />
      <DialogHost dialogs={services.dialogs} />
    </>
  );
}

registerRootComponent(Preview);
