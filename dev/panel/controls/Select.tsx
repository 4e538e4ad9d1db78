import type { ReactElement } from 'react';

import type { OptionControlProps } from './Option';

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: OptionControlProps<Value>): ReactElement {
  return (
    <label className="row">
      <span>{label}</span>
      <select
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex].value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
