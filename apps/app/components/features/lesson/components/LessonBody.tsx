import type { CourseLesson } from '@datacairn/core/api';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { OpenInPlayground } from '@/components/features/playground/OpenInPlayground';
import { CodeBlock } from '@/components/markdown/CodeBlock';
import { Markdown } from '@/components/markdown/Markdown';
import { ResultView } from '@/components/results/ResultView';

export const LessonBody = memo(function LessonBody({
  lesson,
}: {
  lesson: CourseLesson;
}): ReactNode {
  function renderExample(index: number): ReactNode {
    const example = lesson.examples[index];
    if (!example) return null;
    const { code, language, chart } = example;
    return (
      <View className="gap-2">
        {example.show_code && <CodeBlock code={code} language={language} />}
        <ResultView table={example.result} chart={chart} />
        <OpenInPlayground dataset={{ id: lesson.dataset_id }} {...{ code, language, chart }} />
      </View>
    );
  }

  return <Markdown text={lesson.body_md} renderExample={renderExample} />;
});
