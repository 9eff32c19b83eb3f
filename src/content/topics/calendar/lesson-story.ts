import { buildCharacter, buildCharacterHead } from '../../../diagrams/character';
import { buildSpeechBubble, buildStandingSprite } from '../../../diagrams/story';
import { applyMotion, createSprite, markPink, type Shape } from '../../../scene';
import type { NarratedSection } from '../../lesson-script';
import { buildDateCard } from './date-cards';

function buildTodayCard(weekdayName: string): Shape {
  return { ...buildDateCard({ heading: 'Today', text: weekdayName, tone: 'blue' }), x: -108, y: -246 };
}

const tuesday = buildTodayCard('Tuesday');
const thursday = buildTodayCard('Thursday');
const frog = buildCharacter({ id: 'Frog', name: 'Frog', x: -110, size: 84 });
const cheeringFrog = buildCharacter({
  id: 'Frog',
  name: 'Frog',
  x: -100,
  size: 84,
  isCheering: true,
  arcHeight: 30,
});
const lion = buildCharacter({ id: 'Lion', name: 'Lion', x: 96, size: 88, entrance: 'slide-left' });
const invitation = createSprite({
  id: 'invitation',
  name: 'love-letter',
  x: 36,
  y: -44,
  size: 58,
  syncWord: 'invitation',
});
const gift = buildStandingSprite({ id: 'gift', name: 'wrapped-gift', x: -30, size: 62 });
const balloon = createSprite({ id: 'balloon', name: 'balloon', x: -38, y: -108, size: 80 });
const bathingLion = buildCharacterHead({
  id: 'bathing-lion',
  name: 'Lion',
  x: 54,
  y: -108,
  size: 72,
  entrance: 'slide-left',
});
const bath = [
  bathingLion,
  buildStandingSprite({ id: 'bath', name: 'bathtub', x: 92, size: 160, entrance: 'slide-left' }),
];

export const story: NarratedSection = {
  kind: 'story',
  steps: [
    {
      text: 'Hello! It is Tuesday, and Lion has an invitation for Frog.',
      shapes: [tuesday, frog, lion, invitation],
    },
    {
      text: `Come to my party, says Lion. It is ${markPink(10)} days after today.`,
      shapes: [
        tuesday,
        frog,
        lion,
        { ...invitation, x: -52, arcHeight: 40 },
        buildSpeechBubble({ speaker: lion, text: `My party is in\n${markPink(10)} days!` }),
      ],
    },
    {
      text: 'Frog counts the days very fast, and wraps a present for Thursday next week.',
      shapes: [
        { ...tuesday, x: 108 },
        cheeringFrog,
        { ...gift, syncWord: 'wraps' },
        { ...balloon, syncWord: 'present' },
        buildSpeechBubble({ speaker: cheeringFrog, text: '8, 9, 10…\nThursday!', fontSize: 26 }),
      ],
    },
    {
      text: 'On that day, Frog hops across town. But Lion is in the bath!',
      shapes: [thursday, cheeringFrog, gift, balloon, ...applyMotion(bath, { syncWord: 'But' })],
    },
    {
      text: 'Oops! The party is not today. Let us help Frog find the right day.',
      shapes: [
        thursday,
        frog,
        gift,
        { ...balloon, x: 0, y: -272 },
        ...bath,
        buildSpeechBubble({ speaker: bathingLion, text: 'Not today!', fontSize: 26 }),
      ],
    },
  ],
};
