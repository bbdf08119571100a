import { FOREIGN_BODIES } from '../hazards';
import { between } from '../terms';
import { except, inOrder, near, says, unless, type Sign } from './sign';
import {
  ANIMAL,
  DAYS,
  DIARRHOEA,
  HABIT,
  NO_WOUND,
  NOT,
  PET,
  SHAKING,
  STRUGGLING,
  SWOLLEN,
  VOMITING,
  WHINING,
} from './wording';

const FEELINGS = `excited, excitement, scared, afraid, terrified, nervous, anxious, anxiety,
  firework, thunder, storm, stranger, car, crate, alone, leave, bath, sleep, asleep, sleeping`;

const OFF_FOOD = `${NOT} eat+/eaten/ate, ${NOT} touch+ food, refuse+ food, off his food,
  no/lost/poor appetite, loss/lack of appetite, no interest in food`;
const FUSSINESS = `kibble, dry, wet, new, brand, bowl, dog/cat/pet/puppy food, unless, only, picky,
  fussy, hungry, vegetable, pill, tablet, medicine, lunch, lunchtime, breakfast, if, when, enough,
  not eat it/any/much`;

/** Mishaps befall these too. */
const THINGS = 'bag/sack/tin/pouch/packet/bowl/bed/toy/food/kibble/treat/dinner/breakfast';
const SPOILT = 'torn/ripped/split/burst/burnt/swollen';

const accident = except(
  `fell asleep, fell in love, hair/fur/tooth/teeth/${THINGS} fell, ${NO_WOUND},
  attacked ${THINGS}, has kicked in, hit and/or miss, is/big/huge a hit,
  hit target/goal/ideal/plateau/puberty/adolescence, hit ${between(1, 99)} kg/lb/lbs/month/year`,
  says(`stung, bee/wasp sting, attacked, bitten, got/something/and/${ANIMAL} bit, hit, struck,
    in/had/after/dog/cat a fight, altercation, brawl, in an accident, fell, fallen,
    jumped/jumping off/from, ran/crashed/smashed into, stepped/trod/landed in, kicked, slammed,
    was/got/been dropped/hit/caught/sat/stood/thrown/knocked, squished, squashed,
    was/got/been squeezed, caught/tangled in, just dropped, dropped on/puppy/kitten/dog/cat,
    recliner, out of the pool/river/pond/lake, left/locked/shut in car/van`),
);

const damage = except(
  `cut back/down/out/up/nail/claw/it/hair, hanging around/with/down, deep sleep/chest, how deep,
  im/am stuck/torn, small/tiny/little/minor/shallow cut, ripped/torn up,
  ripped/torn ${THINGS}, ${THINGS} ${SPOILT},
  ${THINGS} is/was/has/got ${SPOILT}`,
  says(`stuck, trapped, hanging, dangling, poking/sticking/popping out, burst, rupture+, gaping,
    deep, cut, torn, ripped, wound+, bite mark, burn, burnt, burned, hook, impaled, embedded,
    split, ripping, twisted, crooked, numb, bruise+, blistered, ooze+, peel+ off`),
);

/** Whatever a pet can't do is serious, unless it is a matter of leave, luck or manners. */
const inability = unless(
  HABIT,
  except(
    `cant has/be/stand/wait/resist/tolerate/digest/handle/reach/find/decide/tell/understand/learn,
    cant figure/focus/behave/come/stay/live/play/wear/share/relax/calm/sleep/hear/help/cope/eat,
    cant hold it/pee/wee/bladder, cant lose/gain/finish/fit/jump,
    cant afford/remember/get/say/think/choose, cant swim/catch/fetch/chew/take, cant sit still,
    cant go in/out/outside/for`,
    says(`${PET}/suddenly cant, ${PET} just/still/now cant, but cant`),
  ),
);

