import { FEEDING, HAZARDS, ORDINARY_FOOD, SWALLOWED, TOOK } from '../hazards';
import { inCats, inOrder, near, says, unless } from './sign';
import { UNWELL, VOMITING } from './symptoms';

const PILLS = `pill, tablet, capsule, meds, medication, medicine, drug, vitamin, supplement,
  gummy, chewable, joint/calming/flea/cbd chew, insulin, dose, wormer, rimadyl, carprofen,
  metacam, meloxicam, gabapentin, trazodone, apoquel, prozac, melatonin`;
const SOMEONE_ELSES = 'my, our, human, grandma, grandpa, nan, mum, mom, dad, husband, wife, other';
const ASKING = `what, which, how, why, when, is, are, can, could, does, do, should, would, will,
  any, ok, okay, safe, fine, bad, toxic, right, tip, advice, alternative, instead, but,
  ${FEEDING}`;

export const SWALLOWED_DANGER = [
  inOrder(TOOK, HAZARDS),
  near(
    HAZARDS,
    'missing, gone, disappeared, empty, wrapper, hole, torn/ripped open, in his/her mouth',
  ),
  says(HAZARDS, `${UNWELL}, on/in/over his/her fur/coat/paw/skin/face/eye/nose`),
  unless(ASKING, says(HAZARDS, 'he, she, dog, cat, puppy, kitten, only, now, left, dropped')),
  says('poisoned, poisoning, overdose, overdosed, double/triple/extra dose/dosed'),
  unless(`${ORDINARY_FOOD}, ${PILLS}, air, water, fly, chewing`, says('swallowed')),
  inOrder('swallowed', 'toy, ball, stick, rock, stone, ring, plastic, metal, bone, something, key'),
  inOrder(SWALLOWED, `${SOMEONE_ELSES}, some, unknown, 3/4/5/6/7/8/9/10/12/15/20/30/ten`, PILLS),
  inOrder(
    SWALLOWED,
    'whole, entire, all the/of, bottle, pack, packet, strip, jar, tub, bunch, handful, several',
    PILLS,
  ),
  inOrder('got/gotten into, chewed open/up/through, raided', `${PILLS}, blister`),
  inOrder('gave, given', 'human, my own, of/him/her my, wrong, too much/many, times the', PILLS),
  says(PILLS, 'dropped, spilled, spilt, fell, on/off the floor, missing', SWALLOWED),
  near('gave, given, got, had, dosed', 'meds/insulin/pill/tablet/medication twice, second dose'),
  says(PILLS, 'by mistake/accident, accidentally', 'twice, double, extra, gave, given, ate'),
  near('string, thread, yarn, ribbon, floss, tinsel, line', 'hanging, sticking/coming out, tongue'),
  says('lily, bouquet', 'pollen'),
  says('algae, scum', 'pond, lake, river, canal, reservoir, swam, swim, swimming'),
  inCats(
    says(
      'dog, canine',
      'flea, spot on, tick, frontline',
      'put, used, applied, gave, licked, wrong, by mistake',
    ),
  ),
  inCats(says('permethrin, advantix')),
  says(
    SWALLOWED,
    `something, plant, berry, flower, leaves, bin, trash, garbage, rubbish, garage, shed, toy,
    bone`,
    UNWELL,
  ),
  says('toy/ball/rope/piece is/are missing/gone, not pooed/pooped, no poo/poop', VOMITING),
];
