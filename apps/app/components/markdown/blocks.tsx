import { EXAMPLE_FENCE } from '@datacairn/core/content';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { CodeBlock } from './CodeBlock';
import { ExampleContext, ProseContext, type Prose } from './prose';

export function Restyled({
  children,
  ...style
}: Partial<Prose> & { children: ReactNode }): ReactNode {
  return <ProseContext value={{ ...use(ProseContext), ...style }}>{children}</ProseContext>;
}

export function Heading({ level, children }: { level: 2 | 3; children: ReactNode }): ReactNode {
  return (
    <View className="pt-4">
      <Restyled variant={level === 2 ? 'section' : 'lead'} typeface="heavy" heading={level}>
        {children}
      </Restyled>
    </View>
  );
}

export function Callout({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row overflow-hidden rounded-panel bg-brand-tint">
      <View className="w-1 bg-accent" />
      <View className="flex-1 gap-3 p-4">{children}</View>
    </View>
  );
}

export function ListItem({ marker, children }: { marker: string; children: ReactNode }): ReactNode {
  return (
    <View role="listitem" className="flex-row gap-2">
      <Text {...use(ProseContext)} aria-hidden typeface="heavy" className="min-w-4 text-brand">
        {marker}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  );
}

export function Fence({ info, content }: { info: string; content: string }): ReactNode {
  const renderExample = use(ExampleContext);
  if (info === EXAMPLE_FENCE) return renderExample?.(Number(content));
  return <CodeBlock code={content} language={info} />;
}
