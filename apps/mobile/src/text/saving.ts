export const PRO_NEEDED = 'Changes not saved — Pro needed';
export const STORAGE_FAILED =
  'Couldn’t save. This device may be out of space: free some and try again.';
export const RECORD_GONE = 'Couldn’t save, because this has been deleted.';
