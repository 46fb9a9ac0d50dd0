import type { ReactNode } from 'react';

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
  className?: string;
  /** The content of the closed control. */
  children: ReactNode;
}

/** A transparent native select over custom content, so that phones open their own picker. */
export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
  className = 'button-secondary',
  children,
}: SelectProps<Value>): ReactNode {
  return (
    <div className={`select button ${className}`}>
      <span aria-hidden>{children}</span>
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(options[event.target.selectedIndex].value)}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}
