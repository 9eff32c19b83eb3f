import { prefixSvgIds } from './svg';

it('prefixSvgIds prefixes an id and its reference', () => {
  const svg = '<linearGradient id="sky"/><path fill="url(#sky)"/>';
  expect(prefixSvgIds(svg, 'a-')).toBe('<linearGradient id="a-sky"/><path fill="url(#a-sky)"/>');
});
