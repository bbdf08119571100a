/** A digest of the rules' source, kept by `edition.test.ts`. What they derived is redone when it changes. */
export const RULES_EDITION = 'b8a218fa';
