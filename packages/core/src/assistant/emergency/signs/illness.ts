import { PET_FOOD } from '../harmless';
import { between } from '../terms';
import { except, inCats, inOrder, near, says, unless } from './sign';
import {
  BELLY,
  CRYING,
  DAYS,
  HABIT,
  LIMB,
  NOT,
  PET,
  SHAKING,
  STRUGGLING,
  SWOLLEN,
  URINATE,
  VOMITING,
} from './wording';

const ASLEEP = 'in his sleep, while/when sleeping/asleep, dream+';

const TOO_MANY_BREATHS = between(40, 150);

/** A pet that "won't" only in some places has a will of its own, not an illness. */
const ON_ITS_TERMS = 'unless/outside/near/past/far/anywhere';

const BREATHING = [
  except(
    `choking hazard/risk/down, choke chain/collar, i nearly/almost choked, would/might/could choke,
    might/could/will/would he choke, has to choke`,
    says(`choke+, gasp+, suffocate+, strangle+, drown+, ${NOT}/stop breathe+/breath,
      turning/going/gone/turned blue, no pulse/heartbeat, heart stopped, lodged, every breath,
      down the wrong way, open mouth/mouthed, mouth is open, sides is going/heaving/pumping,
      hyperventilate+, hyperventilation, short/shortness of breath, if/think he is breathing,
      cant find/feel a pulse/heartbeat, throat closing, throat is closing, pink foam/froth,
      respiratory distress`),
  ),
  except('bad/smelly/stinky breath', inOrder(STRUGGLING, 'breathe+, breath, air')),
  unless(
    'smell+, stink+, bad breath, dream+',
    near(
      'breathe+, breath',
      `short, fast, faster, rapid, rapidly, quick, quickly, hard, harder, heavy, heavily, laboured,
      labored, shallow, noisy, raspy, funny, weird, weirdly, strange, strangely, odd, oddly,
      rattle+, gurgle+, crackle+, slow, slowly, open, effort, belly, irregular, abnormal, problem,
      difficulty, trouble, issue, erratic, per minute, wheezy`,
    ),
  ),
  unless(
    'spot, bump, lump, freckle, chow, tartar, teeth, fur',
    near('gum, tongue, lip', 'blue, purple, grey, gray, white, pale, yellow, bright/brick red'),
  ),
  near('stuck, caught, wedged, blocking, something in', 'throat, windpipe, airway, mouth, jaw'),
  near('face, facial, muzzle, throat, tongue, lip, snout, neck, head, mouth, jaw', SWOLLEN),
  inCats(says('pant+')),
  inOrder('resp/respiratory/respiration/breathing rate, srr, rr', `${TOO_MANY_BREATHS}, high`),
  says(`breathing ${TOO_MANY_BREATHS}, ${TOO_MANY_BREATHS} breath`),
];

const SEIZURE = [
  except(
    `seizure medication/meds/medicine/tablet/pill/free/control/diet/disorder,
    anti/for/with seizure, fitting in`,
    unless(
      'controlled, managed, stable',
      says(`seizure+, seizer, seize+, convulse+, convulsion, tremor+, having/had a fit,
        is/started/been/still/keeps/dog/cat fitting,
        another/first/second/third/fourth/epileptic/2/3/4/nd/rd/of fit`),
    ),
  ),
  near('epileptic, epilepsy', 'in a row, cluster, back to back, episode, another'),
  near('foam+, froth+', 'mouth'),
  unless(ASLEEP, near('paddling, jerking, spasming, rigid, thrashing, locked up', 'leg, body')),
  near('stiff, on his side, on the floor, fell over', SHAKING),
  near(SHAKING, 'uncontrollably, uncontrollable, violently, all over, whole body'),
  near('eye', 'roll+ back, rolling, rolled, flicking, darting, side to side, back and forth'),
  near('pupil', 'different size, uneven, unequal, bigger/larger than'),
];

const FACULTY = 'mobility/movement/feeling/sensation';

