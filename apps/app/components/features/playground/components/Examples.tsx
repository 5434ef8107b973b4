import type { DatasetVersion } from '@datacairn/core/api';
import type { LabLanguage } from '@datacairn/core/check';
import { localise } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ContentText } from '@/components/ui/ContentText';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useLocale } from '@/src/i18n/use-locale';
import { useDataset } from '@/src/queries/dataset';

import type { Work } from '../desk';

interface ExamplesProps {
  dataset: DatasetVersion;
  language: LabLanguage;
  onPick: (work: Work) => void;
}

/** The dataset's own questions, each answered by one press. */
export function Examples({ dataset, language, onPick }: ExamplesProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const isWide = useIsWide();
  const examples = useDataset(dataset).data?.examples ?? [];

  const pills = examples
    .filter((example) => example.language === language)
    .map(({ title, code, chart }) => (
      <Touchable
        key={title.en}
        onPress={() => onPick({ language, code, chart, name: localise(title, locale) })}
        className="min-h-11 justify-center rounded-full bg-brand-tint px-4 web:-outline-offset-2 web:hover:opacity-80"
      >
        <ContentText text={title} variant="small" className="text-brand" />
      </Touchable>
    ));
  if (pills.length === 0) return null;

  return (
    <View role="group" aria-label={t('playground.examples')}>
      {isWide ? (
        <View className="flex-row flex-wrap gap-2">{pills}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-[20px]"
          contentContainerClassName="gap-2 px-[20px]"
        >
          {pills}
        </ScrollView>
      )}
    </View>
  );
}
