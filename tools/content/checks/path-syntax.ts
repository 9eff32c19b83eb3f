import { memoize } from 'es-toolkit';

const PATH_COMMAND_ARITIES: Record<string, number> = {
  M: 2,
  L: 2,
  H: 1,
  V: 1,
  C: 6,
  S: 4,
  Q: 4,
  T: 2,
  A: 7,
  Z: 0,
};
const PATH_NUMBER_PATTERN = /-?(\d+\.?\d*|\.\d+)(e-?\d+)?/g;

/** Path libraries skip an incomplete command, whereas react-native-svg crashes on it on Android. */
function isValidPathCommand(command: string): boolean {
  const arity = PATH_COMMAND_ARITIES[command.charAt(0).toUpperCase()];
  const argumentCount = command.match(PATH_NUMBER_PATTERN)?.length ?? 0;
  const hasOnlyNumbers = /^.[\s,]*$/.test(command.replace(PATH_NUMBER_PATTERN, ''));
  if (arity === undefined || !hasOnlyNumbers) return false;
  return arity === 0 ? argumentCount === 0 : argumentCount > 0 && argumentCount % arity === 0;
}

export const isValidPathData = memoize(
  (data: string): boolean => /^M/i.test(data) && data.split(/(?=[A-DF-Z])/i).every(isValidPathCommand),
);
