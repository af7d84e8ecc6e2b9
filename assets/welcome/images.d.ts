declare module '*.webp' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
