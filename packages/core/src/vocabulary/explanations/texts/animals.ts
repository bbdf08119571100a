import type { Descriptions } from './description';

const MEATS: Descriptions = {
  meat: 'Muscle meat with the fat that goes with it, used for protein and taste. Fresh meat is mostly water, so it adds less to a dry food than its weight suggests.',
  animal: 'Material that comes from animals. It is used for protein, fat or taste.',
  'red meat':
    'The meat of a mammal, used for protein and fat. It also brings iron, zinc and B vitamins.',
  poultry:
    'The flesh and skin of {name}, sometimes with ground bone. It supplies protein, fat and taste.',
  chicken:
    'The flesh and skin of chicken, sometimes with ground bone, used for protein and fat. Fresh, it is about two thirds water, so it adds less to a dry food than its weight suggests.',
  turkey:
    'The flesh and skin of turkey, sometimes with ground bone, used for protein. It is usually leaner than chicken, to which it is closely related.',
  duck: 'The flesh and skin of duck, used for protein and taste. It is fattier than chicken or turkey.',
  goose:
    'The flesh and skin of goose, used for protein and taste. Like duck, it is a dark and fatty meat.',
  quail:
    'A small bird of the same family as the chicken, used for protein. It is often ground with its bones.',
  ostrich: 'The lean, dark meat of a large flightless bird. It is a protein that few recipes use.',
  beef: 'The meat of cattle, used for protein, fat and taste. It also brings iron, zinc and B vitamins.',
  veal: 'The meat of calves, used for protein. The app counts it as beef.',
  lamb: 'The meat of sheep, used for protein and taste. It tends to be fattier than poultry.',
  pork: 'The meat of pigs, used for protein and fat. It holds more vitamin B1 than most meats.',
  bacon: 'Pork that has been salted and often smoked. A little is added for its smell and taste.',
  ham: 'Cured leg of pork, added for taste. It is saltier than fresh meat.',
  lard: 'Fat melted out of pork. It adds calories and taste.',
  'wild boar':
    'The meat of wild pigs, used for protein. It is the same species as the farm pig, so the app counts it as pork.',
  goat: 'A lean red meat, used for protein. Goats are close relatives of sheep.',
  venison: 'The meat of deer, elk or reindeer, used for protein. It is a lean red meat.',
  antler:
    'The bone that deer grow and shed each year. It is sold as a hard chew, or ground for its minerals.',
  rabbit: 'A lean, pale meat, used for protein. It is often ground with some bone.',
  horse:
    'A lean red meat, used for protein. It is mostly found in European recipes with a single meat.',
  buffalo:
    'The meat of buffalo, bison or yak, used for protein. All are close relatives of cattle.',
  bison: 'A lean red meat, used for protein. Bison are close relatives of cattle.',
  kangaroo: 'A very lean red meat from Australia. It is a protein that few recipes use.',
  game: 'The meat of animals that are traditionally hunted, such as deer, boar or pheasant. It supplies protein.',
  insects:
    'Farmed insects, most often fly larvae or mealworms, dried and ground. They supply protein and fat in place of meat.',
  'meat and animal derivatives':
    'A European group name for meat, organs and other parts, which lets the maker change animals between batches without a new label.',
  'by-products':
    'What is left when the main product has been taken from an animal or a crop. The name says nothing about quality, good or bad.',
};

