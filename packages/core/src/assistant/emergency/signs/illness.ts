import { FEEDING, SWALLOWED } from '../hazards';
import { inCats, inOrder, near, says, unless } from './sign';
import { STOOL, STRUGGLING, SWOLLEN, UNWELL, URINATE, VERY_UNWELL, VOMITING } from './symptoms';

const BELLY = 'belly, tummy, stomach, abdomen, tum';
const DAYS = `2/3/4/5/6/two/three/four/five/six/several/few/for/in day, couple of day, a week,
  48/72 hour/hrs/h, third/fourth/fifth day, day 3/4/5/three/four/five,
  since monday/tuesday/wednesday/thursday/friday/saturday/sunday, since the weekend`;

const BREATHING = [
  says(`choking, choked, gasping, suffocating, strangled, strangling, drowning,
    nearly/almost drowned, not/stopped/stop/quit breathing, turning/going/gone/turned blue,
    no pulse/heartbeat, cpr, heart stopped/attack, lodged, down the wrong way, every breath,
    open mouth/mouthed, sides are going/heaving/pumping, short of breath,
    shallow/rapid/laboured/labored breath, anaphylaxis, anaphylactic, throat closing,
    throat is closing, if/think he/she is breathing, cant find/feel a/his/her pulse/heartbeat,
    pink foam/froth`),
  inOrder(STRUGGLING, 'breathe, breathing, breath, air'),
  near(
    'breathing, breathe, breaths are, breath a/per minute',
    `short, fast, rapid, rapidly, quick, quickly, hard, heavy, heavily, laboured, labored,
    shallow, noisy, raspy, funny, weird, weirdly, strange, strangely, rattling, gurgling, slow,
    open, effort, belly`,
  ),
  near(
    'gum, tongue, lip, mouth is',
    'blue, bluish, blueish, purple, grey, gray, white, pale, yellow',
  ),
  near('stuck, lodged, caught, wedged, blocking', 'throat, windpipe, airway, mouth, jaw'),
  near('face, muzzle, throat, tongue, lip, snout, neck, head', SWOLLEN),
  inCats(says('panting')),
];

const SEIZURE = [
  unless('controlled, managed, stable', says('seizure, seizer')),
  says(`seizing, seized, seizuring, convulsing, convulsion, convulsed, tremor,
    is/started/been/still/keeps/stop/dog/cat fitting, having/had a fit/seizure, having/had fits,
    another/first/second/third/fourth/epileptic/two/three/four/2/3/4/nd/rd fit/seizure`),
  near('epileptic, epilepsy', 'in a row, cluster, back to back, episode, another'),
  near('foam, foaming, froth, frothing', 'mouth'),
  near('leg, body', 'paddling, jerking, spasming, rigid, thrashing'),
  near('stiff, on his/her side, on the floor, fell over', 'shaking, jerking, twitching, paddling'),
  near(
    'shaking, trembling, twitching, jerking, spasm',
    'uncontrollably, uncontrollable, violently, all over, whole body, cant/wont stop',
  ),
  near('eye', 'rolled/rolling back, flicking, darting'),
];

const COLLAPSE = [
  says(`collapsed, collapse, collapsing, unconscious, unresponsive, non/not/barely responsive,
    not/barely/hardly/stopped responding/moving/conscious/reacting, wont/not respond/react,
    lifeless, fainted, fainting, passed/passing/blacked out, lost/losing consciousness,
    keeled/flopped over, coma, barely alive, too weak to,
    is/went/gone/all/completely/totally/lying/and/floor/very limp/floppy, limp/floppy and,
    knocked out, paralysed, paralyzed, paralysis, staggering, stumbling, falling over/down,
    cant/wont/not stand/wake, cant/wont get up, cant/wont get back up, cant walk/move/rouse,
    wont move, not getting/waking/standing up, not waking, not coming round, in shock, in agony,
    acting/walking/looks/seems drunk, like he/she is drunk, having/had a stroke,
    cold to the touch, cold to touch, think he/she/it is dead, is/dog/cat/puppy/kitten dying,
    suddenly/gone blind, screaming/howling/yelping/crying/writhing in/with pain, head pressing,
    pressing his/her head`),
  inOrder('cant', 'lift/hold/raise his/her/its head, even stand/walk, to wake/stand, get up'),
  near(
    `dragging, cant use/feel, lost the use, lost use, not/stopped working, not work, gave out/way,
    buckled`,
    'leg, back/hind end/half/paw/feet, hindquarter',
  ),
  near(
    'kitten, puppy, pup, newborn, leg',
    'is/are/feel/gone/very cold, fading, not/wont suckle/suckling/nurse/nursing',
  ),
  near('heart', 'racing, pounding, thumping, hammering, beating fast/so/really/very'),
  near('eye, skin, ear', 'is/are/look/gone/turned/turning yellow, jaundiced'),
  says('diabetic, insulin, nursing, gave birth, suddenly, of a sudden, getting worse', VERY_UNWELL),
  says(SWALLOWED, VERY_UNWELL),
  unless('excited, excitement', says(VERY_UNWELL, UNWELL)),
];

