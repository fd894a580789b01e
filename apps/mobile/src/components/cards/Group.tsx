import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Column } from '../basics/Layout';
import { Text } from '../basics/Text';
import { themedStyles } from '../basics/theme';

export function GroupLabel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text role="heading" variant="groupLabel" color="quiet">
      {children}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface GroupProps {
  label?: string;
  children: ReactNode;
}

/** Rows in one card, with a hairline between each two. */
export function Group({ label, children }: GroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Column gap="sm">
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
