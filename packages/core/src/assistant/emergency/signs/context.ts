import { FEEDING } from '../harmless';
import { terms } from '../terms';
import { except, near, says, type Sign } from './sign';
import { ANIMAL, DIARRHOEA, HABIT, PET, URINATE, VOMITING } from './wording';

/** Make any symptom more worrying. */
export const WORRIES: Sign[] = [
  says('suddenly, sudden, out of nowhere, getting/got/gotten worse, worsening, downhill'),
  says('severe, severely, extremely, badly, terribly, explosive, at all, nonstop, non stop'),
  says(`baby, newborn, diabetic, insulin, pregnant, nursing, gave birth, unvaccinated,
    not vaccinated, no shot/jab/vaccine, kidney/heart/liver failure, addison, chemo,
    has pancreatitis`),
  near('after, since, got, had, used', 'surgery, spay+, neuter+, vaccine, vaccination, shot, flea'),
  says('heatwave, hot day, in the sun, wrapper, came home to'),
  says(`please/plz/pls help, help please/plz/pls/asap, asap, im/am/so/really scared, freaking out,
    panicking, vet is closed/shut, vet closed, no vet/money, cant afford`),
];

/** Make symptoms less worrying, but never a sign of an emergency. */
export const REASSURANCES: Sign[] = [
  says(`otherwise fine/healthy/normal/well/happy/ok, fine/normal otherwise, still playful/playing,
    act+/seem+ normal/fine/normally/ok, act+ completely/totally/perfectly normal/fine,
    eat+/drink+/pee+ fine/normally/normal/well, before he got near/it, full of energy, bouncing,
    back to normal`),
  says(`${HABIT}, once, mild, slight, slightly`),
];

/** What owners ask about when nothing is urgent. */
export const EVERYDAY_TOPICS = terms(`
  ${FEEDING}, eat+, can/should i give, guar, xanthan, price, cost, more, cat grass,
  does have/contain, does it have/contain, can/could/may ${PET} have/drink/try, what/how about,
  allowed, same as, supplement, safe, bad/good/ok/okay/healthy for,
  toxic/poisonous/dangerous/harmful to/for, omega, vitamin, drink+, wormer, dewormer, worming,
  heartworm, poo, poop, ${VOMITING}, hairball, gas, gassy, fart+, stool, worm, scoot+, gland,
  smell+, itch+, itchy, scratching, licking, allergy, rash, skin, coat, fur, hair, bald, balding,
  shed+, dandruff, scab, lump, bump, spot, wart, cyst, pimple, flea, tick, mite, ear infection, wax,
  teeth, tooth, dental, nail, brush+, matted, vaccine, insurance, breed, senior, age, joint, train+,
  teach, behavior, behaviour, bark+, growl+, hiss+, aggressive, aggression, biting, anxiety,
  anxious, afraid, nervous, in his sleep, adopt+, introduce+, winter, recommend+, recommendation,
  best, tip, how often, odor, odour, territorial, hump+, dig+, sniff+, reactive, startle+,
  socialise+, socialize+`);

/** A topic after one of these says only when: "wobbly after dinner". */
export const TIMES = terms('after, while, whilst, during');

/** Everyday too, but as often the scene of an accident, so they explain no symptom. */
export const PASTIMES = terms(`
  groom+, groomer, bath, chewing, crate, leash, lead, harness, toy, play+, exercise`);

/** "Is garlic OK?" names a poison, but no pet that had any, and no helping. */
export const PET_OR_HELPING = except(
  'it has/contain/say/list, in it',
  says(`${PET}, kg, lb, lbs, slice/piece/bar/bag/box/pack/packet/bottle/tub/bunch/handful of`),
);

/** An owner in a panic may beg for help and not say why. */
export const PLEA = near(
  'help',
  `please, pls, plz, asap, now, quick, quickly, fast, hurry, immediately, right away, desperate,
  desperately, omg`,
);

/** The parts and workings of the body where trouble can't wait. */
export const VITALS = except(
  `dog/start/continue/go/when/while/before/after walking, walking ${ANIMAL}/service/route,
  pee+/wee/urinate+ in/when, hold+ his pee/wee/bladder, over my head, heart broken,
  broke/breaks my heart`,
  says(`head, skull, neck, spine, chest, rib, lung, heart, throat, tongue, mouth, jaw, gum, eye,
  eyeball, pupil, stomach, abdomen, bladder, intestine, penis, back/hind/rear leg/end, whole body,
  temperature, breath, breathe, walking, standing, balance, fall+, ${URINATE}, squat+,
  go to the bathroom, labor, labour, contraction, birth, deliver+, leaking, insulin`),
);

/** Everyday reasons to speak of them, or to ask for help. */
export const MINOR_COMPLAINTS = terms(`
  ${DIARRHOEA}, constipated, limp+, cough+, sneeze+, snore+, hiccup, runny, watery, booger, gunk,
  goop, crust, crusty, stain+, tear, stye, cataract, cherry eye, bad breath, murmur, mark, scratch,
  irritation, irritated, blood shot, pink eye, conjunctivitis, ointment, eye drop, ear, chin, purr+,
  meow+, knead+, house, indoors, outside, inside, carpet, rug, bed, couch, pad, everywhere, spray+,
  marking, potty, incontinence, incontinent, uti, heat, season, at/all night,
  after/on/for/during a walk/run, excited, schedule, how long/many/much, why do/does, so much,
  sensitive/upset stomach, is a normal, stink+, weepy, gurgle+, rumble+, diagnosed,
  heart/gum/eye/stomach/bladder/lung condition/disease, stomach/heart problem/issue,
  bladder stone/crystal/infection, weak bladder, is/he/dog/cat on insulin, gets/takes insulin,
  urine test/sample, sleep in his eye, per day, see/feel rib, rib show+, small/short/tiny mouth/jaw,
  lot of walking, pee+/wee a lot/more, leg is stiff, gave birth last week/month`);