const SEAFOOD: Descriptions = {
  seafood: 'An animal from the sea. It is used for protein and taste.',
  fish: 'Fish, whole or as the trimmings left from filleting, used for protein, omega-3 fats and its strong taste.',
  'white fish':
    'Lean fish with pale flesh, used for protein. It has much less oil than salmon or herring.',
  salmon:
    'An oily fish, used for protein and omega-3 fats. Pet food mostly takes what is left after filleting.',
  trout: 'An oily fish of the salmon family, usually farmed. It supplies protein and omega-3 fats.',
  tuna: 'A large sea fish, used for protein and its strong taste. Pet food often takes the dark meat that canneries set aside.',
  herring: 'A small, oily sea fish, often used whole. It supplies protein and omega-3 fats.',
  sardine:
    'A small, oily sea fish, often used with its soft bones. It supplies protein, omega-3 fats and calcium.',
  anchovy: 'A very small, oily sea fish. It supplies protein, omega-3 fats and a strong taste.',
  mackerel: 'An oily sea fish with dark flesh. It supplies protein and omega-3 fats.',
  menhaden:
    'A small, oily American fish of the herring family. It is caught mainly for fish meal and oil.',
  shellfish:
    'Shellfish, used in small amounts for taste and protein. Any shell that is ground in adds calcium.',
  crustaceans:
    'Shellfish of the group that includes shrimp, crab and lobster. They are added mainly for taste.',
  shrimp: 'A small crustacean, also called prawn. It is added for taste and a little protein.',
  krill:
    'Tiny, shrimp-like crustaceans from cold seas. They supply protein, omega-3 fats and a red pigment.',
  molluscs:
    'Shellfish of the group that includes mussels, clams, oysters and squid. The flesh is used for protein and taste, and the shell for calcium.',
  mussel:
    'A shellfish, often New Zealand’s green-lipped kind as a dried powder. It holds omega-3 fats and substances like those in cartilage.',
  squid:
    'Squid or one of its relatives, such as cuttlefish. It is a lean protein with a strong taste.',
};

const EGG_AND_DAIRY: Descriptions = {
  egg: 'Egg without its shell, often dried to a powder. It supplies protein and fat, and helps to bind the food.',
  yolk: {
    title: 'egg yolk',
    text: 'The yellow of the egg, which holds nearly all of its fat. It also helps fat and water to mix.',
  },
  eggshell:
    'The shells of eggs, dried and ground. They are nearly all calcium carbonate, and are added for calcium.',
  'egg + white':
    'The clear part of the egg, usually dried. It is nearly pure protein, and sets when cooked, which binds the food.',
  'egg + hulls': {
    title: 'eggshell',
    text: 'The shells of eggs, dried and ground. They are added for calcium.',
  },
  'egg + hulls + meal': {
    title: 'eggshell meal',
    text: 'The shells of eggs, ground to a powder. They are added for calcium.',
  },
  'egg + by-products': {
    title: 'egg and egg derivatives',
    text: 'A European group name for eggs and things made from them, such as egg powder. They supply protein and fat.',
  },
  dairy: 'Milk, or something made from it. It adds protein, fat, calcium and taste.',
  milk: 'Milk, from cows unless the label says otherwise, and often dried. It adds protein, fat, calcium and the milk sugar lactose.',
  cheese: 'Milk curd, usually dried to a powder. It is added for taste, and brings fat and salt.',
  whey: 'The liquid left from making cheese, usually dried. It holds milk protein and the milk sugar lactose.',
  casein: 'The main protein of milk. It adds protein, and helps fat and water to stay mixed.',
  yogurt: 'Milk soured by bacteria, usually dried. It is added for taste or as a coating.',
  colostrum:
    'The first milk that a cow gives after calving, dried. It holds more protein than ordinary milk.',
  lactose: 'The sugar of milk. It adds mild sweetness, or carries other ingredients.',
  '{dairy} + by-products': {
    title: 'milk and milk derivatives',
    text: 'A European group name for milk and things made from it, such as whey or cheese. They add protein and taste.',
  },
  '{dairy} + flavouring':
    'A concentrated taste of {name}, which may be made from milk. Only a small amount is used.',
  '{dairy} + protein':
    'Protein separated from milk and dried. Most of the fat and milk sugar is gone.',
  '{red meat} + dairy': {
    title: 'dairy',
    text: 'Milk, or something made from it, from the animal that the label names. It adds protein, fat and calcium.',
  },
  '{poultry} + egg':
    'Eggs from the bird that the label names, without their shells. They supply protein and fat, and help to bind the food.',
};

