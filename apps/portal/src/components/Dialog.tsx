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

/** Open while it is mounted. A click outside never closes it, nor does Escape over typed work. */
export function Dialog({
  title,
  description,
  hasTypedWork,
  onClose,
  children,
}: DialogProps & { hasTypedWork?: boolean }): ReactElement {
  const [opener] = useState(document.activeElement);

  function focusOpener(): void {
    if (opener instanceof HTMLElement) opener.focus();
  }

  return (
    <Root open onOpenChange={hasTypedWork ? undefined : onClose}>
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
