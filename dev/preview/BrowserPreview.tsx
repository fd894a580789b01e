import { App } from '@smidgen/mobile/src/shell/App';
import type { ReactElement } from 'react';
import { DevPanel } from './DevPanel';
import { createPreview } from './preview';
import './preview.css';

const preview = createPreview();

export function BrowserPreview(): ReactElement {
  return (
    <>
      <App services={preview.services} />
      {preview.settings.showPanel && <DevPanel preview={preview} />}
    </>
  );
}
