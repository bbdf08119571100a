export const VOMITING = `vomit, vomited, vomiting, puke, puked, puking, barfing, spewing,
  throw/threw/thrown/throwing/bringing/brought up, been/being/was/his/her/the sick`;

const DIARRHOEA = 'diarrhoea, diarrhea, diarrea, diarea, the runs';
export const STOOL = `${DIARRHOEA}, poo, poop, pooing, pooping, pooped, stool, faeces, feces`;

export const URINATE = 'pee, peed, peeing, wee, weeing, urinate, urinated, urinating, urine, piss';

export const SWOLLEN = 'swollen, swelling, swelled, puffy, puffed/puffing/blown/blew up, ballooned';

export const STRUGGLING = `cant, struggling, struggles, trouble, difficulty, hard time, fighting,
  straining, strains, barely, hardly`;

/** No emergency alone, but one with any other symptom. */
export const VERY_UNWELL = `lethargic, listless, weak, wobbly, wobbling, swaying, unsteady,
  groggy, shaking, shaky, trembling, shivering, twitching, twitchy, spasming, jerking,
  disoriented, disorientated, dazed, glazed, glassy, hives, out of it, hunched, foaming, frothing,
  dilated, huge pupil, pupil are huge, in pain, fever, sunken, is/seems/looks/and/very dehydrated,
  wheezing, retching, heaving, went/gone/is stiff/rigid, wet himself/herself,
  crying/cries/cried out, yelping, burning hot/up, tilted, in circles, off balance,
  not know who/where, not recognise/recognize`;

export const UNWELL = `${VERY_UNWELL}, ${VOMITING}, ${DIARRHOEA}, ${SWOLLEN}, drooling, dribbling,
  panting, gagging, coughing, hiding, pacing, restless, wont/cant settle,
  cant get comfy/comfortable, screaming, yowling, whimpering,
  very/really/so/gone quiet/sleepy/drowsy/flat, acting weird/strange/odd/funny,
  not himself/herself/right, groaning, moaning, panicking, distressed, whining, limping, pawing,
  is/keeps crying, cant/wont calm, blood`;
