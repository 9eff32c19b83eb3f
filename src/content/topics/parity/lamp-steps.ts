import { buildArrow } from '../../../diagrams/arrow';
import { buildLamp } from '../../../diagrams/lamp';
import { createLabel, type Shape, type Step } from '../../../scene';

const LAMP_SIZE = 70;
const LAMP_PITCH = 122;
const ARROW_HALF_LENGTH = 20;

export function formatLampState(isOn: boolean): string {
  return isOn ? 'on' : 'off';
}

/** The first lampCount states of a lamp whose switch is pressed again and again. */
export function buildLampChain(startsOn: boolean, lampCount = 3): Shape[] {
  return [startsOn, !startsOn, startsOn].slice(0, lampCount).flatMap((isOn, index) => {
    const x = (index - 1) * LAMP_PITCH;
    const lamp = buildLamp({ id: `state-${index}`, isOn, size: LAMP_SIZE, x });
    const caption = createLabel({ id: `state-${index}-caption`, text: formatLampState(isOn), x, y: 68 });
    if (index === 0) return [lamp, caption];
    const arrowX = x - LAMP_PITCH / 2;
    const from = { x: arrowX - ARROW_HALF_LENGTH, y: 26 };
    const to = { x: arrowX + ARROW_HALF_LENGTH, y: 26 };
    return [...buildArrow({ id: `arrow-${index}`, from, to, label: 'press' }), lamp, caption];
  });
}

export function buildTwoPressesStep(startsOn: boolean): Step {
  return {
    text: 'Press once, then press again. Every pair of presses puts a lamp back as it was.',
    frames: [buildLampChain(startsOn, 1), buildLampChain(startsOn, 2)],
    shapes: buildLampChain(startsOn),
  };
}
