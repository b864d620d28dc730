import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '../../companion/App';

import { startPreview } from './startPreview';

const propsPromise = startPreview();

function PreviewApp() {
  return <App {...use(propsPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
