import { Content, Description, Overlay, Portal, Root, Title } from '@radix-ui/react-dialog';
import { useState, type ReactElement, type ReactNode } from 'react';
import styles from './Dialog.module.css';
import { Stack } from './Layout';

export interface DialogProps {
  title: string;
  description: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open while it is mounted. A stray click outside does not close it, so nothing typed is lost. */
export function Dialog({ title, description, onClose, children }: DialogProps): ReactElement {
  const [opener] = useState(document.activeElement);

  function focusOpener(): void {
    if (opener instanceof HTMLElement) opener.focus();
  }

  return (
    <Root open onOpenChange={onClose}>
      <Portal>
        <Overlay className={styles.scrim}>
          <Content
            className={styles.dialog}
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
