import { FOREIGN_BODIES } from '../hazards';
import { between } from '../terms';
import { except, inCats, inOrder, near, says, unless } from './sign';
import { VOMITING } from './wording';

const MEDICINE = `pill, tablet, capsule, meds, medication, medicine, drug, vitamin, supplement,
  chewable, joint/calming/flea/cbd chew/treat, insulin, dose, dosage, wormer, dewormer, rimadyl,
  carprofen, metacam, meloxicam, gabapentin, trazodone, tramadol, apoquel, benadryl, heartgard,
  ivermectin, painkiller, antibiotic, antihistamine, steroid, prednisone, prednisolone,
  phenobarbital, phenobarb, vetmedin, furosemide, fluoxetine, prozac, xanax, valium, diazepam,
  injection, unit, iu, mg, vetsulin, caninsulin, prozinc, lantus`;

const HARMLESS_ON_THE_COAT = `mud, dirt, dust, sand, snow, rain, water, grass, leaves, burr, flea,
  tick, poo, poop, pee, wee, urine, drool, slobber, hair, fur, dandruff, mat, knot, spot, scab,
  pimple, freckle, blanket, food, kibble, treat, biscuit, pill, tablet, gravy, broth, insurance`;

const GAVE = 'gave, given, dosed, injected';

/** Poisonings that aren't a matter of what was swallowed, but of how much, or by whom. */
export const POISONING = [
  inOrder(
    'ate, eaten, swallowed, chewed, got into',
    'whole, entire, all, bottle, pack, packet, box, strip, jar, tub, bag, 3/4/5/6/8/10/12/20/30',
    MEDICINE,
  ),
  near(
    `${MEDICINE}, blister`,
    'bottle, pack, packet, strip, organiser, organizer',
    'chewed, shredded, empty, bite/teeth/tooth mark',
  ),
  near('wrong, too much/many, to much/many, double, twice as much', MEDICINE),
  except('twice per/daily', inOrder(`${GAVE}, got, had`, `${MEDICINE}, shot`, 'twice')),
  says(
    `${MEDICINE}, diabetic`,
    `gave/given/dosed/injected again/twice/another/second,
    gave/given/injected it/insulin/shot again/twice, not know/sure how many he,
    no idea how many he`,
  ),
  except(
    'of day/week/month',
    inOrder(
      `${GAVE}, got, had, took`,
      `other/big/bigger/wrong dog/cat/pet, couple/few/several/bunch/load/handful of`,
      MEDICINE,
    ),
  ),
  near(
    'got, took, grabbed, found',
    MEDICINE,
    'off/from/in counter/table/floor/nightstand/bedside/side',
  ),
  says(
    MEDICINE,
    `by mistake/accident, accidentally, accidently, mistakenly, i both, mixed up, misread,
    miscounted, miscalculated`,
  ),
  inOrder(GAVE, `${MEDICINE}, ml`, `instead, rather than, not ${between(0, 20)}`),
  near(
    'string, thread, yarn, ribbon, floss, tinsel',
    'hanging, sticking/coming out, tongue, butt, bum, anus',
  ),
  inOrder(
    'chew+, bit, biting, puncture+',
    'battery, electric/electrical/power/live cord/cable/wire',
  ),
  // What came out may not be all that went in.
  unless(
    'like, size, sized',
    except(
      'up/vomit+/puke+/sick in',
      inOrder(`${VOMITING}, poo+/poop+ out`, `${FOREIGN_BODIES}, of toy/ball`),
    ),
  ),
  inOrder('licked, licking', 'flea/tick treatment/medicine/meds/medication/drop', 'off'),
  // Whatever is on the coat gets licked off.
  unless(
    HARMLESS_ON_THE_COAT,
    says('covered/coated/soaked/drenched/doused/splashed/splattered in/with'),
  ),
  // Owners give it to bring up something that was swallowed.
  unless('wound, cut, ear, skunk, stain, clean+', inOrder('used, tried, after', 'peroxide')),
  says('algae, scum', 'pond, lake, river, canal, reservoir, swam, swim, swimming, blue green'),
  inCats(
    says(
      `dog/canine flea/tick/spot/frontline/advantage/drop, dog version/1,
      flea/tick treatment/medicine/meds/medication/drop/collar/stuff for dog, meant/was for dog`,
      'put, used, applied, gave, licked, wrong, mistake, accident, accidentally',
    ),
  ),
  inCats(says('permethrin, advantix')),
];
