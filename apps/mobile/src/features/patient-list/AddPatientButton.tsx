import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { IconButton, Sheet } from '../../components';
import { FreeMonthOffer, useNeedsFreeMonth } from './FreeMonthOffer';

export function AddPatientButton(): ReactElement {
  const router = useRouter();
  const needsFreeMonth = useNeedsFreeMonth();
  const [offering, setOffering] = useState(false);

  // Both of the offer's buttons open another screen, and the sheet must not come back after it.
  useFocusEffect(useCallback(() => () => setOffering(false), []));

  return (
    <>
      <IconButton
        icon="add"
        label="Add patient"
        onPress={() => (needsFreeMonth ? setOffering(true) : router.navigate('/add-patient'))}
      />
      <Sheet visible={offering} title="One thing first" onClose={() => setOffering(false)}>
        <FreeMonthOffer />
      </Sheet>
    </>
  );
}
