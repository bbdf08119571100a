import { except, near, says, unless, type Sign } from './sign';
import { DIARRHOEA, HABIT, NOT, SHAKING, STRUGGLING, SWOLLEN, VOMITING, WHINING } from './wording';

const FEELINGS = `excited, excitement, scared, afraid, terrified, nervous, anxious, anxiety,
  firework, thunder, storm, stranger, car, crate, alone, leave, bath, sleep, asleep, sleeping`;

const offFood = unless(
  `kibble, dry, wet, new, brand, bowl, dog/cat/pet/puppy food, unless, only, picky, fussy, hungry,
  vegetable, pill, tablet, medicine, lunch, lunchtime, breakfast, if, when, enough`,
  says(`${NOT} eat+/eaten/ate, ${NOT} touch+ food, refuse+ food, off his food,
    no/lost/poor appetite, loss/lack of appetite, no interest in food`),
);

/** No emergency alone, but one with anything else. Each entry counts once. */
export const SERIOUS_SYMPTOMS: Sign[] = [
  except('up hairball/furball', says(VOMITING)),
  except('not eat it/any', offFood),
  unless(
    'enough, much, bowl, fountain, tap, milk',
    says(`${NOT} drink+/drank/drunk, ${NOT} eat+ drink+, ${NOT} eat+ and drink+, refuse+ water,
      is/seems/looks/and/very/be/severely dehydrated, sunken`),
  ),
  except(
    'weak spot/enough/stomach',
    says(`lethargic, lethargy, listless, weak, weakness, groggy, no energy, out of it,
      just lay+/lie/lying, laying/lying around/there, very/really/so/gone drowsy/flat/sluggish`),
  ),
  says('wobbly, wobble+, unsteady, dizzy, head tilt+, tilted, circling'),
  says('disoriented, disorientated, dazed, glazed, glassy, dilated, huge pupil'),
  unless(HABIT, near(STRUGGLING, 'walking, standing, getting up, to walk/stand, swallow+')),
  unless(`${FEELINGS}, head, ear, toy`, says(SHAKING)),
  except(
    'pain med/meds/medication/medicine/relief/killer/trying/to, is/such/proper/real pain, hurt me',
    says(`pain, painful, hurting, is hurt, hunched, yelp+, scream+, cry+ out,
      ${NOT} put+/bear+ weight/pressure/any, ${NOT} let me touch, injured, injury, distress+`),
  ),
  says(`${SWOLLEN}, hives, welts`),
  says('bloated, huge/massive belly/tummy/stomach, belly/tummy/stomach is/looks huge/big/bigger'),
  says('fever, feverish, burning hot/up, hot to touch'),
  says('retch+, heaving, wheeze+, foam+, foamy, froth+, frothy'),
  near('pant+', 'heavy, heavily, hard, keeps, nonstop, excessive, excessively, like crazy'),
  says('very/really/so/extremely/seriously sick/ill/unwell/poorly'),
];

export const MILD_SYMPTOMS: Sign[] = [
  says(DIARRHOEA),
  says('drool+, dribbling, salivating, slobbering'),
  says('pant+'),
  says('gag+, cough+, hacking'),
  says('limp+, lame'),
  says(`constipated, ${NOT} poo+/poop+, strain+`),
  says('squint+, eye is closed/shut/cloudy'),
  unless(FEELINGS, says('hiding, pacing, restless, wont/cant settle, cant get comfy/comfortable')),
  unless(`${FEELINGS}, night, for, attention, door`, says(WHINING)),
  says(`act+ weird/strange/strangely/odd/funny/different/sick, not himself/right, not act+ himself,
    not act+ like/right/normal, very/really/so/gone quiet/sleepy/tired, depressed, confused, stiff,
    sleep+ all day, is/seems/looks sick/ill/unwell/poorly, wet/peed/pooped himself`),
];

/** Make any symptom more worrying. */
export const WORRIES: Sign[] = [
  says('suddenly, sudden, out of nowhere, getting/got/gotten worse, worsening, downhill'),
  says('severe, severely, extremely, badly, terribly, excessively, explosive, at all'),
  says(`baby, newborn, diabetic, insulin, pregnant, nursing, gave birth, unvaccinated,
    not vaccinated, no shot/jab/vaccine, kidney/heart/liver failure`),
  near('after, since, got, had', 'surgery, spay+, neuter+, vaccine, vaccination, shot, flea'),
  says(`stung, sting, bee, wasp, attacked, fight, fell, stepped/sat/trod/stood on, dropped, kicked,
    slammed, recliner, bitten, got bit, out of the pool/river/pond/lake, heatwave, hot day,
    in the sun, left/locked/shut in car/van, toy/ball/sock/piece is missing/gone`),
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
