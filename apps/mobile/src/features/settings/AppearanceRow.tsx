import { useState, type ReactElement } from 'react';
import { ChoiceList, Row, Sheet, type Choice } from '../../components';
import { useToastFailure } from '../../hooks/use-toast-failure';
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
  const toastFailure = useToastFailure();
  const [isChoosing, setIsChoosing] = useState(false);

  async function choose(choice: Appearance): Promise<void> {
    setIsChoosing(false);
    toastFailure(await setPreferences({ appearance: choice }));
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
