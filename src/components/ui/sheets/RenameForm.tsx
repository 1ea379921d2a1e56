import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../primitives/Button';
import { TextField } from '../primitives/TextField';

export type RenameFormProps = {
  label: string;
  initial: string;
  limit: number;
  confirmLabel?: string;
  validate?: (trimmed: string) => string | null;
  onSubmit: (trimmed: string) => void;
  onClose: () => void;
};

export function RenameForm({
  label,
  initial,
  limit,
  confirmLabel = 'Save',
  validate,
  onSubmit,
  onClose,
}: RenameFormProps) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);

  function submit() {
    const name = text.trim();
    const lengthProblem = name.length > limit ? `Use at most ${limit} characters` : null;
    const problem = validate?.(name) ?? (name ? lengthProblem : `Enter a ${label.toLowerCase()}`);
    if (problem) return setError(problem);
    onSubmit(name);
    onClose();
  }

  function handleChange(next: string) {
    setText(next);
    setError(null);
  }

  return (
    <>
      <TextField
        label={label}
        error={error}
        value={text}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={submit}
      />
      <View className="flex-row justify-end">
        <Button label="Cancel" kind="text" onPress={onClose} />
        <Button label={confirmLabel} kind="text" onPress={submit} />
      </View>
    </>
  );
}
