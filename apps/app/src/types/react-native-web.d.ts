import 'react-native';

// Props that react-native-web passes on to the page and that phones ignore.
interface WebProps {
  dir?: 'ltr' | 'rtl' | 'auto';
  lang?: string;
  'aria-level'?: number;
  'aria-current'?: 'page' | 'step';
  'aria-invalid'?: boolean;
  'aria-describedby'?: string;
}

declare module 'react-native' {
  interface ViewProps extends WebProps {}
  interface TextProps extends WebProps {}
}
