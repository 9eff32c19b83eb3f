import type { ButtonAction } from '../../playback/transport-actions';
import type { SpriteName } from '../../scene';
import type { LessonPhase } from './lesson-controller';

/** The bubble content and the button of a phase that waits for user input. */
export interface LessonPrompt {
  sprite: SpriteName;
  title: string;
  message: string;
  action: ButtonAction;
}

export const PROMPTS_BY_PHASE: Partial<Record<LessonPhase, LessonPrompt>> = {
  cue: {
    sprite: 'light-bulb',
    title: 'Think about it first',
    message: 'Take all the time you need.',
    action: { label: 'Show me', icon: 'play-fill' },
  },
  ended: {
    sprite: 'party-popper',
    title: 'Lesson finished!',
    message: 'Now it’s your turn.',
    action: { label: 'Practise now', icon: 'puzzle-piece-fill' },
  },
};
