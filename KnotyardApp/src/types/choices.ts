export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChooserProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}
