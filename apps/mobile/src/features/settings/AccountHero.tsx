import { TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Column, Hero, Hint, Inline, Logo, Text, useIconsFit } from '../../components';
import { useAccount } from '../../store';

export function AccountHero(): ReactElement {
  const account = useAccount();
  const logoFits = useIconsFit();

  return (
    <Hero>
      <Inline gap="md">
        {logoFits && <Logo size={TARGET.least} />}
        <Column fill>
          <Hint>Signed in as</Hint>
          <Text variant="strong" maxFontSizeMultiplier={1.75}>
            {account?.email}
          </Text>
        </Column>
      </Inline>
    </Hero>
  );
}
