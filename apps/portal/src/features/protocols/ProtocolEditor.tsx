import type { Protocol, Step } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { formats } from '../../formats';
import { Editor } from '../../forms/Editor';
import type { Versioned } from '../../forms/use-editor';
import { protocolConcerns } from './protocol-concerns';
import { protocolFormSchema, protocolValues, type ProtocolValues } from './protocol-form';

interface Props {
  latest: Versioned<ProtocolValues>;
  savedSteps: Step[];
  currentStepId?: string;
  onSave: (protocol: Protocol, version: number) => Promise<{ version: number }>;
  children: ReactNode;
}

export function ProtocolEditor({ savedSteps, currentStepId, ...editor }: Props): ReactElement {
  return (
    <Editor
      {...editor}
      schema={protocolFormSchema(formats.decimalMark, savedSteps)}
      toValues={(protocol) => protocolValues(protocol, formats.decimalMark)}
      concernsOf={({ steps }) => protocolConcerns(savedSteps, steps, currentStepId)}
    />
  );
}