/** Each entry counts once, however many of its words are used. */
export const SERIOUS_SYMPTOMS: Sign[] = [
  accident,
  unless(
    'house, inside, indoors, crate, bed, carpet, floor, pee+, poop+, potty, train+',
    says('had an accident'),
  ),
  damage,
  inability,
  unless(`${FEELINGS}, normal, normally, fine, ok, snore+`, says('breathing')),
  except('up hairball/furball', says(VOMITING)),
  unless(FUSSINESS, says(OFF_FOOD)),
  near(
    DIARRHOEA,
    `every hour/half/10/15/20/30, nonstop, non stop, all night, ${between(6, 20)} time/x`,
  ),
  unless(
    'enough, much, bowl, fountain, tap, milk',
    says(`${NOT} drink+/drank/drunk, ${NOT} eat+ drink+, ${NOT} eat+ and drink+, refuse+ water,
      is/seems/looks/and/very/be/severely dehydrated, sunken`),
  ),
  except(
    'weak spot/enough/stomach/bladder',
    says(`lethargic, lethargy, listless, weak, weakness, groggy, fading, no/low/little energy,
      no strength, wont get off bed, wont get out of bed, very/extremely tired, out of it,
      just lay+/lie/lying, laying/lying on his side, laying/lying around/there,
      very/really/so/gone drowsy/flat/sluggish`),
  ),
  says(
    `wobbly, wobble+, unsteady, dizzy, head tilt+, tilted, tipping/toppling over, circling,
    walking sideways/funny/weird`,
  ),
  says(
    `disoriented, disorientated, dazed, glazed, glassy, dilated, huge pupil,
    he/it/dog/cat/suddenly cant see, bump+/walking into`,
  ),
  unless(HABIT, near(STRUGGLING, 'walking, standing, getting up, to walk/stand, swallow+')),
  unless(`${FEELINGS}, head, ear, toy, bag, tin`, says(SHAKING)),
  except(
    `pain med/meds/medication/medicine/relief/killer/management/trying/to, for pain,
    is/such/proper/real pain, pain in bum/butt/ass/arse/backside, hurt me,
    scream+ for, scream+ in crate/kennel/car, scream+ when i leave/go`,
    says(`pain, painful, hurting, is/got hurt, hurt his leg/paw/foot/tail/himself, hunched, yelp+,
      scream+, cry+ out, ${NOT} put+/bear+ weight/pressure/any, ${NOT} let me touch, injured,
      injury, distress+`),
  ),
  except(`${THINGS} is/was/has/looks swollen, swollen ${THINGS}`, says(SWOLLEN)),
  says('hives, welts, bumps all over, allergic reaction'),
  says('pawing/clawing in his mouth/throat'),
  except('high in/energy/strung/maintenance', says(`he/${ANIMAL} is/got/seems/looks high`)),
  near('eye', 'cloudy, squint+, closed, shut, bigger, larger, blue'),
  says('discharge', 'unspayed, not spayed, pregnant, intact'),
  unless('ear, eye, gland', says('smelly/foul discharge')),
  except(
    'yellow lab/labrador/retriever, cold outside/out/weather',
    says(`is/turned/turning/gone/looks yellow/purple/pale/cold,
    gone/went stiff/rigid`),
  ),
  near(`${FOREIGN_BODIES}, toy, ball, piece, earring, ring`, 'missing, is gone, cant find'),
  says(`bloated, huge/massive belly/tummy/stomach, belly/tummy/stomach is/looks huge/big/bigger,
    full of air/fluid`),
  near('got/gone/looks/is fat/fatter/huge/round/wide', 'overnight, in 1 night/day, in few hour'),
  says('lost sight/vision/eyesight, loss of sight/vision'),
  says('fever, feverish, burning hot/up, hot to touch'),
  except(
    'yellow foam/foamy/froth/frothy',
    says('retch+, heaving, wheeze+, foam+, foamy, froth+, frothy'),
  ),
  near('pant+', 'heavy, heavily, hard, keeps, nonstop, excessive, excessively, like crazy'),
  says(`very/really/so/extremely/seriously sick/ill/unwell/poorly, in bad/terrible shape/way,
    ${PET} not doing well/good, is not doing well/good, deteriorate+, shutting down,
    ice/stone cold`),
];

export const MILD_SYMPTOMS: Sign[] = [
  says(DIARRHOEA),
  near(DIARRHOEA, 'like/pure water'),
  says('drool+, dribbling, salivating, slobbering'),
  says('pant+'),
  says('gag+, cough+, hacking'),
  says('limp+, lame'),
  says(`constipated, ${NOT} poo+/poop+`),
  says('strain+'),
  unless(HABIT, inOrder(STRUGGLING, 'stairs, jump+')),
  unless(FUSSINESS, says(OFF_FOOD, DAYS)),
  says('strange/weird/odd/horrible noise/sound'),
  unless(
    FEELINGS,
    says(
      `hiding, pacing, restless, wont/cant settle, cant get comfy/comfortable,
      cant/wont lay/lie down`,
    ),
  ),
  unless(`${FEELINGS}, night, for, attention, door`, says(WHINING)),
  says(`act+ weird/strange/strangely/odd/funny/different/sick, not himself/right, not act+ himself,
    not act+ like/right/normal, not usual/normal self, something is/was wrong, episode, stiffness,
    very/really/so/gone quiet/sleepy/tired, is/was/seem+/act+/look+/and depressed/confused, stiff,
    sleep+ all day, is/seems/looks/${ANIMAL} sick/ill/unwell/poorly, wet/peed/pooped himself,
    peed/pooped in himself`),
];
