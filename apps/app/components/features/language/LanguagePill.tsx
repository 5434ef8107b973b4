import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LANGUAGE_NAMES } from '@/src/i18n/languages';
import { useLocale } from '@/src/i18n/use-locale';

import { LanguageDialog } from './LanguageDialog';

export function LanguagePill(): ReactNode {
  const { t } = useTranslation();
  const name = LANGUAGE_NAMES[useLocale()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="globe"
        className="border-line"
        label={name}
        aria-label={t('language.current', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
