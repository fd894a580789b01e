import { screen, waitFor } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|tab|link|radio|checkbox|switch)$/;

/** An exact name wins. Failing that, the name may be the start of a longer one. */
export function findControl(name: string | RegExp) {
  return waitFor(() => {
    const exact = screen.queryByRole(CONTROL_ROLES, { name }) ?? androidSwitch(name);
    return exact ?? screen.getByRole(CONTROL_ROLES, { name: startingWith(name) });
  });
}

/** Testing Library finds a native switch by its role on iOS only. */
function androidSwitch(name: string | RegExp) {
  return screen.queryAllByLabelText(name).find(({ type }) => type === 'AndroidSwitch');
}

function startingWith(name: string | RegExp) {
  if (name instanceof RegExp) return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
