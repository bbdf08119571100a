import { terms } from './terms';

export const DENIAL = terms('no, not, never, without, zero, nor, non, free of/from');

/** May stand between a denial and what it denies: "not had any trouble breathing". */
export const FILLER = terms(`
  any, had, has, having, got, ever, more, other, sign, of, seen, noticed, show+, contain, added,
  like, be, in, seem, look, act+, obvious, visible, overly`);

/** "He has never had a seizure before" reports one. */
export const UNTIL_NOW = terms('before, until, till');

/** What follows in the clause is a worry or a topic, not an event. */
export const SUPPOSITION = terms(`
  prevent+, prevention, avoid+, reduce+, risk, chance of, prone to, trigger, lead to,
  linked to/with, link between, protect, in case, he/dog/cat ever, likely to, hypothetically,
  would happen, history of, read/heard about, afraid/scared of, early/warning/what sign/symptom,
  what is the sign/symptom, look/watch out for, how would i, how do/can/to know/tell/spot,
  how do/can you know/tell/spot, first aid kit, is it true, made of/from,
  kibble/food/rawhide/treat/bone/chew/diet/feeding/fast/bowl/allergy cause, keep away,
  i/to/will stop him eating/chewing, stop/keep from, stop/keep dog/cat/puppy/kitten from,
  so he not/wont/cant, not/wont make,
  can/could/will/would/do/should dog/cat/puppy/kitten get/eat/drink/has,
  can/could/will/would/should he/it get/eat/drink/has, recovered/recovering/recovery from, survived,
  treated for, food/diet help, can diet`);

/** Ends a supposition: "how would I know he is gasping". */
export const REPORT = terms(`
  he/it/dog/cat/puppy/kitten is/has/was/keeps/started/cant/wont,
  he/it/dog/cat/puppy/kitten ate/swallowed/drank/chewed/licked/had/got/fell/collapsed, just,
  i think, wrong, happening, from/after eating/drinking/swallowing/licking`);

/** Not weeks: rat poison or a swallowed sock can take that long to show. */
export const LONG_AGO = terms(`
  year/month ago/back, long ago, last year/month/spring/summer/autumn/winter/christmas/easter,
  as a puppy/pup/kitten, when he was puppy/pup/kitten/younger/little/young, used to, previously,
  once had/ate, was once`);

/** Brings an old event back to the present. */
export const ONCE_MORE = terms(`
  another, again, today, tonight, yesterday, last night, morning, right now, same thing`);

export const ANY_QUALIFIER = [DENIAL, FILLER, UNTIL_NOW, SUPPOSITION, REPORT, LONG_AGO, ONCE_MORE];
