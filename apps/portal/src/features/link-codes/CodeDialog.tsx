import { dayOf, firstName, type IssuedLinkCode } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoCheckmark, IoCopyOutline, IoPrintOutline } from 'react-icons/io5';
import { Brand } from '../../components/art/Brand';
import { Button } from '../../components/buttons/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { Row } from '../../components/layout/Layout';
import { Notice } from '../../components/feedback/Notice';
import { Hint } from '../../components/layout/Text';
import { formats } from '../../formats';
import { useSession } from '../session/session-context';
import { codeText } from './code-text';
import styles from './CodeDialog.module.css';

/** Worded for the family, since it is also the sheet that is printed for them. */
export function CodeDialog({
  linkCode,
  onClose,
}: {
  linkCode: IssuedLinkCode;
  onClose: () => void;
}): ReactElement {
  const { clinic } = useSession();
  const code = codeText(linkCode.code);
  const name = firstName(linkCode.patientName);
  const expiry = new Date(linkCode.expiresAt);
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(code) });

  return (
    <Dialog
      title={`Link code for ${linkCode.patientName}`}
      description={`It works once, until ${formats.longDate(dayOf(expiry))} at ${formats.time(expiry)}.`}
      onClose={onClose}
    >
      <div className={styles.letterhead}>
        <Brand subtitle={clinic.name} />
      </div>
      <p className={styles.code}>{code}</p>
      <ol className={styles.steps}>
        <li>Open Smidgen on your phone and add {name}, with their date of birth.</li>
        <li>Enter this code, and check that the app names {clinic.name}.</li>
        {linkCode.startsPaused && (
          <li>Give no dose at home until we say so. The first one is given at the clinic.</li>
        )}
      </ol>
      <Hint>
        If {name} is already in the app, link from their Plan tab: the history stays. A second
        parent needs no code: they sign in to the same account. Questions? Call {clinic.phone}.
      </Hint>
      {copy.isError && (
        <Notice tone="caution" role="alert">
          The browser didn’t allow copying. Select the code and copy it by hand.
        </Notice>
      )}
      <div className={styles.buttons}>
        <Row justify="end">
          <Button icon={copy.isSuccess ? IoCheckmark : IoCopyOutline} onClick={() => copy.mutate()}>
            {copy.isSuccess ? 'Copied' : 'Copy'}
          </Button>
          <Button icon={IoPrintOutline} onClick={() => window.print()}>
            Print
          </Button>
          <Button variant="main" onClick={onClose}>
            Done
          </Button>
        </Row>
      </div>
    </Dialog>
  );
}
