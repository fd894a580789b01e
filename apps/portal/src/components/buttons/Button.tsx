import { clsx } from 'clsx';
import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { Link, type LinkProps } from 'react-router';
import styles from './Button.module.css';

export type ButtonVariant =
  'main' | 'tinted' | 'outlined' | 'danger' | 'plain' | 'link' | 'iconOnly';

interface Look {
  variant?: ButtonVariant;
  icon?: IconType;
}

const ignoreClick = (event: MouseEvent): void => event.preventDefault();

/** A disabled button stays focusable, so that the keyboard never loses its place. */
export function Button({
  variant = 'tinted',
  icon: Icon,
  disabled,
  onClick,
  children,
  ...rest
}: Look & ComponentProps<'button'>): ReactElement {
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant])}
      aria-disabled={disabled}
      onClick={disabled ? ignoreClick : onClick}
      {...rest}
    >
      {Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconType;
  label: string;
}

export function IconButton({ label, ...rest }: IconButtonProps): ReactElement {
  return <Button variant="iconOnly" aria-label={label} title={label} {...rest} />;
}

export function LinkButton({
  variant = 'tinted',
  icon: Icon,
  children,
  ...rest
}: Look & LinkProps): ReactElement {
  return (
    <Link className={clsx(styles.button, styles[variant])} {...rest}>
      {Icon && <Icon aria-hidden />}
      {children}
    </Link>
  );
}
