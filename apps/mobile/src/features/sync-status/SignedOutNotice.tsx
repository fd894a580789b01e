import { countOf } from '@smidgen/core';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Banner, ConfirmSheet, Group, Row } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useActions, useSignedOutNotice, type KeptCopy } from '../../store';
import { UNSENT_IS_LOST } from './sync-words';

const REMOVE_COPY = 'Remove this phone’s copy';

/** Above Welcome's form, why the user is there. Below it, whose records are still on the phone. */
export function SignedOutNotice({ children }: { children: ReactNode }): ReactElement {
  const notice = useSignedOutNotice();
  const { listKeptCopies } = useActions();
  const [copies, setCopies] = useState<KeptCopy[]>([]);
  const load = useCallback(() => {
    void listKeptCopies().then((outcome) => setCopies(outcome.ok ? outcome.copies : []));
  }, [listKeptCopies]);
  useEffect(load, [load]);
  const needingSignIn = copies.filter(({ wasForced, unsentCount }) => wasForced || unsentCount > 0);

  return (
    <>
      {notice !== null && <Banner tone="caution" message={notice} />}
      {needingSignIn.map((copy) => (
        <Banner
          key={copy.accountId}
          tone="caution"
          title={copy.wasForced ? 'You’ve been signed out' : 'You signed out'}
          message={signedOutMessage(copy)}
        />
      ))}
      {children}
      {copies.map((copy) => (
        <RemoveCopyRow key={copy.accountId} copy={copy} onRemoved={load} />
      ))}
    </>
  );
}

function signedOutMessage({ email, unsentCount }: KeptCopy): string {
  const unsent = `${countOf(unsentCount, 'change')} ${unsentCount === 1 ? 'hasn’t' : 'haven’t'} been sent.`;
  return [
    'Reminders and missed-dose alerts have stopped on this phone.',
    unsentCount > 0 ? unsent : 'Everything logged here was sent.',
    email ? `Sign in as ${email} to carry on.` : 'Sign in to carry on.',
  ].join(' ');
}

function RemoveCopyRow({
  copy,
  onRemoved,
}: {
  copy: KeptCopy;
  onRemoved: () => void;
}): ReactElement {
  const { accountId, email, unsentCount } = copy;
  const { removeKeptCopy } = useActions();
  const { ask, sheetProps } = useConfirmation(() => removeKeptCopy(accountId), onRemoved);
  const owner = email || 'an earlier sign-in';

  return (
    <>
      <Group>
        <Row
          icon="trash-outline"
          title={REMOVE_COPY}
          subtitle={`Records of ${owner}`}
          onPress={ask}
        />
      </Group>
      <ConfirmSheet
        {...sheetProps}
        title={`${REMOVE_COPY}?`}
        message={`This erases the patients and logs of ${owner} from this phone. It deletes nothing from the account or from other phones.`}
        confirmLabel="Remove the copy"
        destructive
      >
        {unsentCount > 0 && (
          <Banner
            tone="danger"
            title={`${countOf(unsentCount, 'change')} not synced yet`}
            message={UNSENT_IS_LOST}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
