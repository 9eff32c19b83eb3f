import { WEAK_TOPIC_ACCURACY_PERCENT, type Accuracy } from '../../../domain/statistics';
import type { Tone } from '../../../scene/palette';
import type { TopicAccuracy } from '../../../store/selectors/statistics';

const LOW_ACCURACY_PERCENT = 60;

export const ACCURACY_LEGEND: { tone: Tone; label: string }[] = [
  { tone: 'red', label: `0–${LOW_ACCURACY_PERCENT - 1}%` },
  { tone: 'yellow', label: `${LOW_ACCURACY_PERCENT}–${WEAK_TOPIC_ACCURACY_PERCENT - 1}%` },
  { tone: 'green', label: `${WEAK_TOPIC_ACCURACY_PERCENT}–100%` },
];

export function getAccuracyTone({ accuracyPercent }: Accuracy): Tone {
  if (accuracyPercent === null) return 'grey';
  if (accuracyPercent < LOW_ACCURACY_PERCENT) return 'red';
  return accuracyPercent < WEAK_TOPIC_ACCURACY_PERCENT ? 'yellow' : 'green';
}

export function formatPercent({ accuracyPercent }: Accuracy): string {
  return accuracyPercent === null ? '—' : `${accuracyPercent}%`;
}

export function formatScore({ correctCount, attemptCount }: Accuracy): string {
  return `${correctCount} of ${attemptCount} right`;
}

/** Returns the accessible name of a topic's row. */
export function describeTopicAccuracy(entry: TopicAccuracy): string {
  const result =
    entry.attemptCount === 0 ? 'not practised' : `${formatPercent(entry)}, ${formatScore(entry)}`;
  return `${entry.topic.title}, ${entry.topic.subject}: ${result}`;
}
