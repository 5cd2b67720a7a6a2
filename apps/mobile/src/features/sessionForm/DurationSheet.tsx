import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/Button.tsx';
import { Stepper } from '../../ui/controls/Stepper.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { Sheet, SheetRows } from '../../ui/sheets/Sheet.tsx';

const MAX_HOUR_COUNT = 99;

interface DurationSheetProps {
  title: string;
  initialMinutes: number;
  onSubmit: (totalMinutes: number) => void;
}

export function DurationSheet({ title, initialMinutes, onSubmit }: DurationSheetProps): ReactNode {
  const closeSheet = useClose();
  const [hours, setHours] = useState(Math.floor(initialMinutes / 60));
  const [minutes, setMinutes] = useState(initialMinutes % 60);

  function handleSubmit(): void {
    closeSheet();
    onSubmit(hours * 60 + minutes);
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={handleSubmit} />}>
      <SheetRows>
        <ListPanel>
          <ListRow
            title="Hours"
            trailing={
              <Stepper
                noun="hours"
                value={hours}
                min={0}
                max={MAX_HOUR_COUNT}
                onChange={setHours}
              />
            }
          />
          <ListRow
            title="Minutes"
            trailing={
              <Stepper
                noun="minutes"
                value={minutes}
                min={0}
                max={55}
                step={5}
                onChange={setMinutes}
              />
            }
          />
        </ListPanel>
      </SheetRows>
    </Sheet>
  );
}
