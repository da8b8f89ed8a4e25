export const REVIEW_CONFIRMATION = {
  title: 'Has your clinic reviewed this article?',
  message: 'An AI model wrote it. Once published, patients will read it as your clinic’s advice.',
  confirmLabel: 'Reviewed, publish it',
};

export const DELETE_CONFIRMATION = {
  title: 'Delete this article?',
  message: 'It is removed for staff, patients and family. This cannot be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export const OVERWRITE_CONFIRMATION = {
  title: 'Replace the other version?',
  message: 'The changes that were saved since you opened this article will be lost.',
  confirmLabel: 'Replace it',
  isDestructive: true,
};
