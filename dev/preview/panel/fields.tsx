import type { ReactNode } from 'react';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

interface CheckboxProps {
  label: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, onChange }: CheckboxProps) {
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  /** The selection resets whenever this changes. */
  value: Value;
  formatOption?: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function Select<Value>({
  label,
  options,
  value,
  formatOption = String,
  onChange,
}: SelectProps<Value>) {
  const selectedIndex = options.indexOf(value);
  return (
    <label className="field">
      {label}
      <select
        key={selectedIndex}
        defaultValue={selectedIndex}
        onChange={event => onChange(options[event.target.selectedIndex])}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TextFormProps {
  label: string;
  placeholder: string;
  pattern?: string;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function TextForm({
  label,
  submitLabel,
  onSubmit,
  ...inputProps
}: TextFormProps) {
  return (
    <form action={formData => onSubmit(String(formData.get('text')))}>
      <label className="field">
        {label}
        <input type="text" name="text" required {...inputProps} />
      </label>
      <button>{submitLabel}</button>
    </form>
  );
}
