import { LOCALES } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/ui/ChoiceDialog';
import { Text } from '@/components/ui/Text';
import { LANGUAGE_NAMES } from '@/src/i18n/languages';
import { chooseLanguage } from '@/src/i18n/use-language';
import { useLocale } from '@/src/i18n/use-locale';

export function LanguageDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceDialog
      title={t('language.title')}
      choices={LOCALES}
      value={useLocale()}
      renderChoice={(locale) => (
        <Text typeface="bold" language={locale} className="self-start">
          {LANGUAGE_NAMES[locale]}
        </Text>
      )}
      onChoose={chooseLanguage}
      onClose={onClose}
    />
  );
}