const COLLAPSE = [
  except(
    `collapse+ trachea, tracheal collapse, bag/box/shelf/bowl/crate collapsed,
    i nearly/almost fainted/collapsed, passed out asleep/snoring, food coma, floppy ear,
    im/am in shock`,
    says(`collapse+, unconscious, unresponsive, non/${NOT} responsive/conscious, lifeless,
      motionless, fainted, fainting, pass+/black+ out, lost/losing consciousness, coma,
      keeled/flopped over, too/to weak to, limp/floppy body, knocked out, out cold,
      is/went/gone/goes/all/completely/totally/lying/laying/and/very limp/floppy, paralysed,
      paralyzed, paralysis, stagger+, stumble+, sway+, fall+/fell over, falling down, keeps falling,
      in shock, agony, act+/walk+/look+/seem+/like drunk, he is/was drunk, cold to touch,
      suddenly/gone/went blind, sudden blindness, head pressing, pressing his head, ataxia,
      uncoordinated, of/no coordination, walk+/going/spinning in circles, off balance, no balance`),
  ),
  except(
    `i cant/not stand/walk/move, weight is not moving, not moving house, wont/not wake me/us,
    ${NOT} stand still/being/waiting/it/when/smell/taste/other, ${NOT} walk past/nicely,
    wont walk with/${ON_ITS_TERMS},
    wont walk in/after dark/night/snow/grass/road/pavement/sidewalk`,
    unless(
      `${HABIT}, ${PET_FOOD}, fish, chicken, lead, leash, harness, rain, early, overweight, lazy,
      stairs, training, command, recall, treatment, to his name`,
      says(`${NOT} stand+/wake+/move+/rouse/respond+/reacting, without moving,
        cant/stopped/barely/hardly walk+, not/wont walk+, ${NOT} get+/got/gotten/sit+ up,
        cant hold himself up, ${NOT} get back up, not coming round,
        cant get him to wake/stand/move/walk/respond`),
    ),
  ),
  unless(HABIT, near('wobbly, wobble+', LIMB)),
  says('not lift+/raise+ head'),
  says('tick', 'wobbly, wobble+, unsteady, weak'),
  inOrder(
    `${STRUGGLING}, lost, lose+, loosing, loss, wont`,
    'balance, lift+/hold+/raise+ head/neck',
  ),
  near(
    `drag+, cant use/feel/move/control, lost/loss/losing use/control/feeling/function, loss of use,
    not/stopped working, not work, gave/give+/went out/way, buckle+, useless`,
    LIMB,
  ),
  says(`lost/losing/lose ${FACULTY}, loss of ${FACULTY}, lost the ability to walk/stand/move`),
  near(
    'kitten, puppy, pup, newborn, baby, leg, body',
    `is/feel/gone/very/getting cold, fading, ${NOT} suckle+/nurse+/latch+`,
  ),
  near('newborn, baby kitten/puppy/pup', 'not/wont/stopped feed+'),
  near('heart, heartbeat', 'racing, pounding, rapid, irregular, beating fast/so/really/very'),
  says('very/so/really/extremely/super weak/lethargic/listless/wobbly/dehydrated/ill'),
  near('eye, skin, ear', 'is/look/gone/turned/turning yellow'),
  near(
    'pain, painful',
    `${CRYING}, lot, alot, so much, severe, extreme, extremely, terrible, horrible, excruciating,
    intense, serious, bad, great, major, awful, obvious, obviously, clearly, very, writhing`,
  ),
  near('temp, temperature, fever', '40/41/42/104/105/106/107/108/95/96/97, high, very low'),
];

const GUT = [
  says('dry heave+/retch+, unproductive, hard/tight/rigid belly/tummy/stomach/abdomen'),
  near(
    BELLY,
    `${SWOLLEN}, bloat+, distended, is/looks huge/enormous/massive, drum, balloon, barrel,
    is/feels/rock/and/very/really hard/tight`,
  ),
  near(
    'retch+, heave+, gag+, try+/want+ to vomit/puke/throw, try+ to be sick',
    `nothing, cant, only foam, ${BELLY}`,
  ),
  unless(
    `${HABIT}, hairball, furball, car, once, too fast/quickly`,
    near(
      VOMITING,
      `keeps, kept, non stop, nonstop, constantly, constant, repeatedly, repeated, continuously,
      continuous, continue+, persistent, frequent, frequently, severe, violently, projectile,
      profusely, excessive, excessively, uncontrollably, over and over, smell+ like poop/poo/feces,
      ${NOT} stop+, all day/night/morning/evening/weekend, everything,
      every hour/half/few/couple/time/2/10/15/20/30, for hours, ${DAYS}, water, lot, alot,
      since yesterday/last/morning,
      3/4/5/6/7/8/9/10/11/12/15/20/many/multiple/several/dozen time/x`,
    ),
  ),
  unless(HABIT, says('still vomiting/puking, still throwing up, still being sick')),
  unless('weight, cost, calorie, noise', inOrder(`${NOT} keep+/hold+/kept/held`, 'down')),
  near('everything, even water', 'back up'),
  unless(
    'still/happily/only/but/will eat/eating, kibble, dry, new, breakfast, picky, fussy',
    near(
      `${NOT} eat+/eaten/ate/drink+/drank/drunk, eaten/ate/eating nothing, nothing to eat,
      ${NOT} touch+/had food/water/any/anything, refuse+ all/food/water, no food/appetite/water`,
      DAYS,
    ),
  ),
  inCats(near('off his food', DAYS)),
  near(`${NOT} drink+/drank/drunk, no water`, '24 hour/hrs/h, since yesterday, over/all day'),
];

