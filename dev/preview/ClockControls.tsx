import { add, format, isValid, parseISO, type Duration } from 'date-fns';
import type { ReactElement } from 'react';
import { INPUT_FORMATS } from '../stand-ins/BrowserDateTimePicker';

const JUMPS: Record<string, Duration> = {
  '+5 minutes': { minutes: 5 },
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
};

interface Props {
  now: Date;
  nextNotificationAt: Date | undefined;
  onMove: (time: Date) => void;
}

export function ClockControls({ now, nextNotificationAt, onMove }: Props): ReactElement {
  return (
    <fieldset>
      <legend>Clock · {format(now, 'EEEE')}</legend>
      <input
        aria-label="Phone clock"
        type="datetime-local"
        value={format(now, INPUT_FORMATS.datetime)}
        onChange={(event) => {
          const typed = parseISO(event.target.value);
          if (isValid(typed)) onMove(typed);
        }}
      />
      <div className="dev-buttons">
        {Object.entries(JUMPS).map(([label, jump]) => (
          <button key={label} onClick={() => onMove(add(now, jump))}>
            {label}
          </button>
        ))}
        <button
          disabled={!nextNotificationAt}
          onClick={() => nextNotificationAt && onMove(nextNotificationAt)}
        >
          Next notification
        </button>
        <button onClick={() => onMove(new Date())}>Real time</button>
      </div>
    </fieldset>
  );
}