/** Where two fit a name equally well, the earlier wins: "chicken bone broth" is a broth. */
const MADE_FROM_ANIMALS: Descriptions = {
  '{animals} + flavouring':
    'A concentrated taste, usually made by breaking down animal tissue with enzymes or heat. A small amount is mixed in or sprayed on.',
  '{animals} + liver + flavouring':
    '{name} liver, broken down into a savoury liquid or powder. A small amount is mixed in or sprayed on for taste.',
  '{animals} + digest':
    'Animal tissue that enzymes or acid have broken down into a savoury liquid or powder. It is usually sprayed on kibble for taste.',
  '{animals} + broth':
    'Water in which {name} parts have been cooked. It gives a wet food moisture and taste, but little protein.',
  '{animals} + gravy':
    '{name} stock, usually thickened or concentrated. It adds moisture and taste, or coats kibble.',
  '{animals} + fat':
    'Fat melted out of {name} tissue and strained. It is a dense source of calories, and gives a food much of its smell and taste.',
  '{animals} + tallow':
    'Hard fat, melted out of {name} tissue and strained. It adds calories and taste.',
  '{animals} + oil': 'Liquid fat, melted out of {name} tissue. It adds calories and taste.',
  '{seafood} + oil': 'Oil pressed from {name}, added for the omega-3 fats EPA and DHA.',
  '{fish} + liver + oil':
    'Oil from the livers of {name}. Besides omega-3 fats, it is rich in vitamins A and D.',
  '{animals} + meal':
    '{name} material that has been cooked, dried and ground. With the water gone, it is a concentrated source of protein.',
  '{meat} + meal':
    '{name} that has been cooked to remove its water and most of its fat, then ground, usually with some bone. By weight it holds about three times the protein of the fresh meat.',
  '{seafood} + meal':
    '{name} that has been cooked, pressed, dried and ground, whole or as trimmings. It is a concentrated source of protein and minerals, with some omega-3 fats.',
  '{animals} + liver + meal':
    '{name} liver, dried and ground. It adds protein, vitamin A and a strong taste.',
  '{meat} + and bone + meal':
    'Meat, other tissue and bone that have been cooked, dried and ground. It supplies protein, with much calcium and phosphorus.',
  'bone + meal':
    'Bones that have been cooked, dried and ground. They supply calcium and phosphorus.',
  '{animals} + bone + meal':
    '{name} bones that have been cooked, dried and ground. They supply calcium and phosphorus.',
  '{meat} + by-products':
    'Parts of the animal other than its muscle meat, such as liver, lung, kidney and blood, used for protein and taste.',
  '{poultry} + by-products':
    'Parts of the bird that people seldom buy, used for protein, fat and taste.',
  '{seafood} + by-products': {
    title: '{name} and its by-products',
    text: 'A group name that takes in what is left after filleting, such as heads, frames and skin. It supplies protein, minerals and taste.',
  },
  '{meat} + by-products + meal': {
    title: '{name} by-product meal',
    text: 'Organs, bone and other parts besides muscle meat, cooked, dried and ground. It is a concentrated source of protein and minerals.',
  },
  '{poultry} + by-products + meal': {
    title: '{name} by-product meal',
    text: 'Parts of the bird that people seldom buy, cooked, dried and ground into a concentrated source of protein.',
  },
  '{animals} + protein':
    'A European name for a meal: {name} parts that have been cooked, dried and ground. It is a concentrated source of protein, and may include organs and bone.',
  'hydrolysed + {animals}':
    'Animal tissue whose proteins have been cut into small pieces, usually by enzymes. It is used for taste, and in some diets that vets prescribe.',
  'hydrolysed + {animals} + protein':
    '{name} protein that has been cut into small pieces, usually by enzymes, for taste or for a diet that vets prescribe.',
  'hydrolysed + {animals} + liver':
    '{name} liver whose proteins have been cut into small pieces, usually to make a savoury coating for kibble.',
  'hydrolysed + protein':
    'Protein that has been cut into small pieces, usually by enzymes. It is mostly added for taste.',
  'hydrolysed + cartilage':
    'Cartilage that has been broken down into a soluble powder. It is added as a source of chondroitin.',
  'dried + {meat}':
    '{name} with its water removed, often ground to a meal. By weight it holds about three times the protein of the fresh meat.',
  'dried + {fish}':
    '{name} with its water removed, often ground to a meal. By weight it holds far more protein than the fresh fish.',
  '{animals} + liver':
    'An organ meat that is rich in vitamin A, iron, copper and B vitamins. It also gives a food a strong, savoury taste.',
  '{animals} + gelatin': 'Protein from {name} skin and bones. It sets a jelly or binds a treat.',
  '{animals} + collagen':
    'The protein of {name} skin, tendon and bone. It binds a food, or forms a chew or a casing.',
  '{animals} + greaves':
    'The solids that are left when {name} fat is melted down. They are rich in protein and taste.',
  '{animals} + skin':
    'Skin, which is mostly the protein collagen and some fat. It is dried as a chew or ground into food.',
  '{animals} + ear': 'An ear, dried as a chew. It is skin and cartilage, with some fat.',
};

