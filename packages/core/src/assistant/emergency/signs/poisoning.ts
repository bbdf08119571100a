import { inCats, inOrder, near, says } from './sign';

const MEDICINE = `pill, tablet, capsule, meds, medication, medicine, drug, vitamin, supplement,
  chewable, joint/calming/flea/cbd chew/treat, insulin, dose, dosage, wormer, dewormer, rimadyl,
  carprofen, metacam, meloxicam, gabapentin, trazodone, tramadol, apoquel, benadryl, heartgard,
  ivermectin, painkiller`;

/** Poisonings that aren't a matter of what was swallowed, but of how much, or by whom. */
export const POISONING = [
  inOrder(
    'ate, eaten, swallowed, chewed, got into',
    'whole, entire, all, bottle, pack, packet, box, strip, jar, tub, bag, 3/4/5/6/8/10/12/20/30',
    MEDICINE,
  ),
  near('wrong, too much/many, to much/many, double, twice as much', MEDICINE),
  near('gave, given, got, had, dosed', 'meds/insulin/pill/tablet/medication twice'),
  says(MEDICINE, 'by mistake/accident, accidentally, accidently, mistakenly, i both, mixed up'),
  inOrder('gave, given', MEDICINE, 'instead'),
  near(
    'string, thread, yarn, ribbon, floss, tinsel',
    'hanging, sticking/coming out, tongue, butt, bum, anus',
  ),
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
