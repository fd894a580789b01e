import { Content, Item, Portal, Root, Trigger } from '@radix-ui/react-dropdown-menu';
import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronDown } from 'react-icons/io5';
import { Button } from './Button';
import styles from './MenuButton.module.css';

export interface MenuItem {
  label: string;
  icon?: IconType;
  destructive?: boolean;
  onSelect: () => void;
}

export function MenuButton({ label, items }: { label: string; items: MenuItem[] }): ReactElement {
  const selected = useRef<MenuItem | null>(null);

  // It runs once the menu has closed, so that a dialog it opens gives the focus back to the button.
  function runSelected(): void {
    selected.current?.onSelect();
    selected.current = null;
  }

  return (
    <Root modal={false}>
      <Trigger asChild>
        <Button>
          {label}
          <IoChevronDown aria-hidden />
        </Button>
      </Trigger>
      <Portal>
        <Content className={styles.menu} align="end" sideOffset={6} onCloseAutoFocus={runSelected}>
          {items.map((item) => (
            <Item
              key={item.label}
              className={clsx(styles.item, item.destructive && styles.destructive)}
              onSelect={() => (selected.current = item)}
            >
              {item.icon && <item.icon aria-hidden />}
              {item.label}
            </Item>
          ))}
        </Content>
      </Portal>
    </Root>
  );
}