/** Each is described alike whether or not its animal is named. */
const ORGANS: Record<string, string> = {
  heart: 'A lean, dense muscle that is sold as offal. It supplies protein, iron and taurine.',
  kidney: 'A lean organ meat. It supplies protein, B vitamins and selenium.',
  lung: 'A light, lean organ with much connective tissue. It supplies protein, and is often dried as a treat.',
  spleen: 'A soft, dark organ meat. It supplies protein and a great deal of iron.',
  stomach: 'The muscular wall of the stomach. It supplies protein and taste.',
  blood:
    'Blood collected at slaughter, usually dried. It is rich in protein and iron, and darkens the food.',
  plasma:
    'The clear part of blood, dried to a powder that is mostly protein. It sets when heated, which holds the chunks of a wet food together.',
  bone: 'Bone, usually ground fine. It supplies calcium and phosphorus.',
  cartilage: 'The gristle of joints, breastbones and windpipes. It holds collagen and chondroitin.',
  carcass:
    'The frame that is left when the main cuts have been taken off. Ground up, it supplies meat, fat and calcium.',
  neck: 'A bony cut with some meat on it. It supplies protein and calcium.',
  breast: 'Lean muscle meat from the chest. It is high in protein and low in fat.',
  trachea: 'The windpipe, which is mostly cartilage. It is dried as a chew or ground into food.',
  gizzard:
    'The muscular stomach with which a bird grinds its food. It is a lean source of protein.',
  rawhide:
    'The inner layer of an animal’s hide, cleaned and dried as a chew. It is nearly all collagen.',
  pizzle: 'A bull’s penis, dried as a chew. It is tough, lean and high in protein.',
  hoof: 'A hoof, cleaned and dried as a hard chew. It is made of keratin, as nails are.',
  udder: 'The milk gland of a cow or sheep. It is a fatty offal, often dried as a chew.',
  tripe: 'The stomach wall of a grazing animal. It supplies protein and a strong smell.',
  giblets:
    'Parts of a bird besides its meat, mainly the heart, liver and gizzard. They supply protein, vitamins and taste.',
  feather: 'Feathers, broken down by heat or enzymes. They are nearly all protein.',
  offal:
    'Organs and other parts besides the usual cuts of meat. They supply protein, minerals and taste.',
};

const UNNAMED: Descriptions = {
  liver:
    'An organ meat that is rich in vitamin A, iron, copper and B vitamins. It also gives a food a strong, savoury taste.',
  'animal fat':
    'Fat melted out of animal tissue and strained. It is a dense source of calories, and gives a food much of its smell and taste.',
  fat: 'Fat has over twice the calories of protein or starch. It also carries much of a food’s taste.',
  tallow: 'The hard fat of grazing animals, melted and strained. It adds calories and taste.',
  greaves:
    'The solids that are left when animal fat is melted down. They are rich in protein and taste.',
  gelatin: 'Protein boiled out of skin and bones. It sets a jelly or binds a treat.',
  collagen: 'The protein of skin, tendon and bone. It binds a food, or forms a chew or a casing.',
  rennet:
    'Enzymes that curdle milk for cheese. They come from the stomach of a calf, lamb or kid, or from microbes.',
  digest:
    'Animal tissue that enzymes or acid have broken down into a savoury liquid or powder. It is usually sprayed on kibble for taste.',
  broth:
    'Cooking liquid, sometimes thickened into a gravy. It gives a wet food moisture and taste.',
  albumin: 'A soluble protein that sets when heated. It binds a food and adds protein.',
};

export const FROM_ANIMALS: Descriptions = {
  ...MEATS,
  ...SEAFOOD,
  ...EGG_AND_DAIRY,
  ...MADE_FROM_ANIMALS,
  ...ORGANS,
  ...Object.fromEntries(
    Object.entries(ORGANS).map(([organ, text]) => [`{animals} + ${organ}`, text]),
  ),
  ...UNNAMED,
};
