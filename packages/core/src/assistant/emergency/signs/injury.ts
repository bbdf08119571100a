import { except, inOrder, near, says, unless } from './sign';
import { ANIMAL, LIMB, NO_WOUND, STOOL, URINATE, VOMITING } from './wording';

const BODY =
  'neck, side, chest, belly, stomach, head, face, throat, leg, paw, pad, skin, ear, tongue';

const BLOOD_IDIOMS = `
  blood test/work/result/panel/pressure/sugar/glucose/meal/plasma/sample/count/value/level/draw/cell,
  blood drawn/taken/done/sausage/pudding/shot/donor/type, donate+ blood, barely/hardly any blood,
  dried/pork/beef blood as/listed, bleeding me/us/money/wallet,
  bloody/bleeding hell/expensive/annoying/nuisance/obvious/fussy/picky, im/am bleeding`;

const BLOOD = [
  unless(
    `heat, season, period, nail, claw, cut/hit/nicked the quick, teething, tooth, brush+, scab,
    scratch+, itch+, tick, flea, raw, mince, meat, liver, ingredient, label, listed`,
    says('blood, bloody, bleed, bleeding, bled, nosebleed, haemorrhage+, hemorrhage+'),
  ),
  near(
    'blood, bloody, bleed, bleeding, red stuff/streak/clot',
    `${VOMITING}, ${STOOL}, ${URINATE}, cough+, sneeze+, sick, everywhere, pouring, gushing,
    spurting, dripping, losing, lost, wont/not/cant stop+, keeps, heavily, badly, profusely, lot,
    alot`,
  ),
].map((sign) => except(BLOOD_IDIOMS, sign));

const UNNAMED_BLOOD = [
  near(STOOL, 'tar, tarry, is/was/jet/turned black, jam, bright red, red liquid/jelly'),
  except(
    `in red/pink/black, red/pink/black kibble/food/treat/lab/labrador/${ANIMAL}`,
    near(VOMITING, 'red, pink, black'),
  ),
  says(`black/red poo/poop/stool/diarrhoea/diarrhea/vomit, like coffee ground, holding pressure,
      soaked/soaking through`),
];