const LITTER = 'litter, litterbox, tray, in/to the box, squat+, lift+/cock+ his leg';

const NO_URINE = [
  unless(
    `outside, go out, out for, train+, pad, rain, lead, leash, walk, house, to stop/get/teach,
    hold, control`,
    inOrder(`${STRUGGLING}, try+, attempt+, ${CRYING}`, URINATE),
  ),
  except(
    `${NOT} pee+/wee/weeing/urinate+ in/when/${ON_ITS_TERMS},
    wont pee/wee poop/poo in/${ON_ITS_TERMS}, gland/nose/ear/duct is blocked`,
    says(`${NOT} pee+/wee/weed/weeing/urinate+, no pee/wee/urine, no wet clump,
      not had/done/gone a pee/wee, not for a pee/wee, ${NOT} pass+/produce+ urine/water/any,
      strain+ to pee/wee/urinate, blocked bladder/urethra/cat, is/be/possibly blocked,
      bladder is/feels hard/full`),
  ),
  // "Not peed in a day" names no place.
  inOrder(`${NOT} pee+/weed/weeing/urinate+`, 'hour, hrs, h, in all/day/ages/while, 1/2/3 day'),
  near(
    `${URINATE}, ${LITTER}`,
    `nothing come+/came/happens/there, passing/doing nothing, strain+, not a drop,
    few/only/just/tiny/little/small drop/dribble/spot, in and out, back and forth, lots of trip,
    every few/5/10 minute/min, without going/success`,
  ),
  inCats(near(LITTER, `${CRYING}, keeps going to, cant go, for ages, long time`)),
  inCats(says('try+/attempt+ to pee/wee/urinate')),
  // Owners can't tell a blocked cat's straining from constipation.
  inCats(says('straining')),
  inCats(says('lick+ willy/penis/private/genital/bits, lick+ down there', CRYING)),
  inCats(
    says(
      'trouble/difficulty/problem going, hard time going, cant go, struggle+/try+ to go',
      `${LITTER}, bathroom, toilet, ${CRYING}`,
    ),
  ),
  near(
    `not use+ litter/litterbox/tray/bathroom, not gone/went to bathroom/toilet,
    nothing in litter/litterbox/tray`,
    DAYS,
  ),
];

const BIRTH = [
  says(
    `labour, labor, contraction, giving/gave birth, whelping, placenta, water broke,
    been/is/still/stopped pushing`,
    `no puppy/pup/kitten/baby, no more, stuck, nothing, green, still inside, dead, stillborn, help,
    feel another, hour, hrs, since, all night/day`,
  ),
  says('had/delivered 1/2/3/4/5/first puppy/pup/kitten', 'no more, nothing since, still inside'),
  near(`${PET}, baby`, 'stuck', 'halfway, half, birth, inside, coming out'),
  near('discharge, fluid, sac, pushing, straining', 'no puppy/pup/kitten/baby'),
  says(
    'pus, smelly/green/foul discharge',
    'vulva, vagina, private, bits, down there, unspayed, not spayed, pregnant',
  ),
];

const DIABETES = [
  near('glucose, sugar', 'is/very/too/dangerously low, dropped, crashed'),
  // Too low in mmol/L, and then too low in mg/dL or too high in mmol/L.
  except(
    '1/2/3 time/hour/day/week/month',
    inOrder(
      'glucose, blood sugar, bg, glucometer, libre, alphatrak',
      `${between(0, 3)}, ${between(28, 69)}, lo, low`,
    ),
  ),
  says('ketone'),
];

export const ILLNESS = [BREATHING, SEIZURE, COLLAPSE, GUT, NO_URINE, BIRTH, DIABETES].flat();
