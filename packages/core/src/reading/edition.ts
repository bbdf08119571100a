/** Labels that a device has cached are derived again when this changes. */
export const READER_EDITION = '1';