const TRAUMA = [
  near(
    `hit, struck, clipped, knocked, trampled, kicked, dragged, backed/reversed/ran into,
    went under`,
    `car, van, truck, bus, lorry, bike, motorbike, scooter, vehicle, tractor, mower, horse, cow,
    atv`,
  ),
  says(`got/been/was/just/i/dog/cat/puppy/kitten run/ran over, run/ran over by,
    reversed/backed over, road/car/traffic accident/crash, hit by, mauled, gored, impaled, stabbed,
    electrocuted, electric shock, been/was shot, got shot by/with,
    shot with air/bb/gun/pellet/rifle/arrow, air rifle, bb/pellet gun,
    found/lying/laying in road/street/ditch, gunshot, crushed by,
    been/was/got crushed/burned/burnt/attacked, scalded, smoke inhalation, carbon monoxide,
    barbed wire, in a snare/trap, house fire, gash, puncture+, laceration, attacked by, slammed in,
    car engine, through the ice, porcupine, quill, rattlesnake, copperhead, adder, snakebite,
    deep/open/gaping/bite/big/large/huge/bad cut/wound, deep/bad bite/burn, paralysis tick,
    need stitches, to the muscle/bone, of skin missing, skin/flesh is missing/gone/hanging,
    badly/seriously/severely hurt/injured/wounded, hurt/injured bad/badly,
    head/neck/spine/spinal/back/chest/serious/internal injury/trauma, dislocate+`),
  unless('tooth, teeth, molar', says('fracture+')),
  near(
    `hole, ripped, torn, is/was split, chunk, flap, tore, sliced, slashed, split/cut open, burst,
    hook, burnt, burned`,
    BODY,
  ),
  except(NO_WOUND, near('hurt, injure+, injury, wound+, bite, bitten, cut', 'neck, spine, throat')),
  inOrder(`${LIMB}, tail, head, kitten, puppy`, 'shut/caught/trapped/jammed in', 'door, gate'),
  says('hit/banged/hurt/injured his head, hurt/injured his back'),
  unless(
    'bag, bowl, tin, kibble, asleep',
    near(
      'fell, fallen, fall, jumped/leapt off/out/from/through, dropped',
      `balcony, window, roof, storey, story, st/nd/rd/th/second/third floor, cliff, tree, stairs,
      steps, deck, wall, bridge, height, feet, ft, metre, meter, on his head, truck, moving car`,
    ),
  ),
  except(
    NO_WOUND,
    near(
      'attacked, bitten, got bit, bit/grabbed/shaken/beaten/savaged/pinned by',
      'dog, pitbull, pit bull, cat, animal, coyote, fox, raccoon, hawk',
    ),
  ),
  inOrder('dog/cat/animal bite in/to', BODY),
  unless('toy, rope, ball, bag, blanket', near('grabbed, picked up', 'and shook')),
  // "Him" and "her" aren't read, so these need the pet to be named.
  except(
    NO_WOUND,
    says(`bit/attacked/hit/kicked/punched/beat/shook/crushed/injured ${ANIMAL},
    bit/attacked other/little/small/older/new ${ANIMAL}, sat/stood/stepped/trod/fell in ${ANIMAL}`),
  ),
  unless('will, can, could, would, does, do, might, may, not, wont, to', says(`hurt ${ANIMAL}`)),
  except(
    'got in house/garden/yard/bin/trash/garage/food',
    inOrder(
      `coyote, fox, raccoon, hawk, owl, eagle, bobcat, badger, alligator, snake, bat, mower,
      lawnmower, strimmer`,
      'got, grabbed, took, snatched, caught, bit, attacked, picked up',
    ),
  ),
  near('bitten, bite, bit, stung, sting, struck', 'snake, viper, scorpion, spider, widow, swarm'),
  near('stung, sting', 'mouth, throat, tongue, all over, multiple, lots, loads, nest'),
  near(
    `${LIMB}, jaw, tail, spine, hip, neck, rib, arm, pelvis, skull, shoulder, elbow, knee, hock,
    wrist, ankle, femur, tibia`,
    'broken, broke, snapped, dangling, angle, bent',
  ),
  near(
    'stitches, incision, wound, suture',
    'open+, burst, split, apart, ripped, popped, pulled out',
  ),
  inOrder('stick, glass, arrow, spike, hook, needle', 'in, through', `${BODY}, lip, nose`),
  except(
    'hip/back/rib bone',
    near(
      `bone, gut, intestine, insides, organ`,
      `sticking/hanging/poking/coming out,
    exposed, showing, visible, can see`,
    ),
  ),
  near(
    'sticking/hanging/stuck out, protruding',
    'anus, rectum, butt, bum, bottom, vagina, vulva, penis',
  ),
  except(
    'keep+ an eye, eye contact',
    near(
      'eye, eyeball, cornea',
      `pop+, bulge+, socket, scratched, clawed, injury, injured, hurt, cut, swollen shut, thorn,
      poked, hit, cant/wont open, sticking/hanging/coming/came out, rupture+, stuck in`,
    ),
  ),
  says('eye, cornea', 'ulcer'),
  near('boiling water/oil, hot oil/fat/grease, kettle', 'spill+, spilt, splashed, fell, burn+'),
];

const HEAT = [
  unless(
    'kibble, food, treat, bag, tin, pouch',
    inOrder(
      'locked, trapped, shut, stuck, left, found, was',
      'hot car, dryer, washing machine, greenhouse, freezer, oven',
    ),
  ),
];

export const INJURY = [BLOOD, UNNAMED_BLOOD, TRAUMA, HEAT].flat();
