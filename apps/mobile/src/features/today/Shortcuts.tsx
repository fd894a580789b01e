import type { ReactElement } from 'react';
import { Icon, Text } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { Tile, Tiles } from './Tiles';

const CARE_PAGES = [
  { page: 'medications', label: 'Medications', icon: 'medical-outline' },
  { page: 'action-plan', label: 'Action plan', icon: 'document-text-outline' },
  { page: 'reminders', label: 'Reminders', icon: 'alarm-outline' },
] as const;

export function Shortcuts(): ReactElement {
  const open = useOpenPage();
  return (
    <Tiles>
      {CARE_PAGES.map(({ page, label, icon }) => (
        <Tile key={page} onPress={() => open(page)}>
          <Icon name={icon} color="action" />
          <Text variant="hint" weight={500} align="center">
            {label}
          </Text>
        </Tile>
      ))}
    </Tiles>
  );
}
