import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import type { ReactElement } from 'react';
import { COPIES_HINT, TemplatePage } from '../templates/TemplatePage';
import { ActionPlanEditor } from './ActionPlanEditor';

const NEW_PLAN = { ...STANDARD_ACTION_PLAN, name: '' };

export function ActionPlanPage(): ReactElement {
  return (
    <TemplatePage path="action-plans" noun="action plan">
      {({ content, version, save }) => (
        <ActionPlanEditor
          plan={content ?? NEW_PLAN}
          version={version}
          hint={COPIES_HINT}
          onSave={save}
        />
      )}
    </TemplatePage>
  );
}
