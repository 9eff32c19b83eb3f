import { sortChoices } from '../../../diagrams/choice-review';
import { mirrorCells, normalizePolyomino, parsePolyomino } from '../../../diagrams/polyomino';
import { getItem, getPermutation } from '../../../domain/lists';
import { markBlue } from '../../../scene';
import { defineTemplate } from '../../define-template';
import { foldNet, getTopFace, NET_PATTERNS } from './cube-net';
import { buildFlatNet, buildStickerSquare, describeNet, STICKERS } from './net-pictures';
import { buildFoldingExplanation, buildFoldingHint } from './net-steps';

export const oppositeFaceOnNet = defineTemplate({
  id: 'solid-geometry/opposite-face-on-net',
  title: 'Opposite faces of a folded cube',
  kind: 'choice',
  params: {
    netIndex: { min: 0, max: NET_PATTERNS.length - 1 },
    mirrorCount: { min: 0, max: 1 },
    baseIndex: { min: 0, max: 5 },
    stickerOrderIndex: { min: 0, max: 719 },
  },
  variableWords: STICKERS.map((sticker) => sticker.name),
  deriveModel: ({ netIndex, mirrorCount, baseIndex, stickerOrderIndex }) => {
    const patternCells = parsePolyomino(getItem(NET_PATTERNS, netIndex));
    const cells = mirrorCount === 1 ? normalizePolyomino(mirrorCells(patternCells, 0)) : patternCells;
    const stickers = getPermutation(STICKERS, stickerOrderIndex);
    const faces = foldNet(cells, baseIndex);
    const topFace = getTopFace(faces);
    // The side faces furthest from the base are the most plausible wrong choices.
    const farSideFaces = faces
      .filter((face) => face !== topFace)
      .sort((first, second) => second.path.length - first.path.length)
      .slice(0, 3);
    return {
      net: { cells, stickers, baseIndex },
      baseName: getItem(stickers, baseIndex).name,
      topSticker: getItem(stickers, topFace.cellIndex),
      sideStickers: farSideFaces.map((face) => getItem(stickers, face.cellIndex)),
    };
  },
  computeAnswer: ({ topSticker }) => topSticker.name,
  buildChoices: ({ topSticker, sideStickers }) =>
    sortChoices(
      [topSticker, ...sideStickers].map((sticker) => ({
        id: sticker.name,
        label: `The ${sticker.name}`,
        shapes: [buildStickerSquare(sticker, 56)],
      })),
    ),
  buildQuestion: ({ net, baseName }) => ({
    text: `This paper folds into a cube. Which picture ends up opposite the ${markBlue(baseName)}?`,
    picture: { shapes: buildFlatNet(net, 36), description: describeNet(net) },
  }),
  buildHint: ({ net, baseName }) => buildFoldingHint(net, baseName),
  buildExplanation: ({ net, baseName, topSticker }) =>
    buildFoldingExplanation(net, baseName, topSticker.name),
  listMistakes: ({ sideStickers, baseName }) =>
    sideStickers.map(({ name }) => ({
      answer: name,
      feedback: `On the cube, the ${name} touches the ${baseName}. Opposite faces never touch.`,
    })),
});
