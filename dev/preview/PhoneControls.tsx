import { SUBSCRIPTION_STATES } from '@smidgen/core';
import type { ReactElement } from 'react';
import type { PreviewSettings } from './settings';

interface Props {
  settings: PreviewSettings;
  onChange: (changed: Partial<PreviewSettings>) => void;
}

export function PhoneControls({ settings, onChange }: Props): ReactElement {
  function chooseSubscription(choice: string): void {
    onChange({ subscription: SUBSCRIPTION_STATES.find((state) => state === choice) ?? null });
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <Checkbox
        label="Offline"
        checked={!settings.online}
        onChange={(offline) => onChange({ online: !offline })}
      />
      <Checkbox
        label="Deny notifications"
        checked={settings.notifications === 'denied'}
        onChange={(denied) => onChange({ notifications: denied ? 'denied' : 'granted' })}
      />
      <Checkbox
        label="Billing fails"
        checked={settings.billingFails}
        onChange={(billingFails) => onChange({ billingFails })}
      />
      <label>
        Subscription state
        <select
          value={settings.subscription ?? ''}
          onChange={(event) => chooseSubscription(event.target.value)}
        >
          <option value="">the server’s</option>
          {SUBSCRIPTION_STATES.map((state) => (
            <option key={state}>{state}</option>
          ))}
        </select>
      </label>
      <button onClick={erasePhone}>Erase this phone</button>
    </fieldset>
  );
}

function erasePhone(): void {
  localStorage.clear();
  location.assign('/');
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={(event) => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
