import { spawnSync } from 'node:child_process';

const TEMPLATE_ID = 'queue-positions/total-from-both-ends';

function runPrintContent(args) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', require.resolve('./print-content'), ...args], {
    encoding: 'utf8',
  });
}

describe('content:print', () => {
  it('prints the question for --params', () => {
    const { stdout } = runPrintContent([TEMPLATE_ID, '--params', '{"frontRank":4,"backRank":3}']);

    expect(JSON.parse(stdout)).toMatchObject({
      templateId: TEMPLATE_ID,
      topicId: 'queue-positions',
      choices: null,
      answer: 6,
    });
  });

  it.each([
    [['no-such-topic'], 'Unknown topic id "no-such-topic"'],
    [['queue-positions/no-such-name'], 'Unknown template id "queue-positions/no-such-name"'],
    [[TEMPLATE_ID, '--params', '{"frontRank":99,"backRank":3}'], 'Parameter "frontRank"'],
    [[TEMPLATE_ID, '--params', '{'], '--params must be a JSON object'],
    [['--count', '0'], '--count must be an integer'],
  ])('rejects %j', (args, expectedMessage) => {
    expect(runPrintContent(args)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
