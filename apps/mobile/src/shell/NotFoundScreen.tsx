import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Empty, Screen } from '../components';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <Empty
        picture="signpost"
        title="There’s nothing here"
        message="That link doesn’t lead anywhere in Smidgen."
      >
        <Button label="Go to the start" onPress={() => router.dismissTo('/')} />
      </Empty>
    </Screen>
  );
}
