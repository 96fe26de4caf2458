type DialogAction<Value> = { label: string; value: Value; isDestructive?: boolean };

export type DialogOptions<Value> = {
  title: string;
  message?: string;
  /** Android's alert has three buttons, and Cancel is one of them. */
  actions: [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
  cancelLabel: string;
};

/** Resolves to the chosen action's value, or to null on cancel. */
export type ShowDialog = <Value>(options: DialogOptions<Value>) => Promise<Value | null>;
