import { LIMITS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoSearch } from 'react-icons/io5';
import { Field } from '../../forms/Field';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  return (
    <Field label="Search by name" hideLabel>
      {(input) => (
        <>
          <IoSearch aria-hidden />
          <input
            {...input}
            type="search"
            placeholder="Search by name"
            autoComplete="off"
            maxLength={LIMITS.nameCharacters}
            value={value}
            onChange={(event) => onChange(event.target.value)}
          />
        </>
      )}
    </Field>
  );
}
