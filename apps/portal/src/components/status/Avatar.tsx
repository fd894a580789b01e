import type { PatientColor } from '@smidgen/theme';
import type { ReactElement } from 'react';
import styles from './Avatar.module.css';

/** A patient's initial, in their own colour. */
export function Avatar({ name, color }: { name: string; color: PatientColor }): ReactElement {
  const { light, dark } = color;
  const [initial] = name.toUpperCase();
  const colors = {
    color: `light-dark(${light.text}, ${dark.text})`,
    background: `light-dark(${light.fill}, ${dark.fill})`,
  };

  return (
    <span className={styles.avatar} style={colors} aria-hidden>
      {initial}
    </span>
  );
}
