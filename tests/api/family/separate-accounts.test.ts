import { beforeEach, describe, expect, test } from 'vitest';
import { aDose, edited, maya, newPhone, setUpApi, STORAGES, theo } from '../harness';

describe.each(STORAGES)('two accounts, on %s', (storage) => {
  const api = setUpApi(storage);
  const dose = aDose();
  let owner, stranger, ownersRecords;

  beforeEach(async () => {
    owner = await newPhone(api);
    stranger = await newPhone(api);
    await owner.push(maya, dose);
    ownersRecords = await owner.pull();
  });

  test('one cannot read the other’s records', async () => {
    await stranger.push(theo);

    expect((await stranger.pull()).records).toMatchObject([{ record: theo }]);
  });

  test('the other’s patient answers like a missing one', async () => {
    const [others, missing] = await stranger.push(aDose(), aDose({ patientId: theo.data.id }));

    expect(others).toEqual(missing);
    expect(await owner.pull()).toEqual(ownersRecords);
  });

  test('one cannot write over the other’s records by using their ids', async () => {
    await stranger.push(edited(maya, { name: 'Someone' }), edited(dose, { note: 'Changed' }));

    expect(await owner.pull()).toEqual(ownersRecords);
  });

  test('one cannot delete the other’s patient', async () => {
    await stranger.delete(`/patients/${maya.data.id}`).expect(204);

    expect(await owner.pull()).toEqual(ownersRecords);
  });
});
