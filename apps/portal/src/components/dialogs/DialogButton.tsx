import { useState, type ReactElement, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { Button, IconButton, type ButtonVariant } from '../buttons/Button';

interface Props {
  label: string;
  variant?: ButtonVariant;
  icon?: IconType;
  disabled?: boolean;
  children: (close: () => void) => ReactNode;
}

/** The dialog is mounted afresh each time that the button opens it. */
export function DialogButton({ label, variant, icon, disabled, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);

  return (
    <>
      {variant === 'iconOnly' && icon ? (
        <IconButton label={label} icon={icon} disabled={disabled} onClick={open} />
      ) : (
        <Button variant={variant} icon={icon} disabled={disabled} onClick={open}>
          {label}
        </Button>
      )}
      {isOpen && children(() => setOpen(false))}
    </>
  );
}
