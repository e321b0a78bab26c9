import { App } from '@/App';
import { registerRootComponent } from 'expo';

import { devServices } from './devServices';
import { DevPanel } from './panel/DevPanel';

function DevApp() {
  return (
    <>
      <App services={devServices} />
      <DevPanel />
    </>
  );
}

registerRootComponent(DevApp);
