import { getItem } from '../../../domain/lists';
import { markTone, translateShapes, type Shape, type Step } from '../../../scene';
import { formatCount } from '../../text';
import {
  buildCountedGroup,
  buildHighlightedPart,
  GROUP_TONES,
  listFaceFrames,
  SOLID_OFFSET,
} from './solid-pictures';
import type { Part, PartGroup, PartName } from './solids';

export const DEFINITIONS: Record<PartName, string> = {
  corner: 'A corner is a point where edges meet.',
  edge: 'An edge is a line where two faces meet.',
  face: 'A face is a flat part of the outside.',
};

export function buildDefinitionStep(solid: Shape, partName: PartName, parts: readonly Part[]): Step {
  const sample = buildHighlightedPart(getItem(parts, 0), 'blue', { id: 'sample', syncWord: 'is' });
  return { text: DEFINITIONS[partName], shapes: [solid, sample] };
}

/** One step per group. The groups that are already counted stay highlighted. */
export function buildGroupSteps(solid: Shape, partName: PartName, groups: readonly PartGroup[]): Step[] {
  const countedGroups = groups.map(buildCountedGroup);
  return groups.map((group, index): Step => {
    const background = [...translateShapes([solid], SOLID_OFFSET), ...countedGroups.slice(0, index).flat()];
    const frames = partName === 'face' ? listFaceFrames(group, index) : [];
    return {
      text: `Count ${markTone(getItem(GROUP_TONES, index), formatCount(group.parts.length, partName))} ${group.location}.`,
      frames: frames.map((frame) => [...background, ...frame]),
      shapes: [...background, ...getItem(countedGroups, index)],
    };
  });
}
