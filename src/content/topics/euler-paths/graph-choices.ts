import { without } from 'es-toolkit';

import { buildVerdict } from '../../../diagrams/marks';
import { animateRouteTrace } from '../../../diagrams/route-trace';
import { getCenteredOffset } from '../../../diagrams/spacing';
import { getItem } from '../../../domain/lists';
import type { Choice } from '../../../domain/template';
import {
  applyMotion,
  createPolyline,
  createRect,
  scaleShapes,
  TONES,
  translateShapes,
  type Shape,
  type Step,
} from '../../../scene';
import type { Graph } from './euler-graph';
import { buildGraphFigure, createPenTrace, describeGraph } from './graph-picture';
import { buildCountStep, buildRingedFigure, buildUnpairedStep } from './graph-steps';

const CHOICE_SCALE = 0.46;
const THUMBNAIL_SCALE = 0.24;
const THUMBNAIL_PITCH = 80;
const THUMBNAIL_Y = -124;
const VERDICT_POSE = { x: 28, y: -21, scaleX: 0.75, scaleY: 0.75 };

export function getChoiceId({ name, vertices }: Graph): string {
  return `${name}-${vertices.map(({ degree }) => degree).join('')}`;
}

export function buildGraphChoice(graph: Graph, background: readonly Shape[] = []): Choice {
  const shapes = scaleShapes([...background, buildGraphFigure(graph)], CHOICE_SCALE);
  return { id: getChoiceId(graph), label: describeGraph(graph), shapes };
}

interface Review {
  graphs: readonly Graph[];
  currentGraph: Graph;
  rejectedGraphs: readonly Graph[];
  isAccepted?: boolean;
}

/** Adds a row of small pictures above a step about currentGraph, with a cross on each rejected one. */
function addThumbnails(
  step: Step,
  { graphs, currentGraph, rejectedGraphs, isAccepted = false }: Review,
): Step {
  const thumbnails = graphs.flatMap((graph, index): Shape[] => {
    const isCurrent = graph === currentGraph;
    const isCorrect = isCurrent && isAccepted;
    const lines = graph.trails.map((points, trailIndex) =>
      createPolyline({
        id: `thumbnail-${index}-${trailIndex}`,
        points,
        stroke: TONES.purple.main,
        strokeWidth: 8,
      }),
    );
    const shapes = [
      createRect({
        id: `card-${index}`,
        width: 75,
        height: 50,
        radius: 10,
        fill: TONES[isCurrent ? 'yellow' : 'grey'].tint,
      }),
      ...scaleShapes(lines, THUMBNAIL_SCALE),
    ];
    if (isCorrect || rejectedGraphs.includes(graph)) {
      shapes.push(buildVerdict({ id: `verdict-${index}`, isCorrect, ...VERDICT_POSE, sequenceIndex: 9 }));
    }
    return translateShapes(shapes, {
      x: getCenteredOffset(index, graphs.length, THUMBNAIL_PITCH),
      y: THUMBNAIL_Y,
    });
  });
  return {
    text: step.text,
    frames: step.frames?.map((frame) => [...applyMotion(thumbnails, { sequenceIndex: 0 }), ...frame]),
    shapes: [...thumbnails, ...step.shapes],
  };
}

interface GraphChoices {
  /** All four graphs, in the order in which they are shown. */
  graphs: Graph[];
  correctGraph: Graph;
}

interface ReviewTexts {
  /** The sentence about the unpaired edge of an odd vertex. */
  unpaired: string;
  formatRejection: (graph: Graph) => string;
  acceptance: string;
  trace: string;
}

/** Shows the degrees and one unpaired edge of the first wrong choice. */
export function buildChoiceHint({ graphs, correctGraph }: GraphChoices, unpairedText: string): Step[] {
  const currentGraph = getItem(without(graphs, correctGraph), 0);
  const steps = [buildCountStep(currentGraph), { ...buildUnpairedStep(currentGraph), text: unpairedText }];
  return steps.map((step) => addThumbnails(step, { graphs, currentGraph, rejectedGraphs: [] }));
}

/** Rejects the wrong choices one by one, then accepts the correct one and traces it. */
export function buildChoiceExplanation({ graphs, correctGraph }: GraphChoices, texts: ReviewTexts): Step[] {
  const wrongGraphs = without(graphs, correctGraph);
  const rejectionSteps = wrongGraphs.map((currentGraph, index) =>
    addThumbnails(
      { text: texts.formatRejection(currentGraph), shapes: buildRingedFigure(currentGraph) },
      { graphs, currentGraph, rejectedGraphs: wrongGraphs.slice(0, index + 1) },
    ),
  );
  const acceptanceSteps = [
    { text: texts.acceptance, shapes: buildRingedFigure(correctGraph) },
    { text: texts.trace, ...animateRouteTrace(createPenTrace(correctGraph)) },
  ].map((step) =>
    addThumbnails(step, {
      graphs,
      currentGraph: correctGraph,
      rejectedGraphs: wrongGraphs,
      isAccepted: true,
    }),
  );
  return [
    ...buildChoiceHint({ graphs, correctGraph }, texts.unpaired),
    ...rejectionSteps,
    ...acceptanceSteps,
  ];
}
