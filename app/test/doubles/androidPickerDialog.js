let dialog;

/** Creates the native module of Android's date or time dialog. */
export function createPickerModule(confirmAction) {
  return {
    open: (options) => new Promise((resolve) => (dialog = { options, confirmAction, resolve })),
  };
}

/** The native dialog clamps the selection to its bounds, and its default minimum is the epoch. */
export function selectInDialog(selectedMs) {
  const { minimumDate = 0, maximumDate = Infinity } = dialog.options;
  const timestamp = Math.min(Math.max(selectedMs, minimumDate), maximumDate);
  dialog.resolve({ action: dialog.confirmAction, timestamp });
}

export function dismissDialog() {
  dialog.resolve({ action: 'dismissedAction' });
}