const GUT = [
  says('bloat, gdv, torsion, twisted stomach/gut, stomach twisted/flipped, dry heaving/retching'),
  near(BELLY, `${SWOLLEN}, distended, drum, balloon, barrel, is/feels/rock/and/very hard/tight`),
  says('hard/tight/rigid belly/tummy/stomach/abdomen'),
  says(
    'retching, heaving, gagging, trying/tries to vomit/puke/throw, trying/tries to be sick',
    `nothing, cant, only foam, ${BELLY}`,
  ),
  says(
    `bloated, huge/massive belly/tummy/stomach,
    belly/tummy/stomach is/looks/getting huge/big/bigger/massive/twice/enormous`,
    UNWELL,
  ),
  near(
    VOMITING,
    `keeps, kept, non stop, nonstop, constantly, constant, repeatedly, continuously,
    over and over, cant/wont/not stop/stopped, all day/night/morning/evening, everything,
    every hour/half, every few/10/20/30 minute/min, for hours,
    4/5/6/7/8/9/10/11/12/15/20/four/five/six/seven/eight/nine/ten/many/dozen time/x`,
  ),
  inOrder('cant/not/wont keep/keeping/hold, cant even keep', 'down'),
  near('everything, even water', 'back up'),
  says('parvo, unvaccinated, not vaccinated, no shot/jab/vaccine', `${VOMITING}, ${STOOL}`),
  unless(
    'still/happily/only/but/will eat/eating',
    inOrder(
      'not eaten/eating/drunk/drank/drinking/ate, wont/not eat/drink, stopped eating/drinking',
      DAYS,
    ),
  ),
  near(
    `eaten/ate/eating nothing, nothing to eat, not eating or drinking,
    not eaten/touched anything/any/food, refusing/refused all/every, no food`,
    DAYS,
  ),
  inCats(near('off/touched/refusing his/her food, refusing/refused/touched food', DAYS)),
  near(
    'not drunk/drank/drinking, wont drink, no water, not had any water',
    '24/36 hour/hrs/h, since yesterday, over a day',
  ),
];

const NO_URINE = [
  unless(
    'outside, go out, training, pad',
    inOrder(`${STRUGGLING}, trying, tries, crying, cries, yowling, screaming, screams`, URINATE),
  ),
  says(`not peed/weed/urinated/peeing/weeing/urinating, no/cant pee/wee/urine/urinate,
    no wet clump, not had/done a pee/wee, not been for a pee/wee,
    not passed/passing urine/water/any, stopped peeing/weeing/urinating,
    not been able to pee/wee/urinate, straining to pee/wee/urinate, blocked bladder,
    not used the/his/her litter/tray/litterbox, is/be blocked`),
  says(
    `${URINATE}, litter, litterbox, tray, in/to the/his/her box, squatting, squats,
    lifting/cocking his leg`,
    `nothing, straining, not a drop, few/only/just/tiny/little drop/dribble/drip,
    only/just a drop/dribble, in and out, back and forth, lots of trip`,
  ),
  inCats(near('litter, litterbox, tray, squatting', 'crying, cries, yowling, howling, screaming')),
];

const BIRTH = [
  says(
    'labour, labor, pushing, contraction, giving birth, whelping, straining, water broke',
    'no puppy/pup/kitten/baby, no more puppy/pup/kitten, stuck, nothing, discharge, inside',
  ),
  near('in labour/labor, contraction', 'hour, hrs, since, all night/day'),
  near('puppy, pup, kitten', 'stuck', 'halfway, half, birth canal, screaming'),
];

/** An owner who writes about a symptom, and not about feeding, is asking for help. */
const CRY_FOR_HELP = unless(
  FEEDING,
  says(`${VERY_UNWELL}, ${SWOLLEN}, breathing, breathe, pupil, screaming, injured, wound,
    accident, gagging, stuck, trapped, dying, cant use/feel/see/swallow, drooling and,
    and panting`),
);

export const ILLNESS = [BREATHING, SEIZURE, COLLAPSE, GUT, NO_URINE, BIRTH, CRY_FOR_HELP].flat();
