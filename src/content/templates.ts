import { getTemplateTopicId } from '../domain/practice-set';
import { prepareQuestion, type PreparedQuestion } from '../domain/prepare-question';
import type { SetQuestion } from '../domain/records';
import type { Template } from '../domain/template';
import { findTopic } from './catalog';
import { TEMPLATE_LOADERS } from './topics';

/** The first call for a topic evaluates its modules. Throws when that fails or templateId is unknown. */
export function loadTemplate(templateId: string): Template {
  const topicTemplates = TEMPLATE_LOADERS[getTemplateTopicId(templateId)]?.();
  const template = topicTemplates?.find(({ id }) => id === templateId);
  if (!template) throw new Error(`Unknown template id "${templateId}"`);
  return template;
}

/** Returns the topic's templates from easy to hard. One that fails to load is logged and skipped. */
export function loadTopicTemplates(topicId: string): Template[] {
  return (findTopic(topicId)?.templateIds ?? []).flatMap((templateId) => {
    try {
      return [loadTemplate(templateId)];
    } catch (error) {
      console.warn(`Skipped template ${templateId}: ${String(error)}`);
      return [];
    }
  });
}

/** Evaluates a stored question or attempt. Logs and returns null when the current content cannot. */
export function loadQuestion(
  stored: Pick<SetQuestion, 'templateId' | 'params' | 'choiceIds'>,
): PreparedQuestion | null {
  try {
    return prepareQuestion(loadTemplate(stored.templateId), stored);
  } catch (error) {
    console.warn(`Skipped a stored question of template ${stored.templateId}: ${String(error)}`);
    return null;
  }
}
