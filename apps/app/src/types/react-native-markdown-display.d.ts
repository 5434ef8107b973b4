import 'react-native-markdown-display';

declare module 'react-native-markdown-display' {
  interface ASTNode {
    /** What follows a fence's opening backticks. */
    sourceInfo: string;
  }
}
