import { confirmDoseDay, type Day, type DoseInDoubt } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useQuickSave } from '../../../hooks/use-quick-save';
import { useFormats } from '../../../services/use-formats';
import type { Decide } from '../../../store';

/** Asks on which day a dose was given that the app has moved back. */
export function DoseDayButtons({ doubt }: { doubt: DoseInDoubt }): ReactElement {
  const { dose, originalDay } = doubt;
  const save = useQuickSave();
  const { shortDate, weekday } = useFormats();
  const open = useOpenScreen();

  function dayButton(day: Day): ReactElement {
    const label = `On ${weekday(day)}, ${shortDate(day)}`;
    const confirm: Decide = (chart, context) => confirmDoseDay(chart, day, context);
    return <Button label={label} variant="card" onPress={() => save(confirm)} />;
  }

  return (
    <>
      {dayButton(originalDay)}
      {dose.day === originalDay ? (
        <Button
          label="On an earlier day"
          variant="card"
          onPress={() => open('entries/[entryId]', { entryId: dose.id })}
        />
      ) : (
        dayButton(dose.day)
      )}
    </>
  );
}
