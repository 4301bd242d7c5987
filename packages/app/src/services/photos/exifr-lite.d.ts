// The package types only its full build, which also loads Node's modules.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr'
}
