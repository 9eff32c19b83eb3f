import { buildSpeechBubble } from '../../../diagrams/story';
import { createSprite, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildAgeCake } from './cake';
import { buildGuest, buildPartyHat } from './party';

export const CAT_AGE = 4;
export const AGE_GAP = 3;

const lionProps = { name: 'Lion', tone: 'blue', x: -128, size: 92 } as const;
const catProps = { name: 'Cat', tone: 'pink', x: 134, size: 72 } as const;
const [lion, lionHat] = buildGuest(lionProps);
const [cat, catHat] = buildGuest(catProps);
const [cheeringLion] = buildGuest({ ...lionProps, isCheering: true });
const [cheeringCat] = buildGuest({ ...catProps, isCheering: true });
const balloons = [-128, -64, 0, 64].map((x, index) =>
  createSprite({
    id: `balloon-${index}`,
    name: 'balloon',
    x,
    y: -268 - (index % 2) * 14,
    size: 64,
    sequenceIndex: index,
  }),
);

/** The balloons, and both cakes after yearCount years. */
function buildParty(yearCount: number): Shape[] {
  return [
    ...balloons,
    buildAgeCake({
      id: 'Lion-cake',
      age: CAT_AGE + AGE_GAP + yearCount,
      tone: 'blue',
      x: -40,
      y: 16,
      size: 80,
    }),
    buildAgeCake({ id: 'Cat-cake', age: CAT_AGE + yearCount, tone: 'pink', x: 54, y: 16, size: 80 }),
  ];
}

function buildCatSpeech(text: string): Shape {
  return buildSpeechBubble({ speaker: catHat, text, fontSize: 28, maxWidth: 280 });
}

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Lion and Cat share a birthday! Lion is 7 today, and Cat is 4.',
      shapes: [cheeringLion, lionHat, cheeringCat, catHat, ...buildParty(0)],
    },
    {
      text: 'Cat is tired of being the little one. She plans to catch up in 3 years.',
      shapes: [
        lion,
        lionHat,
        cheeringCat,
        catHat,
        ...buildParty(0),
        buildCatSpeech('In 3 years,\nI will be 7 too!'),
      ],
    },
    {
      text: 'One year goes by, then another, then another. At last, Cat is 7!',
      frames: [1, 2].map((yearCount) => [
        lion,
        lionHat,
        { ...cat, emphasis: 'hop' },
        { ...catHat, emphasis: 'hop' },
        ...buildParty(yearCount),
      ]),
      shapes: [
        lion,
        lionHat,
        cheeringCat,
        catHat,
        ...buildParty(3),
        { ...buildCatSpeech('I did it!'), syncWord: 'last' },
      ],
    },
    {
      text: 'But now Lion is 10! What went wrong with Cat’s plan?',
      shapes: [
        cheeringLion,
        lionHat,
        cat,
        { ...catHat, rotation: 35 },
        ...buildParty(3),
        buildCatSpeech('Hey! You did not\nwait for me!'),
      ],
    },
  ],
};

const tallHat = buildPartyHat({
  id: 'tall-hat',
  tone: 'pink',
  x: catHat.x,
  y: catHat.y,
  width: 52,
  height: 205,
  entrance: 'grow-up',
  syncWord: 'tallest',
});

export const ending: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'So Cat can never be the oldest. But she has a new plan.',
      shapes: [lion, lionHat, cat, catHat, ...buildParty(3), { ...buildCatSpeech('Aha!'), syncWord: 'But' }],
    },
    {
      text: 'She can be the tallest! Now it is your turn!',
      shapes: [
        cheeringLion,
        lionHat,
        cheeringCat,
        tallHat,
        ...buildParty(3),
        buildSpeechBubble({ speaker: lionHat, text: 'What a hat!', fontSize: 28, syncWord: 'Now' }),
      ],
    },
  ],
};
