import { BLOCK_TITLES, type DoseBlock } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { BLOCK_LOOKS, blockMessage } from './block-words';
import { BlockActions } from './BlockActions';

interface BlockBannerProps {
  block: DoseBlock;
  /** In place of the buttons that can end the block. */
  children?: ReactNode;
}

/** Says why there is no dose now, until when, and what to do next. */
export function BlockBanner({ block, children }: BlockBannerProps): ReactElement {
  const message = blockMessage(block, useFormats(), useNow());
  return (
    <Banner large {...BLOCK_LOOKS[block.kind]} title={BLOCK_TITLES[block.kind]} message={message}>
      {children ?? <BlockActions block={block} />}
    </Banner>
  );
}
