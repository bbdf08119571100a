export const APP_NAME = 'Pet Food Scanner';

export const GENERAL_DISCLAIMER =
  'This app gives general information and keeps your own records. It is not veterinary advice, diagnosis, treatment or emergency support, and it is not a medical device.';

export const EXAMPLE_TITLE = 'Example result';
export const SEE_EXAMPLE = 'See an example result';
