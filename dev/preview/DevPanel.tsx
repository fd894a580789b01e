import { useEffect, useReducer, type ReactElement } from 'react';
import { ClockControls } from './ClockControls';
import { NotificationBanner, NotificationLists } from './Notifications';
import { PhoneControls } from './PhoneControls';
import type { Preview } from './preview';
import type { PreviewSettings } from './settings';
import './dev-panel.css';

const REDRAW_MS = 250;

export function DevPanel({ preview }: { preview: Preview }): ReactElement {
  const { clock, notifier, dialer } = preview.standIns;
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);

  function change(changed: Partial<PreviewSettings>): void {
    preview.change(changed);
    redraw();
  }

  return (
    <aside aria-label="Dev tools" className="dev-tools">
      <NotificationBanner notifier={notifier} />
      <details className="dev-panel">
        <summary>Dev panel</summary>
        <ClockControls
          now={clock.now()}
          nextNotificationAt={notifier.pending()[0]?.time}
          onMove={(time) => change({ clockOffsetMs: time.getTime() - Date.now() })}
        />
        <PhoneControls settings={preview.settings} onChange={change} />
        {dialer.dialed.length > 0 && <p>Dialed: {dialer.dialed.join(', ')}</p>}
        <NotificationLists notifier={notifier} />
      </details>
    </aside>
  );
}
