import { inOrder, near, says, unless } from './sign';
import { STOOL, UNWELL, URINATE, VERY_UNWELL, VOMITING } from './symptoms';

const BODY = 'neck, side, chest, belly, stomach, head, face, throat, leg, paw, pad, lip, skin, ear';

const BLEEDING = [
  says(
    `bleeding, bleed, bled, nosebleed, haemorrhage, haemorrhaging, gushing, spurting, is pouring,
    holding pressure, soaked/soaking through`,
  ),
  near(
    'blood, bloody, red stuff/streak/clot',
    `${VOMITING}, ${STOOL}, ${URINATE}, cough, coughing, coughed, sick`,
  ),
  unless('raw, mince, meat, liver, pack, ingredient, label, listed, vet', says('blood')),
  near('blood', 'everywhere, pouring, gushing, spurting, coming, losing, lost, wont/not stop'),
  near(STOOL, 'tar, tarry, is/are/was/jet/turned black, jam, bright red, red liquid/jelly'),
  says('black poo/poop/stool/diarrhoea/diarrhea, like coffee ground'),
];

const TRAUMA = [
  near(
    `hit, struck, clipped, knocked, trampled, kicked by, backed/reversed/ran into, ran/run over,
    went/got under, a/the moving`,
    'car, van, truck, bus, lorry, bike, motorbike, scooter, vehicle, tractor, mower, horse, cow',
  ),
  says(`got/been/was/just/i/dog/cat run/ran over, ran/run him/her over, reversed/backed over,
    road/car/traffic accident/crash, mauled, impaled, stabbed, electrocuted, electric shock,
    been/was/got shot/crushed/burned/burnt/attacked, scalded, smoke inhalation, house fire, gash,
    puncture, attacked by, slammed in, lawnmower, car engine, through the ice, coyote, porcupine,
    rattlesnake, copperhead, adder, deep/open/gaping/bite/big cut/wound/bite, snakebite,
    paralysis tick`),
  near(
    `hole, ripped, torn, sliced, slashed, split/cut open, cut his/her, a cut, burst, hook, burnt,
    burned`,
    BODY,
  ),
  unless(
    'bag, bowl, tin, kibble',
    near(
      'fell, fallen, fall, jumped/leapt off/out/from, dropped',
      `balcony, window, roof, storey, story, st/nd/rd/th/first/second/third floor, cliff, tree,
      stairs, deck, wall, bridge, height, feet, ft, metre, meter, on his/her head`,
    ),
  ),
  near(
    'attacked, bitten, bite, bit by/him/her/my, stung, struck, grabbed him/her/by, shook, shaken',
    `another/other/big/bigger/large/larger/loose/stray/strange/a/door/neighbour/neighbor dog,
    coyote, fox, raccoon, hawk, snake, adder, viper,
    rattlesnake, rattler, copperhead, cottonmouth, scorpion, spider, widow, swarm`,
  ),
  says(
    `stung, sting, attacked, fight, fell, stepped/sat/trod/stood on him/her/my/the,
    hit his/her head, out of the pool/river/pond/lake, slammed, recliner`,
    UNWELL,
  ),
  near('stung, sting', 'mouth, throat, tongue, all over, multiple, lots, loads, nest'),
  near(
    'leg, paw, jaw, tail, spine, hip',
    'broken, broke, snapped, dangling, fractured, angle, bent',
  ),
  near('stitches, incision, wound', 'open, opened, burst, split, apart'),
  near('stick, glass, nail, arrow, quill, spike', 'in/into/through/of his/her', BODY),
  near(
    'bone, gut, intestine, insides, eye',
    'sticking/hanging/poking/coming out/through, can see the',
  ),
  near(
    'eye, eyeball',
    `popped, bulging, socket, scratched, injury, cut, swollen shut, stick, thorn, poked,
    cant/wont open`,
  ),
  near('boiling water/oil, hot oil/fat, kettle', 'on/over him/her/his/my, on the dog/cat/puppy'),
];

const HEAT = [
  says('heatstroke, sunstroke, heat/sun stroke/exhaustion, overheated, overheating, hypothermia'),
  unless(
    'kibble, the/his/her food/treat/bowl, bag, tin, pouch',
    inOrder('locked, trapped, shut, stuck, left, found, was', 'hot car, dryer, washing machine'),
  ),
  says('left/locked/shut him/her in the/a car/van/conservatory', UNWELL),
  says(
    'hot, heat, heatwave, sun, degree',
    `${VERY_UNWELL}, panting hard/heavily/nonstop/like, heavy/stop panting, bright red`,
  ),
  near('temp, temperature, fever', '40/41/42/40.5/41.5/104/105/106/107/108'),
];

export const INJURY = [BLEEDING, TRAUMA, HEAT].flat();
