import { useState, type ReactElement } from 'react';
import { Banner, Chip, Inline } from '../../components';
import { useToastFailure } from '../../hooks/use-toast-failure';
import { useActions } from '../../store';
import { PHONE_NAME_WORDS, PhoneNameSheet } from './PhoneNameSheet';

/** Asked once, when the account has a second phone. Settings → Phones can change the answer. */
export function PhoneNameBanner(): ReactElement {
  const { setPhoneName } = useActions();
  const toastFailure = useToastFailure();
  const [isTyping, setIsTyping] = useState(false);

  const answer = (name: string): Promise<void> => setPhoneName(name).then(toastFailure);

  return (
    <Banner icon="people-outline" {...PHONE_NAME_WORDS}>
      <Inline wrap>
        <Chip role="button" label="Mom" onPress={() => answer('Mom')} />
        <Chip role="button" label="Dad" onPress={() => answer('Dad')} />
        <Chip role="button" label="Other" onPress={() => setIsTyping(true)} />
        <Chip role="button" label="Skip" onPress={() => answer('')} />
      </Inline>
      {isTyping && <PhoneNameSheet onClose={() => setIsTyping(false)} />}
    </Banner>
  );
}
