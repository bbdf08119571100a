import { anyOf } from '../terms';

export const NOT = 'not/wont/cant/barely/hardly/stopped/quit';
export const ANIMAL = 'dog/cat/puppy/pup/kitten/kitty';
export const PET = `he/it/${ANIMAL}`;

const PEOPLE = anyOf(`
  me us you people person human someone somebody anyone stranger guest visitor neighbour neighbor
  friend family vet groomer postman mailman man woman child children kid toddler son daughter wife
  husband partner boyfriend girlfriend mum mom dad mother father hand finger ankle`);
const PARASITE = 'tick/flea/mosquito/mite/midge';

/** Bites and blows that leave the pet with no wound. */
export const NO_WOUND = `bit/bitten/attacked/hit/kicked ${PEOPLE},
  i got/was/get bit/bitten/attacked, to hit/beat, bit/bitten by ${PARASITE},
  ${PARASITE} bit/bitten/bite, ${PARASITE} has bitten,
  ${ANIMAL} food/bowl/bed/toy/treat/poo/poop/litter/flap/tree`;

export const VOMITING = `vomit+, puke+, barfed, barfing, spew+, throwup,
  throw/threw/thrown/throwing/throwed/through/thru/bringing/brought/spitting/chucking/sicked/sicking up,
  been/being/was/getting sick, sick every/twice/again/everywhere, sick 2/3/4/5/6 time`;

export const DIARRHOEA = `diarrhoea, diarrhea, diarrea, diarea, diaria, direa, has/had/got the runs,
  watery/liquid/runny poo/poop/stool`;
export const STOOL = `${DIARRHOEA}, poo+, poop+, stool, faeces, feces, bowel movement`;

export const URINATE = 'pee+, wee, weeing, urinate+, urination, urine, piss+';

export const SWOLLEN =
  'swollen, swell+, swole, puffy, puffed/puffing/blown/blew/blowing up, ballooned, ballooning';

export const STRUGGLING = `cant, struggle+, trouble, difficulty, difficult, problem, hard time/to,
  fighting, strain+, barely, hardly`;

export const WHINING = 'cry+, yowl+, howl+, whimper+, whine+, moan+, groan+';
export const CRYING = `${WHINING}, scream+, yelp+, squeal+`;

export const SHAKING = 'shake+, shaky, tremble+, shiver+, twitch+, twitchy, spasm+, jerk+';

export const BELLY = 'belly, tummy, stomach, abdomen, abdominal, tum';
export const LIMB = 'leg, limb, paw, foot, feet, back/hind/rear end/half, hindquarter';

export const DAYS = `2/3/4/5/6/7/8/9/10/several/few/couple/for/in day, couple of day,
  2/3/4/5 whole/full/straight day, for/in/over/almost/1/2 week, 36/48/72 hour/hrs/h,
  third/fourth/fifth/rd/th day, day 3/4/5,
  since monday/tuesday/wednesday/thursday/friday/saturday/sunday/weekend`;

/** Marks something as how the pet has long been. */
export const HABIT = `sometimes, occasionally, occasional, always, usually, tends to, now and then,
  every so often, once/twice/times per week/month, for month/year,
  since winter/summer/spring/autumn, since he was, chronic, getting old/older, arthritis,
  arthritic`;
