import type { ReactElement } from 'react';

interface SliderProps {
  readonly label: string;
  readonly value: number;
  readonly minimum: number;
  readonly maximum: number;
  /** Follows the value with no space, such as `°` or ` m`. */
  readonly unit: string;
  readonly onChange: (value: number) => void;
}

export function Slider({
  label,
  value,
  minimum,
  maximum,
  unit,
  onChange,
}: SliderProps): ReactElement {
  return (
    <label className="row slider">
      <span>{label}</span>
      <input
        type="range"
        min={minimum}
        max={maximum}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <span aria-hidden>{`${Math.round(value)}${unit}`}</span>
    </label>
  );
}
