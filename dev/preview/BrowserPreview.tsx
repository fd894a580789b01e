import { App } from '@smidgen/mobile/src/shell/App';
import { useState, type ReactElement } from 'react';
import { DevPanel } from './DevPanel';
import { createPreview } from './preview';
import './preview.css';

export function BrowserPreview(): ReactElement {
  // In state, so that Fast Refresh leaves the store and the screens on the same stand-ins.
  const [preview] = useState(createPreview);

  return (
    <>
      <App services={preview.services} />
      {preview.settings.showPanel && <DevPanel preview={preview} />}
    </>
  );
}
