import { useToast } from '../components';
import { useServices } from '../services/context';

/** Opens the dialer. It returns nothing to wait for, so a call button is never busy. */
export function useCall(): (phoneNumber: string) => void {
  const { dialer } = useServices();
  const toast = useToast();

  async function call(phoneNumber: string): Promise<void> {
    if (await dialer.call(phoneNumber)) return;
    toast(`The call didn’t start. Dial ${phoneNumber} on any phone.`, 'problem');
  }

  return (phoneNumber) => void call(phoneNumber);
}
