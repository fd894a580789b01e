import type { ReactElement } from 'react';

interface Props {
  isMild: boolean;
  /** The centre. */
  x?: number;
  y?: number;
}

/** An SVG shape: an amber ring for a mild reaction, and a red triangle for a worse one. */
export function ReactionMark({ isMild, x = 0, y = 0 }: Props): ReactElement {
  return (
    <g transform={`translate(${x} ${y})`}>
      {isMild ? (
        <circle r={5} fill="var(--card)" stroke="var(--caution)" strokeWidth={2.25} />
      ) : (
        <path d="M0 -8L8 6H-8z" fill="var(--emergency)" stroke="var(--card)" />
      )}
    </g>
  );
}
