import { PORTAL_PAGE_SIZE } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Layout';
import { Hint } from '../layout/Text';

interface Props {
  page: number;
  total: number;
  onChange: (page: number) => void;
}

export function Pager({ page, total, onChange }: Props): ReactElement | null {
  const lastPage = Math.max(1, Math.ceil(total / PORTAL_PAGE_SIZE));
  if (lastPage === 1 && page === 1) return null;

  function turnTo(next: number): void {
    onChange(Math.min(next, lastPage));
    window.scrollTo({ top: 0 });
  }

  return (
    <nav aria-label="Pages">
      <Row justify="space-between">
        <Hint>
          Page {page} of {lastPage}
        </Hint>
        <Row>
          <Button disabled={page === 1} onClick={() => turnTo(page - 1)}>
            Previous
          </Button>
          <Button disabled={page >= lastPage} onClick={() => turnTo(page + 1)}>
            Next
          </Button>
        </Row>
      </Row>
    </nav>
  );
}
