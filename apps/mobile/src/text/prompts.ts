export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** For a value that is allowed but looks like a slip. */
export const DOUBT_PROMPT = {
  title: 'Is this right?',
  confirmLabel: 'Yes, save it',
  cancelLabel: 'Change it',
};
