import { phoneLabel, type PhoneList, type SignedInPhone } from '@smidgen/core';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet, Failure, Group, Hint, Loading, Row, Screen, Text } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useSyncStatus, type Outcome } from '../../store';
import { SignOutRow } from '../settings/SignOutRow';
import { PHONE_NAME_WORDS, PhoneNameSheet } from './PhoneNameSheet';
import { syncSummary } from './sync-words';

export function PhonesScreen(): ReactElement {
  const { listPhones } = useActions();
  const [list, setList] = useState<Outcome<PhoneList> | null>(null);
  const load = useCallback(() => listPhones().then(setList), [listPhones]);
  useEffect(() => void load(), [load]);

  return (
    <Screen title="Phones" onRefresh={load}>
      <Group label="This phone">
        <ThisPhoneRow />
        <SignOutRow />
      </Group>
      <OtherPhones list={list} onChange={load} />
    </Screen>
  );
}

function ThisPhoneRow(): ReactElement {
  const status = useSyncStatus();
  const { text } = syncSummary(status, useFormats(), useNow());
  const [isNaming, setIsNaming] = useState(false);

  return (
    <>
      <Row
        icon="phone-portrait-outline"
        title={phoneLabel(status.phoneName ?? '', PHONE_NAME_WORDS.title)}
        subtitle={text}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && <PhoneNameSheet onClose={() => setIsNaming(false)} />}
    </>
  );
}

interface OtherPhonesProps {
  list: Outcome<PhoneList> | null;
  onChange: () => Promise<void>;
}

function OtherPhones({ list, onChange }: OtherPhonesProps): ReactElement {
  if (!list) return <Loading />;
  if (!list.ok) {
    return (
      <Failure title="Can’t list your other phones" message={list.message} onRetry={onChange} />
    );
  }

  const others = list.phones.filter((phone) => !phone.isThisPhone);
  return (
    <>
      {others.length > 0 && (
        <Group label="Other phones">
          {others.map((phone) => (
            <OtherPhoneRow key={phone.id} phone={phone} onSignedOut={() => void onChange()} />
          ))}
        </Group>
      )}
      <Hint align="center">
        To keep the log with another adult, have them sign in to this account on their own phone.
      </Hint>
    </>
  );
}

interface OtherPhoneRowProps {
  phone: SignedInPhone;
  onSignedOut: () => void;
}

function OtherPhoneRow({ phone, onSignedOut }: OtherPhoneRowProps): ReactElement {
  const { id, name, signedInAt, lastSyncAt } = phone;
  const { signOutOtherPhone } = useActions();
  const { ask, sheetProps } = useConfirmation(() => signOutOtherPhone(id), onSignedOut);
  const ago = useFormats().ago(lastSyncAt ?? signedInAt, useNow());

  return (
    <>
      <Row
        icon="phone-portrait-outline"
        title={phoneLabel(name, 'Unnamed phone')}
        subtitle={lastSyncAt ? `Synced ${ago}` : `Signed in ${ago}`}
        trailing={
          <Text variant="label" color="action">
            Sign out
          </Text>
        }
        onPress={ask}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`Sign out ${phoneLabel(name, 'that phone')}?`}
        message="It stops syncing now, and its reminders stop when it next connects. It keeps the records that it has. If it was lost, change your password too."
        confirmLabel="Sign it out"
      />
    </>
  );
}
