import { mapValues, pick, pickBy, range } from 'es-toolkit';

import { buildCharacterHead } from '../../../diagrams/character';
import { copyShapes } from '../../../diagrams/shape-ids';
import { buildVenn, type Venn, type VennRegion } from '../../../diagrams/venn';
import { createCircle, createGroup, createSprite, TONES, type Shape } from '../../../scene';
import type { SetPair } from './set-pair';

export const RING_REGIONS: VennRegion[] = ['first', 'both', 'second'];

interface RingsView extends Pick<Venn, 'highlightedRegions'> {
  /** Draws a frame that shows the total. */
  hasFrame?: boolean;
  /** These regions show their members and their counts. */
  filledRegions?: readonly VennRegion[];
  /** This region shows a question mark, and is highlighted unless highlightedRegions is set. */
  unknownRegion?: VennRegion;
}

function buildMembers(sets: SetPair): Record<VennRegion, Shape[]> {
  const heads = range(sets.total).map((index) =>
    buildCharacterHead({ id: `member-${index}`, name: sets.theme.character, size: 26 }),
  );
  return {
    first: heads.slice(0, sets.firstOnlyCount),
    both: heads.slice(sets.firstOnlyCount, sets.firstCount),
    second: heads.slice(sets.firstCount, sets.unionCount),
    neither: heads.slice(sets.unionCount),
  };
}

function getTitles({ theme, firstCount, secondCount, total }: SetPair, hasFrame = false): Venn {
  return {
    titles: { first: `${theme.first.label}: ${firstCount}`, second: `${theme.second.label}: ${secondCount}` },
    frameTitle: hasFrame ? `All: ${total}` : undefined,
  };
}

function addHighlight(head: Shape): Shape {
  const halo = createCircle({
    id: 'halo',
    radius: 13.5,
    fill: TONES.yellow.bright,
    stroke: TONES.orange.main,
    strokeWidth: 2,
  });
  return createGroup({ id: head.id, children: [halo, { ...head, scaleX: 0.8, scaleY: 0.8 }] });
}

function buildActivityIcons({ theme }: SetPair): Record<'first' | 'second', Shape[]> {
  return {
    first: [createSprite({ id: 'first-activity', name: theme.first.sprite, size: 58 })],
    second: [createSprite({ id: 'second-activity', name: theme.second.sprite, size: 58 })],
  };
}

/** The rings of a question. They hold the two activities instead of members that could be counted. */
export function buildSetSketch(sets: SetPair, view: Pick<Venn, 'counts'> & { hasFrame?: boolean }): Shape[] {
  return buildVenn({
    ...getTitles(sets, view.hasFrame),
    counts: view.counts,
    items: buildActivityIcons(sets),
  });
}

/** A ring whose members are not shown keeps its activity, so that it does not appear to have no members. */
export function buildSetRings(sets: SetPair, view: RingsView): Shape[] {
  const { hasFrame, filledRegions = [], unknownRegion, highlightedRegions } = view;
  const members = pick(buildMembers(sets), filledRegions);
  const counts = mapValues(members, (heads) => heads.length);
  const icons = pickBy(buildActivityIcons(sets), (_, region) => region !== unknownRegion);
  const emptyRow: Venn['items'] = sets.neitherCount > 0 ? { neither: [] } : {};
  return buildVenn({
    ...getTitles(sets, hasFrame),
    items: { ...icons, ...emptyRow, ...members },
    counts: unknownRegion ? { ...counts, [unknownRegion]: '?' } : counts,
    highlightedRegions: highlightedRegions ?? (unknownRegion ? [unknownRegion] : []),
  });
}

/** Separate rings, of which only the first holds its members. */
export function buildFirstRing(sets: SetPair): Shape[] {
  const { first, both } = buildMembers(sets);
  const items = { ...buildActivityIcons(sets), first: [...first, ...both] };
  return buildVenn({ ...getTitles(sets), isApart: true, items });
}

/** Separate rings, with each member of both groups drawn in both. isMarked highlights those members. */
export function buildSeparateRings(
  sets: SetPair,
  view: { hasFrame?: boolean; isMarked?: boolean; hidesNeither?: boolean } = {},
): Shape[] {
  const { first, both, second, neither } = buildMembers(sets);
  const sharedMembers = view.isMarked ? both.map(addHighlight) : both;
  const copies = copyShapes(sharedMembers);
  const outsideMembers = view.hidesNeither ? [] : neither;
  return buildVenn({
    ...getTitles(sets, view.hasFrame),
    isApart: true,
    items: {
      first: [...first, ...sharedMembers],
      second: [...copies, ...second],
      neither: neither.length > 0 ? outsideMembers : undefined,
    },
  });
}

/** The frame after buildSeparateRings: each copy slides onto its original in the highlighted overlap. */
export function buildMergedRings(sets: SetPair, view: Pick<RingsView, 'hasFrame'> = {}): Shape[] {
  const filledRegions: VennRegion[] = sets.neitherCount > 0 ? [...RING_REGIONS, 'neither'] : RING_REGIONS;
  const sharedIds = buildMembers(sets).both.map(({ id }) => id);
  return buildSetRings(sets, { ...view, filledRegions, highlightedRegions: ['both'] }).flatMap((shape) =>
    sharedIds.includes(shape.id) ? [shape, { ...shape, id: `${shape.id}-copy` }] : [shape],
  );
}
