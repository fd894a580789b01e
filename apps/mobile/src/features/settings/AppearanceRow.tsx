import { useState, type ReactElement } from 'react';
import { ChoiceList, Row, Sheet, useToast, type Choice } from '../../components';
import { useActions, usePreferences, type Preferences } from '../../store';

type Appearance = Preferences['appearance'];

const APPEARANCES: Choice<Appearance>[] = [
  { value: 'system', label: 'Same as the phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactElement {
  const { appearance } = usePreferences();
  const { setPreferences } = useActions();
  const toast = useToast();
  const [isChoosing, setIsChoosing] = useState(false);

  async function choose(choice: Appearance): Promise<void> {
    setIsChoosing(false);
    const outcome = await setPreferences({ appearance: choice });
    if (!outcome.ok) toast(outcome.message, 'problem');
  }

  return (
    <>
      <Row
        icon="contrast-outline"
        title="Appearance"
        subtitle={APPEARANCES.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet visible={isChoosing} title="Appearance" onClose={() => setIsChoosing(false)}>
        <ChoiceList options={APPEARANCES} value={appearance} onChange={choose} />
      </Sheet>
    </>
  );
}
