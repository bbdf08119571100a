import { FEEDING } from '../harmless';
import { terms } from '../terms';
import { near, says, type Sign } from './sign';
import { HABIT, VOMITING } from './wording';

/** Make any symptom more worrying. */
export const WORRIES: Sign[] = [
  says('suddenly, sudden, out of nowhere, getting/got/gotten worse, worsening, downhill'),
  says('severe, severely, extremely, badly, terribly, explosive, at all, nonstop, non stop'),
  says(`baby, newborn, diabetic, insulin, pregnant, nursing, gave birth, unvaccinated,
    not vaccinated, no shot/jab/vaccine, kidney/heart/liver failure`),
  near('after, since, got, had, used', 'surgery, spay+, neuter+, vaccine, vaccination, shot, flea'),
  says('heatwave, hot day, in the sun'),
  says(`please/plz/pls help, help please/plz/pls/asap, asap, im/am/so/really scared, freaking out,
    panicking, vet is closed/shut, vet closed, no vet/money, cant afford`),
];

/** Make symptoms less worrying, but never a sign of an emergency. */
export const REASSURANCES: Sign[] = [
  says(`otherwise fine/healthy/normal/well/happy/ok, fine/normal otherwise, still playful/playing,
    act+/seem+ normal/fine/normally/ok, act+ completely/totally/perfectly normal/fine,
    eat+/drink+ fine/normally/normal/well, full of energy, bouncing, back to normal`),
  says(`${HABIT}, once, mild, slight, slightly`),
];

/** What owners ask about when nothing is urgent. */
export const EVERYDAY_TOPICS = terms(`
  ${FEEDING}, eat+, supplement, safe, bad/good/ok/okay/healthy for, toxic/poisonous to/for,
  ${VOMITING}, hairball, gas, gassy, fart+, stool, worm, scoot+, gland, smell+,
  itch+, itchy, scratching, licking, allergy, rash, skin, coat, fur, hair, shed+, dandruff, scab,
  lump, bump, spot, wart, cyst, pimple, flea, tick, mite, ear infection, wax, teeth, tooth, dental,
  nail, groom+, groomer, bath, brush+, matted, vaccine, insurance, breed, senior, age, joint,
  train+, teach, behavior, behaviour, bark+, growl+, hiss+, aggressive, aggression, biting, chewing,
  anxiety, anxious, afraid, nervous, in his sleep, crate, leash, lead, harness, toy, play+, exercise, adopt+, introduce+, winter,
  recommend+, recommendation, best, tip, how often`);
