import type { ReactElement } from 'react';
import {
  Column,
  Hero,
  Hint,
  IconCircle,
  Inline,
  Text,
  useIconsFit,
  type IconName,
} from '../../components';

interface FormIntroProps {
  icon: IconName;
  title: string;
  /** It stands out, since this is where a typo in it gets noticed. */
  email?: string;
  message: string;
}

/** Heads a form about signing in. */
export function FormIntro({ icon, title, email, message }: FormIntroProps): ReactElement {
  const iconFits = useIconsFit();
  return (
    <Hero>
      <Inline gap="md">
        {iconFits && <IconCircle icon={icon} tone="action" />}
        <Column fill>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {email !== undefined && <Text maxFontSizeMultiplier={1.75}>{email}</Text>}
        </Column>
      </Inline>
      <Hint>{message}</Hint>
    </Hero>
  );
}
