/** The address of a tile archive. */
declare module '*.pmtiles' {
  const url: string;
  export default url;
}

/** A file that `npm run build:map` turned into one string, to travel inside a bundle. */
declare module '*.inline.json' {
  const content: string;
  export default content;
}
