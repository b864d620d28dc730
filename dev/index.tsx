import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '../App';

import { startPreview } from './startPreview';

const servicesPromise = startPreview();

function PreviewApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
