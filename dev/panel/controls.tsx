import type { ReactNode } from 'react';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChipProps {
  label: string;
  /** Left out for a plain button. */
  on?: boolean;
  onPress(): void;
}

export function Chip({ label, on, onPress }: ChipProps) {
  return (
    <button className="chip" aria-pressed={on} onClick={() => onPress()}>
      {label}
    </button>
  );
}

interface PickerProps<Value extends string> {
  label: string;
  value: Value;
  options: Record<Value, string>;
  onPick(value: NoInfer<Value>): void;
}

export function Picker<Value extends string>({
  label,
  value,
  options,
  onPick,
}: PickerProps<Value>) {
  return (
    <label className="picker">
      <span>{label}</span>
      <select value={value} onChange={(event) => onPick(event.target.value as Value)}>
        {Object.entries<string>(options).map(([option, title]) => (
          <option key={option} value={option}>
            {title}
          </option>
        ))}
      </select>
    </label>
  );
}
