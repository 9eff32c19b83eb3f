import { parseArgs } from 'node:util';

import { listTopicIds, loadTopicSource } from '../content/topic-sources';
import { runCommand } from '../run-command';
import { buildSharedNarration } from './build-shared-narration';
import { buildTopicMedia } from './build-topic-media';
import { writeIndexes } from './write-indexes';

/** Builds the media of the given topic ids, or of all topics, and then the indexes. */
async function buildMedia(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  const topics = (positionals.length > 0 ? positionals : listTopicIds()).map(loadTopicSource);
  await buildSharedNarration();
  for (const topic of topics) await buildTopicMedia(topic);
  await writeIndexes();
}

void runCommand(buildMedia);
