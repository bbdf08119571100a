export const PICK_PROBLEMS = {
  picked: null,
  cancelled: null,
  'not-an-image': 'That file isn’t an image that can be opened. Choose a JPEG or PNG photo.',
  'too-large': 'That image is too large. Choose a smaller photo.',
  'no-camera': 'The camera didn’t open. Allow it in this device’s settings, or use the gallery.',
};
