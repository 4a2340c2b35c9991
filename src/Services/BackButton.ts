export type BackButton = {
  /** Back calls `onPress` instead of navigating until the returned function is called. The latest caller wins. */
  intercept(onPress: () => void): () => void;
};
