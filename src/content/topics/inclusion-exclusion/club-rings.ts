import { mapValues, pick, range } from 'es-toolkit';

import { buildCharacterHead } from '../../../diagrams/character';
import { buildVenn, type Venn, type VennRegion } from '../../../diagrams/venn';
import { createCircle, createGroup, createSprite, TONES, type Shape } from '../../../scene';
import type { Club } from './club';

export const RING_REGIONS: VennRegion[] = ['first', 'both', 'second'];

interface ClubView extends Pick<Venn, 'litRegions'> {
  /** Draws a frame that shows the total. */
  hasFrame?: boolean;
  /** These regions show their members and their counts. */
  filledRegions?: readonly VennRegion[];
  /** This region shows a question mark, and is lit unless litRegions is set. */
  unknownRegion?: VennRegion;
}

function buildMembers(club: Club): Record<VennRegion, Shape[]> {
  const heads = range(club.total).map((index) =>
    buildCharacterHead({ id: `member-${index}`, name: club.theme.character, size: 27 }),
  );
  return {
    first: heads.slice(0, club.firstOnlyCount),
    both: heads.slice(club.firstOnlyCount, club.firstCount),
    second: heads.slice(club.firstCount, club.unionCount),
    neither: heads.slice(club.unionCount),
  };
}

function getTitles({ theme, firstCount, secondCount, total }: Club, hasFrame = false): Venn {
  return {
    titles: { first: `${theme.first.label}: ${firstCount}`, second: `${theme.second.label}: ${secondCount}` },
    frameTitle: hasFrame ? `All: ${total}` : undefined,
  };
}

function addHalo(head: Shape): Shape {
  const halo = createCircle({
    id: 'halo',
    radius: 13.5,
    fill: TONES.yellow.bright,
    stroke: TONES.orange.main,
    strokeWidth: 2,
  });
  return createGroup({ id: head.id, children: [halo, { ...head, scaleX: 0.8, scaleY: 0.8 }] });
}

/** The rings of a question. They hold the two activities instead of members that could be counted. */
export function buildClubSketch(
  club: Club,
  view: Pick<Venn, 'counts' | 'litRegions'> & { hasFrame?: boolean },
): Shape[] {
  const items = {
    first: [createSprite({ id: 'first-activity', name: club.theme.first.sprite, size: 58 })],
    second: [createSprite({ id: 'second-activity', name: club.theme.second.sprite, size: 58 })],
  };
  return buildVenn({ ...getTitles(club, view.hasFrame), ...view, items });
}

export function buildClubRings(club: Club, view: ClubView): Shape[] {
  const { hasFrame, filledRegions = [], unknownRegion, litRegions } = view;
  const items = pick(buildMembers(club), filledRegions);
  const counts = mapValues(items, (members) => members.length);
  return buildVenn({
    ...getTitles(club, hasFrame),
    items: club.neitherCount > 0 && !filledRegions.includes('neither') ? { ...items, neither: [] } : items,
    counts: unknownRegion ? { ...counts, [unknownRegion]: '?' } : counts,
    litRegions: litRegions ?? (unknownRegion ? [unknownRegion] : []),
  });
}

/** Separate rings, of which only the first holds its members. */
export function buildFirstRing(club: Club): Shape[] {
  const { first, both } = buildMembers(club);
  return buildVenn({ ...getTitles(club), isApart: true, items: { first: [...first, ...both] } });
}

/** Separate rings, with each member of both groups drawn in both. isMarked adds a halo to those members. */
export function buildSeparateRings(
  club: Club,
  view: { hasFrame?: boolean; isMarked?: boolean } = {},
): Shape[] {
  const { first, both, second, neither } = buildMembers(club);
  const sharedMembers = view.isMarked ? both.map(addHalo) : both;
  const copies = sharedMembers.map((member) => ({ ...member, id: `${member.id}-copy` }));
  return buildVenn({
    ...getTitles(club, view.hasFrame),
    isApart: true,
    items: {
      first: [...first, ...sharedMembers],
      second: [...copies, ...second],
      neither: neither.length > 0 ? neither : undefined,
    },
  });
}

/** The frame after buildSeparateRings: each copy slides onto its original in the lit overlap. */
export function buildMergedRings(club: Club, view: Pick<ClubView, 'hasFrame'> = {}): Shape[] {
  const filledRegions: VennRegion[] = club.neitherCount > 0 ? [...RING_REGIONS, 'neither'] : RING_REGIONS;
  const sharedIds = buildMembers(club).both.map(({ id }) => id);
  return buildClubRings(club, { ...view, filledRegions, litRegions: ['both'] }).flatMap((shape) =>
    sharedIds.includes(shape.id) ? [shape, { ...shape, id: `${shape.id}-copy` }] : [shape],
  );
}
