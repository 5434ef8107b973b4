import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Dialog } from './Dialog';
import { Option } from './Option';

interface ChoiceDialogProps<Value extends string> {
  title: string;
  choices: readonly Value[];
  value: Value | null;
  renderChoice: (choice: Value) => ReactNode;
  onChoose: (choice: Value) => void;
  onClose: () => void;
}

/** Picks one of a few values, and closes on the pick. */
export function ChoiceDialog<Value extends string>({
  title,
  choices,
  value,
  renderChoice,
  onChoose,
  onClose,
}: ChoiceDialogProps<Value>): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {choices.map((choice) => (
          <Option
            key={choice}
            selected={choice === value}
            className="py-3"
            onPress={() => {
              onChoose(choice);
              onClose();
            }}
          >
            {renderChoice(choice)}
          </Option>
        ))}
      </View>
    </Dialog>
  );
}
