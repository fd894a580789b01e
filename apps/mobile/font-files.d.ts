declare module '*.ttf' {
  const source: import('expo-font').FontSource;
  export default source;
}
