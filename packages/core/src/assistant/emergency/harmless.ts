import { namesOf } from '../../food/kitchen/kitchen-food';
import { KITCHEN_FOODS } from '../../food/kitchen/table';

export const FORBIDDEN = KITCHEN_FOODS.filter(({ level }) => level === 'never').flatMap(namesOf);

export const PET_FOOD = `
  food, kibble, biscuit, pouch, pate, treat, snack, chew, diet, formula, replacer, topper, brand,
  flavour, flavor, wet, dry, raw, canned, bowl, dish, jerky, dentastix, greenies, temptations,
  dreamies, churu, bully/dental/chew stick, milk bone, purina, pedigree, iams, canin, hills,
  whiskas, friskies, orijen, acana, buffalo, feast, felix, sheba, bakers, harringtons,
  butternut box`;

const MEALS = 'breakfast, lunch, dinner, supper, tea, meal, portion, serving, ration, feed';

const FOOD = `
  ${KITCHEN_FOODS.flatMap(namesOf)
    .filter((name) => !FORBIDDEN.includes(name))
    .join()},
  ${PET_FOOD}, ${MEALS}, meat, veg, veggie, vegetable, fruit, cereal, sandwich, scrap,
  leftover, nugget, tripe, venison, catnip, probiotic, sirloin, loin, fillet, brisket, giblet,
  offal`;

/** What a pet may swallow without an alarm. */
export const EDIBLE = `
  ${FOOD}, water, ice, grass, dirt, mud, snow, air, hair, fur, paper, tissue,
  cardboard, homework, poo, poop, feces, faeces, stool, dropping, vomit, fly, moth, bug, insect,
  ant, spider, cricket, worm, mouse, mice, bird, rabbit, wormer, dewormer,
  worming/worm/flea/heartworm pill/tablet/meds/medicine/medication`;

/** What it may also chew, lick, steal or get into. */
export const CHEWABLE = `
  ${EDIBLE}, himself, me, us, hand, finger, face, paw, foot, feet, leg, tail, skin, belly, ear, lip,
  nose, nail, butt, bum, spot, area, patch, toy, ball, kong, bone, antler, stick, shoe, slipper,
  sock, bed, blanket, crate, collar, lead, leash, harness, couch, sofa, furniture, chair, table,
  carpet, rug, floor, wall, door, plate, fight, scuffle, habit, routine, trouble, car, house, room,
  yard, garden, litter, box, dog, cat, heart`;

/** Shows that a question is about feeding. */
export const FEEDING = `
  ${FOOD}, feeding, fed, calorie, weight, ingredient, label, nutrition, protein, hungry, recipe,
  appetite, picky, fussy`;
