/**
 * What an ingredient is and why it is there, in one or two sentences. Anything about health or the
 * law belongs in `claims`, which need a source.
 *
 * A key is a term or one of its kinds, and serves everything within it that has no text of its own.
 * A key of several, such as `{meat} + meal`, is for a name that holds them all. There only the one
 * in braces stands for its members, and `{name}` in the text is that member.
 */
export type Descriptions = Record<string, string | { title: string; text: string }>;
