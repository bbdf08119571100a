import type { Skill } from '@pfs/core/training/session';
import type { Species } from '@pfs/core/values/species';

export interface Step {
  title: string;
  text: string;
  /** Replaces `text` for a cat. */
  forCats?: string;
}

const FIRST_STEP: Step = {
  title: 'Make the click mean a treat',
  text: 'Click, then give a pea-sized treat. Repeat ten times. From now on, every click earns one. Skip this once your pet looks for the treat.',
  forCats:
    'Turn the volume down. Click, then give a crumb or a lick of paste. Repeat five times. Skip this once your cat looks for the treat.',
};

export const SKILLS: Record<Skill, { name: string; steps: Step[] }> = {
  sit: {
    name: 'Sit',
    steps: [
      FIRST_STEP,
      {
        title: 'Lure the sit',
        text: 'Hold a treat at the nose and move it slowly up and back. Click as the bottom touches the floor. Never push it down.',
        forCats:
          'Hold a treat at the nose and move it slowly back between the ears. Click as your cat sits. If the front paws lift, hold it lower.',
      },
      {
        title: 'Empty your hand',
        text: 'After five good sits, make the same move with no treat in your hand. Click the sit, and reward from the other hand.',
      },
      {
        title: 'Add the word',
        text: 'Say “sit” once, wait a second, then move your hand. Click the sit, and toss the treat so that your pet gets up for the next go.',
      },
      {
        title: 'Try it elsewhere',
        text: 'Use the word alone, then in another room. If two tries in a row fail, go back a step. Stop while your pet still wants more.',
      },
    ],
  },
  down: {
    name: 'Down',
    steps: [
      FIRST_STEP,
      {
        title: 'Reward the first dip',
        text: 'On a soft mat, start from a sit. Lower a treat from the nose to between the front paws. Click as the head and shoulders follow.',
        forCats:
          'Choose a blanket where your cat likes to rest. Lower a treat from the nose to between the front paws. Click any crouch.',
      },
      {
        title: 'Wait for the elbows',
        text: 'Slide the treat slowly away along the floor. Click the moment both elbows touch it. Never press on the back, and stop if it seems sore.',
        forCats:
          'Keep the treat under your hand and wait. Click the moment the belly touches the blanket, and whenever your cat lies down unasked.',
      },
      {
        title: 'Empty your hand',
        text: 'Point to the floor with no treat. Click the down, then put the treat between the paws, so that it is eaten lying down.',
      },
      {
        title: 'Add the word',
        text: 'Say “down” once, wait a second, then point. Make the gesture a little smaller each session, until the word is enough.',
      },
    ],
  },
  stay: {
    name: 'Stay',
    steps: [
      FIRST_STEP,
      {
        title: 'Start with one second',
        text: 'Ask for a sit and stand still. Count one second, click while your pet is still sitting, and bring the treat to them.',
        forCats:
          'Put down a small mat and wait for your cat to settle on it. Count one second, click, and give the treat on the mat.',
      },
      {
        title: 'Add time',
        text: 'Work up to ten seconds, with easy goes in between: two, four, one, six. If your pet gets up, say nothing and try a shorter one.',
      },
      {
        title: 'Name the start and the end',
        text: 'Show a flat palm and say “stay”. After the click and treat, say “free” and invite your pet to move.',
      },
      {
        title: 'Add distance',
        text: 'Take one step back, return, then click. Add a step at a time, and keep the wait short while the distance grows.',
        forCats:
          'Lean away, come back, then click. Build up to two or three steps. If your cat walks off, let that end the session.',
      },
    ],
  },
  recall: {
    name: 'Recall',
    steps: [
      FIRST_STEP,
      {
        title: 'Reward a look',
        text: 'In a quiet room, say your pet’s name once, brightly. Click as the head turns, and give the treat at your feet.',
      },
      {
        title: 'Call from close by',
        text: 'From two steps away, say “come” and back off a little. Click as your pet starts towards you. Give your best treat on arrival.',
      },
      {
        title: 'Go further',
        text: 'Call from across the room, then from the next one. Call only once, and never for something that your pet dislikes.',
      },
      {
        title: 'Add distractions',
        text: 'Practise in a fenced place or on a long lead with a harness. Reward, then let play go on. Never scold a slow return.',
        forCats:
          'Stay indoors. Call before meals, then while your cat is mildly busy. Reward every arrival, however slow.',
      },
    ],
  },
  touch: {
    name: 'Touch',
    steps: [
      FIRST_STEP,
      {
        title: 'Offer your hand',
        text: 'Hold an open palm just beside the nose and keep it still. Click as the nose touches it. Reward from your other hand.',
        forCats:
          'Hold out a fingertip or a spoon handle just in front of the nose. Click as your cat sniffs it. Reward from your other hand.',
      },
      {
        title: 'Move it around',
        text: 'Hide your hand after each click, then offer it to the left, to the right or lower down. Let your pet come to it.',
      },
      {
        title: 'Add the word',
        text: 'When four tries in five work, say “touch” just before you offer your hand. Click a nose, but not a paw or teeth.',
      },
      {
        title: 'Put it to use',
        text: 'Offer your hand a few steps away. Then use it to guide your pet onto a mat or the vet’s scales, without pulling.',
        forCats:
          'Offer it a step or two away. Then use it to guide your cat onto the scales or into an open carrier.',
      },
    ],
  },
};

export function stepText({ text, forCats }: Step, species: Species | undefined): string {
  return species === 'cat' ? (forCats ?? text) : text;
}
