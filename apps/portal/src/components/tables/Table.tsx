import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import styles from './Table.module.css';
import { GroupLabel } from '../layout/Text';

interface Props {
  label: string;
  columns: string[];
  /** Each row ends with an `ActionsCell`. */
  hasActions?: boolean;
  children: ReactNode;
}

export function Table({ label, columns, hasActions, children }: Props): ReactElement {
  return (
    <div className={styles.frame}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column} scope="col">
                <GroupLabel>{column}</GroupLabel>
              </th>
            ))}
            {hasActions && (
              <th scope="col">
                <span className="visually-hidden">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

export function RowLink(props: { to: string; children: string }): ReactElement {
  return <Link className={styles.rowLink} {...props} />;
}

export function ActionsCell({ children }: { children: ReactNode }): ReactElement {
  return (
    <td className={styles.actions}>
      <div>{children}</div>
    </td>
  );
}
