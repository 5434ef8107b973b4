import { openURL } from 'expo-linking';
import { Text as Span, View } from 'react-native';
import type { RenderRules } from 'react-native-markdown-display';

import { Callout, Fence, Heading, ListItem } from './blocks';
import { InlineCode, Strong, TextRun } from './inline';
import { Table, TableCell } from './table';

export const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} className="gap-4">
      {children}
    </View>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  heading2: (node, children) => (
    <Heading key={node.key} level={2}>
      {children}
    </Heading>
  ),
  heading3: (node, children) => (
    <Heading key={node.key} level={3}>
      {children}
    </Heading>
  ),
  blockquote: (node, children) => <Callout key={node.key}>{children}</Callout>,
  hr: (node) => <View key={node.key} className="h-px bg-line" />,

  bullet_list: (node, children) => (
    <View key={node.key} role="list" className="gap-2">
      {children}
    </View>
  ),
  ordered_list: (node, children) => (
    <View key={node.key} role="list" className="gap-2">
      {children}
    </View>
  ),
  list_item: (node, children, [list]) => (
    <ListItem
      key={node.key}
      marker={
        list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•'
      }
    >
      {children}
    </ListItem>
  ),

  fence: (node) => <Fence key={node.key} info={node.sourceInfo.trim()} content={node.content} />,
  code_block: (node) => <Fence key={node.key} info="text" content={node.content} />,

  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  tr: (node, children) => (
    <View key={node.key} role="row" className="flex-row">
      {children}
    </View>
  ),
  th: (node, children) => (
    <TableCell key={node.key} column={node.index} isHeader>
      {children}
    </TableCell>
  ),
  td: (node, children) => (
    <TableCell key={node.key} column={node.index}>
      {children}
    </TableCell>
  ),

  textgroup: (node, children) => <TextRun key={node.key}>{children}</TextRun>,
  // An amount stays on one line with its currency.
  text: (node) => node.content.replace(/\bCHF (?=\d)/g, 'CHF\u00A0'),
  softbreak: () => ' ',
  hardbreak: () => null,
  strong: (node, children) => <Strong key={node.key}>{children}</Strong>,
  em: (node, children) => (
    <Span key={node.key} className="italic">
      {children}
    </Span>
  ),
  code_inline: (node) => <InlineCode key={node.key} code={node.content} />,
  link: (node, children) => (
    <Span
      key={node.key}
      role="link"
      className="text-brand underline"
      onPress={() => void openURL(String(node.attributes.href))}
    >
      {children}
    </Span>
  ),
};
