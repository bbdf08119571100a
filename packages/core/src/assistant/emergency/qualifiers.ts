import { terms } from './terms';

/** Everyday phrases that contain a word of alarm. */
export const HARMLESS = terms(`
  chocolate/choc lab/labrador/labradoodle/poodle/cockapoo/spaniel/cocker/dachshund/point/brown,
  chocolate/coffee coloured/colored, dog/doggy/carob chocolate drop, dog safe/friendly chocolate,
  nearly/almost ate/swallowed/gave/fed, nearly/almost has/had a fit, look/smell like chocolate,
  lily kitchen, string cheese/bean, of string cheese, grape tomato/seed, coffee table/scoop/mug,
  black/red/white currant, weed through, edible chew/bone/stick, vacuum cleaner,
  mushroom supplement,
  named/called/cat/kitten/dog/puppy lily/cocoa/ivy/penny/brandy/fudge/truffle/oreo,
  xylitol/onion/garlic/caffeine/alcohol/chocolate/chemical free, grape/penny/coin sized/size,
  size of a grape/penny/coin/marble/raisin, size of a golf/tennis ball,
  blood test/work/result/panel/pressure/sugar/glucose/meal/plasma/sample/count/value/level/draw,
  dried/pork/beef blood as/listed, bleeding me/us/money/edge, bleeding my wallet,
  choking hazard/risk, choke chain/collar, collapsed/collapsing trachea, tracheal collapse,
  bag/box/shelf/bowl/tub/lid/price/budget/feeder collapsed, collapse into/onto/on,
  i/we nearly/almost choked/fainted/collapsed,
  seizure medication/meds/medicine/tablet/pill/free/control/diet, anti seizure/bloat,
  for/with seizure, for his/her seizure, hissy fit, throw/threw/throwing/pitches a fit,
  cant/wont/not stand the/this/that/it/his/her/fish/chicken/dry/wet/kibble/being/still/waiting,
  cant/wont/not walk/move past/away/him/her/onto, get up early, weight is not moving,
  bleeding nuisance/expensive/obvious, not responding to treat/training,
  not moving to/house/onto/over, not responding to the, wont/not wake me/us,
  passed out asleep/snoring, passed out on/in the/my/his/her sofa/couch/bed/lap/rug,
  i/we ate/had/got/took/drank/finished/grabbed, i/we was/were eating/drinking, i/we picked up,
  me a heart attack, dying for/to, i/we just/already/have had/ate/finished/took,
  bone broth/meal/powder, added vitamin d, vitamin d added, im/am choking/dying/bleeding,
  vet gave/prescribed, stuck with/for, food coma, fitting into/in, choking down, because of bloat,
  shaped like a mushroom/snake/battery, coffee machine/maker, chemical in kibble/food,
  is dehydrated food, up hairball/furball, is bloat more/common/a, air dried,
  bloat surgery/risk/prevention/prone, for bloat, bloody hell/expensive/annoying,
  white fish/rice/meat/coat/fur/patch/chest, blue buffalo/heeler, russian blue,
  hard kibble/food/biscuit/treat/time/chew, weak spot`);

export const DENIAL = terms('no, not, never, without, zero, nor, free of/from');

/** May stand between a denial and what it denies: "not had any trouble breathing". */
export const FILLER = terms(`
  a, an, any, the, been, had, have, has, having, got, actually, really, ever, even, more, sign,
  of, or, seen, contain, added, like, vomiting, diarrhoea, diarrhea, coughing, garlic, onion`);

/** What follows in the clause is a worry or a topic, not an event. */
export const SUPPOSITION = terms(`
  prevent, preventing, prevention, avoid, avoiding, reduce, reducing, risk, chance of, prone to,
  cause, trigger, lead to, linked to/with, link between, protect, in case, he/she/dog/cat ever,
  likely to, hypothetically, would happen, history of, read/heard that/about, afraid/scared of,
  worry/worried about, the/early/warning/what sign/symptom, what is/are, what does,
  look/watch out for, how would i, how do/can/to know/tell/spot, how do/can i/you know/tell/spot,
  first aid kit, true that, made of/from, can/does/could kibble/food/rawhide/treat/bone/chew,
  keep away, i/to/will stop him/her/them, so he/she/they not/wont/cant,
  can/could/will/would/do a dog/cat/puppy/kitten,
  can/could/will/would/do dog/cat/puppy/kitten/they,
  can/could/will/would he/she/it get/give/make/eat/have,
  can/could/should my dog/cat/puppy/kitten eat/drink, if a dog/cat/puppy/kitten,
  should/can i give, recovered/recovering/recovery from, survived, treated for, diagnosed with,
  food/diet help, can diet, to stop gulping`);

/** Ends a supposition: "what is wrong he is gasping". */
export const REPORT = terms(`
  he/she/dog/cat/puppy/kitten is/has/was/keeps/just/started/cant,
  he/she/dog/cat/puppy/kitten ate/swallowed/drank/chewed/licked/had/got/fell/collapsed, just,
  i think, wrong, happening, my dog/cat/puppy/kitten`);

/** Not weeks: rat poison or a swallowed sock can take that long to show. */
export const LONG_AGO = terms(`
  year/month ago/back, a while ago/back, long ago, last year/month/spring/summer/autumn/fall,
  last winter/christmas/easter, as a puppy/pup/kitten, when he/she was a/younger/little/young,
  in the past, used to, previously, once had/ate`);

/** Brings an old event back to the present. */
export const ONCE_MORE = terms(`
  another, it/one/some again, happening again, again now/today/tonight, right now, same thing`);
