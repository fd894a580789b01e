import { screen, waitFor } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|tab|link|radio|checkbox|switch)$/;

/** An exact name wins. Failing that, the name may be the start of a longer one. */
export function findControl(name: string | RegExp) {
  return waitFor(() => {
    const exact = screen.queryByRole(CONTROL_ROLES, { name });
    return exact ?? screen.getByRole(CONTROL_ROLES, { name: startingWith(name) });
  });
}

function startingWith(name: string | RegExp) {
  if (name instanceof RegExp) return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
