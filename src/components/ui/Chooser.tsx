import { useState, type ReactNode } from 'react';

import { Card } from './Card';
import { ListRow } from './ListRow';
import { Sheet, SheetAnchor } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface Choice<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChoose(value: Value): void;
}

/** A card of options, of which one is chosen. */
export function Options<Value extends string>({ options, value, onChoose }: Omit<Choice<Value>, 'title'>) {
  return (
    <Card>
      {options.map((option) => (
        <SheetAnchor key={option.value} active={option.value === value}>
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            highlighted={option.value === value}
            endIcon={option.value === value ? 'checkmark' : null}
            onPress={() => onChoose(option.value)}
          />
        </SheetAnchor>
      ))}
    </Card>
  );
}

interface ChooserProps<Value> extends Choice<Value> {
  /** Draws the control that opens the sheet, given the label of the chosen option. */
  children(open: () => void, chosen: string): ReactNode;
}

/** A control that opens a sheet of options, of which one is chosen. */
export function Chooser<Value extends string>({ title, options, value, onChoose, children }: ChooserProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      {children(() => setOpen(true), chosen?.label ?? title)}
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Options
            options={options}
            value={value}
            onChoose={(picked) => {
              setOpen(false);
              onChoose(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
