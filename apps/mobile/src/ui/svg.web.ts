// A browser draws these elements itself, so it does not download react-native-svg.
// Only SVG attributes and a plain `style` object work on both platforms.
export const Circle = 'circle';
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
export const Svg = 'svg';
