import { Content, Description, Overlay, Portal, Root, Title } from '@radix-ui/react-dialog';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import styles from './Dialog.module.css';
import { Stack } from '../layout/Layout';

export interface DialogProps {
  title: string;
  description: string;
  isWide?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. A click outside never closes it, nor does Escape if changes are unsaved. */
export function Dialog({
  title,
  description,
  isWide,
  hasUnsavedChanges,
  onClose,
  children,
}: DialogProps & { hasUnsavedChanges?: boolean }): ReactElement {
  const [opener] = useState(document.activeElement);

  function focusOpener(): void {
    if (opener instanceof HTMLElement) opener.focus();
  }

  return (
    <Root open onOpenChange={hasUnsavedChanges ? undefined : onClose}>
      <Portal>
        <Overlay className={styles.scrim}>
          <Content
            className={clsx(styles.dialog, isWide && styles.wide)}
            onInteractOutside={(event) => event.preventDefault()}
            onCloseAutoFocus={focusOpener}
          >
            <Stack gap="sm">
              <Title className={styles.title}>{title}</Title>
              <Description className={styles.description}>{description}</Description>
            </Stack>
            {children}
          </Content>
        </Overlay>
      </Portal>
    </Root>
  );
}
