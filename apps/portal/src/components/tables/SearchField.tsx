import { LIMITS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IoSearch } from 'react-icons/io5';
import { Field } from '../../forms/Field';

interface Props {
  /** What can be searched for, as in "Name or chart number". */
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ placeholder, value, onChange }: Props): ReactElement {
  return (
    <Field label={`Search by ${placeholder.toLowerCase()}`} hideLabel>
      {(input) => (
        <>
          <IoSearch aria-hidden />
          <input
            {...input}
            type="search"
            placeholder={placeholder}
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
