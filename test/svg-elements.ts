const PORTABLE_ELEMENT_NAMES = ['svg', 'g', 'path', 'defs', 'linearGradient', 'stop'];

function listElementNames(svg: string) {
  return Array.from(svg.matchAll(/<(\w+)/g), (match) => match[1]);
}

/** Elements that react-native-svg and @napi-rs/canvas may render differently. */
export function listUnportableElementNames(svg: string) {
  return listElementNames(svg).filter((name) => !PORTABLE_ELEMENT_NAMES.includes(name));
}
