import type { ReactElement } from 'react';

import type { OptionControlProps } from './Option';

export function Segments<Value>({
  label,
  value,
  options,
  onChange,
}: OptionControlProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map((option) => (
          <button
            key={option.label}
            aria-pressed={option.value === value}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}
