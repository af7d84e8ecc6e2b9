declare module '@lobehub/fluent-emoji-3d/assets/*' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
